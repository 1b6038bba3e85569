import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Tag, Text } from '@/components/ui';
import type { ListingSummary } from '@/shared/listings/listing';

const STATE_TAGS: Record<ListingSummary['state'], { label: string; tone: keyof typeof TEXT_TONES }> = {
  open: { label: 'Request', tone: 'info' },
  matched: { label: 'Traveler found', tone: 'warning' },
  closed: { label: 'Closed', tone: 'neutral' },
  deleted: { label: 'Removed', tone: 'neutral' },
  active: { label: 'For sale', tone: 'success' },
  soldout: { label: 'Sold out', tone: 'neutral' },
  removed: { label: 'Removed', tone: 'neutral' },
};

const TEXT_TONES = { info: 'accent', success: 'success', warning: 'warning', neutral: 'secondary' } as const;

interface ListingTagProps extends Pick<ListingSummary, 'state'> {
  /** Uses the page colour as its background, which stands out from every illustration. */
  isOverPicture?: boolean;
}

/** Names the kind of an available listing, and the state of any other. */
export function ListingTag({ state, isOverPicture = false }: ListingTagProps): ReactElement {
  const { label, tone } = STATE_TAGS[state];
  if (!isOverPicture) return <Tag label={label} tone={tone} />;
  return (
    <View className="self-start rounded-sm bg-page px-2 py-1">
      <Text variant="captionStrong" tone={TEXT_TONES[tone]} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </View>
  );
}
