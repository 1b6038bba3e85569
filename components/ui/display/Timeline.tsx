import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/primitives/Icon';
import { joinClasses } from '@/components/ui/primitives/joinClasses';
import { Text } from '@/components/ui/primitives/Text';

const MARKERS = {
  done: {
    label: 'Done',
    markerClass: 'border-accent bg-accent',
    glyph: <Icon name="checkmark" size={13} tone="page" />,
  },
  current: {
    label: 'Now',
    markerClass: 'border-accent bg-page',
    glyph: <View className="h-2 w-2 rounded-full bg-accent" />,
  },
  upcoming: { label: 'To come', markerClass: 'border-line bg-page', glyph: null },
  failed: {
    label: 'Stopped',
    markerClass: 'border-danger bg-danger',
    glyph: <Icon name="close" size={13} tone="page" />,
  },
} as const;

export interface TimelineEntry {
  key: string;
  title: string;
  detail?: string;
  status: keyof typeof MARKERS;
}

function TimelineRow({ entry, isLast }: { entry: TimelineEntry; isLast: boolean }): ReactElement {
  const { title, detail, status } = entry;
  const { label, markerClass, glyph } = MARKERS[status];
  return (
    <View accessible role="listitem" className="flex-row gap-3">
      <View className="items-center gap-0.5 pt-0.5">
        <View
          role="img"
          aria-label={label}
          className={joinClasses('h-5 w-5 items-center justify-center rounded-full border-2', markerClass)}
        >
          {glyph}
        </View>
        {!isLast && (
          <View
            className={joinClasses('w-0.5 flex-1 rounded-full', status === 'done' ? 'bg-accent' : 'bg-line')}
          />
        )}
      </View>
      <View className={joinClasses('flex-1', !isLast && 'pb-4')}>
        <Text
          variant={status === 'current' ? 'bodyStrong' : 'body'}
          tone={status === 'upcoming' ? 'quiet' : 'ink'}
        >
          {title}
        </Text>
        {detail ? (
          <Text variant="small" tone="secondary">
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

export function Timeline({ entries }: { entries: readonly TimelineEntry[] }): ReactElement {
  return (
    <View role="list">
      {entries.map((entry, index) => (
        <TimelineRow key={entry.key} entry={entry} isLast={index === entries.length - 1} />
      ))}
    </View>
  );
}
