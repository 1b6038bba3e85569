import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName, Text } from '@/components/ui';
import { formatLocalTime } from '@/shared/calendar/format';
import type { DealTerms } from '@/shared/deals/documents';

interface TermRowProps {
  icon: IconName;
  value: string;
  previousValue: string;
}

function TermRow({ icon, value, previousValue }: TermRowProps): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-2">
      <Icon name={icon} size={18} tone="secondary" />
      <View className="flex-1">
        {previousValue !== value && (
          <Text variant="small" tone="quiet" accessibilityHint="Previous value" className="line-through">
            {previousValue}
          </Text>
        )}
        <Text variant="label" selectable>
          {value}
        </Text>
      </View>
    </View>
  );
}

type Handover = Pick<DealTerms, 'handoverPlace' | 'handoverLocalTime'>;

interface HandoverTermsProps {
  terms: Handover;
  /** Each term that differs from these is marked as changed. */
  previousTerms: Handover;
  city: string;
}

/** The place and the time of a handover. The place is empty once a party has deleted their account. */
export function HandoverTerms({ terms, previousTerms, city }: HandoverTermsProps): ReactElement {
  return (
    <>
      {terms.handoverPlace !== '' && (
        <TermRow
          icon="location-outline"
          value={terms.handoverPlace}
          previousValue={previousTerms.handoverPlace}
        />
      )}
      <TermRow
        icon="calendar-outline"
        value={formatLocalTime(terms.handoverLocalTime, city)}
        previousValue={formatLocalTime(previousTerms.handoverLocalTime, city)}
      />
    </>
  );
}
