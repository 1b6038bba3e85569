import type { ReactElement } from 'react';

import { METHOD_ICONS } from '@/components/money/methodIcons';
import { ListRow } from '@/components/ui';
import { useOperatorSettings } from '@/hooks/money/useOperatorSettings';
import { useNow } from '@/hooks/useNow';
import { formatDateTime } from '@/shared/calendar/format';
import type { PayoutMethod } from '@/shared/money/documents';
import { findAccountName, METHOD_LABELS } from '@/shared/money/methods';

export function PayoutMethodRow({
  payoutMethod,
  onPress,
}: {
  payoutMethod: PayoutMethod;
  onPress?: () => void;
}): ReactElement {
  const { method, accountId, maskedRef, usableAt } = payoutMethod;
  const { data: settings } = useOperatorSettings();
  const now = useNow();
  return (
    <ListRow
      icon={METHOD_ICONS[method]}
      title={(settings && findAccountName(settings, accountId)) ?? METHOD_LABELS[method]}
      value={maskedRef}
      subtitle={
        usableAt !== null && now < usableAt ? `Withdrawals start on ${formatDateTime(usableAt)}` : undefined
      }
      onPress={onPress}
    />
  );
}
