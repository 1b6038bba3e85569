import path from 'node:path';
// @ts-expect-error nativewind/preset ships an empty declaration file.
import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import { colors, dimensions, fontFamilies, radii, textSizes } from './constants/theme';

/** Converts camelCase token names to kebab-case class suffixes and maps each value with `convertValue`. */
function convertTokens<Token, Value>(
  tokens: Record<string, Token>,
  convertValue: (token: Token) => Value,
): Record<string, Value> {
  return Object.fromEntries(
    Object.entries(tokens).map(([name, token]) => [
      name.replace(/[A-Z]/g, '-$&').toLowerCase(),
      convertValue(token),
    ]),
  );
}

function formatPixels(points: number): string {
  return `${points}px`;
}

export default {
  // Absolute, so that the globs also match when Metro runs from another project root.
  content: ['app', 'components'].map((directory) => path.join(__dirname, directory, '**/*.{ts,tsx}')),
  presets: [nativewindPreset],
  darkMode: 'class',
  theme: {
    colors: convertTokens(colors, String),
    borderRadius: convertTokens(radii, formatPixels),
    fontSize: convertTokens(textSizes, ([fontSize, lineHeight]): [string, string] => [
      formatPixels(fontSize),
      formatPixels(lineHeight),
    ]),
    extend: {
      fontFamily: convertTokens(fontFamilies, String),
      spacing: convertTokens(dimensions, formatPixels),
    },
  },
} satisfies Config;
