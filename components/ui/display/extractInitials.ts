/** Returns the first letter or digit of each of the first two words of `name` that contain one. */
export function extractInitials(name: string): string {
  const words = name.normalize('NFC').split(/\s+/);
  const initials = words.flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  return initials.slice(0, 2).join('').toUpperCase();
}
