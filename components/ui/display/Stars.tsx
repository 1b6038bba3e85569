import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/primitives/Icon';
import { Touchable } from '@/components/ui/primitives/Touchable';

const STAR_VALUES = [1, 2, 3, 4, 5];

function getStarIcon(starValue: number, rating: number): IconName {
  const roundedRating = Math.round(rating * 2) / 2;
  if (roundedRating >= starValue) return 'star';
  return roundedRating === starValue - 0.5 ? 'star-half' : 'star-outline';
}

/** Displays `value` (0 to 5) to the nearest half star. */
export function Stars({ value, size = 14 }: { value: number; size?: number }): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`${Number(value.toFixed(1))} out of 5 stars`}
      className="flex-row gap-0.5"
    >
      {STAR_VALUES.map((starValue) => (
        <Icon key={starValue} name={getStarIcon(starValue, value)} size={size} tone="accent" />
      ))}
    </View>
  );
}

interface StarsInputProps {
  label: string;
  /** 0 while no rating is selected. */
  value: number;
  onChange: (value: number) => void;
}

export function StarsInput({ label, value, onChange }: StarsInputProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row justify-center gap-1">
      {STAR_VALUES.map((starValue) => (
        <Touchable
          key={starValue}
          role="radio"
          aria-checked={starValue === value}
          aria-label={starValue === 1 ? '1 star' : `${starValue} stars`}
          onPress={() => onChange(starValue)}
          className="h-control w-control items-center justify-center"
        >
          <Icon
            name={getStarIcon(starValue, value)}
            size={36}
            tone={starValue <= value ? 'accent' : 'outline'}
          />
        </Touchable>
      ))}
    </View>
  );
}
