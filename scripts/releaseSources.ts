/** Hermes writes a flat source map. Metro writes an index map with a section per module. */
export type SourceMap = { sources: string[] } | { sections: { map: SourceMap }[] };

export function listSources(sourceMap: SourceMap): string[] {
  return 'sections' in sourceMap
    ? sourceMap.sections.flatMap(({ map }) => listSources(map))
    : sourceMap.sources;
}

/** Returns the `sources` that must not ship. Paths are relative to the project; Metro adds a leading slash. */
export function findDevelopmentSources(sources: string[]): string[] {
  return sources.filter((source) => /^\/?(dev|test)\//.test(source));
}
