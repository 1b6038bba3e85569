import type { ReactElement } from 'react';

import { Chip, Rail } from '@/components/ui';

interface ViewChipsProps<Value extends string> {
  views: { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between the lists inside one segment of Admin. */
export function ViewChips<Value extends string>({
  views,
  value,
  onChange,
}: ViewChipsProps<Value>): ReactElement {
  return (
    <Rail className="-mx-4">
      {views.map((view) => (
        <Chip
          key={view.value}
          label={view.count ? `${view.label} (${view.count})` : view.label}
          isSelected={view.value === value}
          onPress={() => onChange(view.value)}
        />
      ))}
    </Rail>
  );
}
