import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { joinClasses } from '@/components/ui/primitives/joinClasses';

const VARIANT_CLASSES = {
  display: 'font-serif text-display',
  title: 'font-serif text-title',
  heading: 'font-serif text-heading',
  subheading: 'font-serif text-subheading',
  body: 'font-sans text-body',
  bodyStrong: 'font-sans-medium text-body',
  small: 'font-sans text-small',
  label: 'font-sans-medium text-small',
  caption: 'font-sans text-caption',
  captionStrong: 'font-sans-medium text-caption',
  price: 'font-sans-bold text-subheading',
  figure: 'font-sans-bold text-title',
} as const;

const TONE_CLASSES = {
  ink: 'text-ink',
  secondary: 'text-secondary',
  quiet: 'text-quiet',
  accent: 'text-accent',
  page: 'text-page',
  danger: 'text-danger',
  success: 'text-success',
  warning: 'text-warning',
} as const;

type TextVariant = keyof typeof VARIANT_CLASSES;
export type TextTone = keyof typeof TONE_CLASSES;

const HEADING_LEVELS: Partial<Record<TextVariant, number>> = {
  display: 1,
  title: 1,
  heading: 2,
  subheading: 3,
};

/** The serif's default old-style "1" reads as a small capital I. */
const SERIF_STYLE: TextStyle = { fontVariant: ['lining-nums'] };

interface TextProps extends Omit<NativeTextProps, 'style'> {
  variant?: TextVariant;
  tone?: TextTone;
  /** Set to false for serif text that must not have the heading role. */
  isHeading?: boolean;
  className?: string;
}

export function Text({
  variant = 'body',
  tone = variant === 'price' ? 'accent' : 'ink',
  isHeading = true,
  className,
  ...textProps
}: TextProps): ReactElement {
  const headingLevel = HEADING_LEVELS[variant];
  const isSerif = headingLevel !== undefined;
  return (
    <NativeText
      {...(isSerif && isHeading && { role: 'heading', 'aria-level': headingLevel })}
      className={joinClasses('web:min-w-0', VARIANT_CLASSES[variant], TONE_CLASSES[tone], className)}
      style={isSerif ? SERIF_STYLE : undefined}
      {...textProps}
    />
  );
}
