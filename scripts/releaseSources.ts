/** Returns the `sources` that must not ship. Paths are relative to the project; Metro adds a leading slash. */
export function findDevelopmentSources(sources: string[]): string[] {
  return sources.filter((source) => /^\/?(dev|test)\//.test(source));
}
