import { ScriptError } from '@/scripts/runScript';

/** Returns the names given on the command line, or all `knownNames` if none is given. */
export function selectNames(knownNames: string[]): string[] {
  const requestedNames = process.argv.slice(2);
  const unknownName = requestedNames.find((name) => !knownNames.includes(name));
  if (unknownName !== undefined) {
    throw new ScriptError(`Unknown argument "${unknownName}". Expected any of: ${knownNames.join(', ')}.`);
  }
  return requestedNames.length > 0 ? requestedNames : knownNames;
}
