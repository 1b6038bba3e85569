/** Design tokens. tailwind.config.ts turns them into classes; import them only where a prop needs a raw value. */

export const colors = {
  page: '#FFFFFF',
  ink: '#1A1A1A',
  secondary: '#666666',
  quiet: '#6B6B6B',
  accent: '#002FA7',
  accentPressed: '#001F6E',
  /** `accent` at 10% over `page`. Washes are opaque so that text keeps its contrast over a photo. */
  accentWash: '#E6EAF6',
  line: '#E5E5E5',
  /** Border of an unchecked radio or switch: 3:1 against `page`. */
  outline: '#8F8F8F',
  fill: '#F0F0F0',
  danger: '#C41E3A',
  dangerWash: '#FBEDEF',
  success: '#2E7D32',
  successWash: '#EEF5EF',
  warning: '#A34E00',
  warningWash: '#FCF3E8',
  scrim: 'rgba(10, 14, 30, 0.5)',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** One family per weight, since Android does not select a weight within a font loaded at run time. */
export const fontFamilies = {
  serif: 'CormorantGaramond_600SemiBold',
  sans: 'DMSans_400Regular',
  sansMedium: 'DMSans_500Medium',
  sansBold: 'DMSans_700Bold',
} as const;

/** `[fontSize, lineHeight]` in points. */
export const textSizes = {
  display: [40, 44],
  title: [28, 34],
  heading: [22, 28],
  subheading: [18, 24],
  body: [16, 24],
  small: [14, 20],
  caption: [12, 16],
} as const;

export const radii = { none: 0, xs: 4, sm: 8, md: 16, lg: 24, full: 9999 } as const;

export const dimensions = {
  gutter: 16,
  touch: 44,
  control: 48,
  header: 56,
  tabBar: 64,
  column: 480,
} as const;

export const shadows = { raised: '0 4px 24px rgba(10, 14, 30, 0.12)' } as const;

export const motion = {
  pressedScale: 0.97,
  pressSpring: { damping: 18, stiffness: 380, mass: 0.7 },
  sheetDurationMs: 240,
} as const;
