import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import { colors, type ColorName } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorName;
}

/** Decorative: the parent control or the adjacent text carries the accessible name. */
export const Icon = memo(function Icon({ name, size = 20, tone = 'ink' }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={colors[tone]} aria-hidden />;
});
