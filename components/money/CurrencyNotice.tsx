import type { ReactElement } from 'react';

import { Notice, Text } from '@/components/ui';
import { useOperatorSettings } from '@/hooks/money/useOperatorSettings';
import {
  findMethodRestriction,
  findUnpayableTermsMessage,
  formatMethodList,
  listUsableMethods,
} from '@/shared/money/methods';

interface CurrencyNoticeProps {
  currency: string;
  /** The deal total, once it is known. */
  amount?: number | null;
  /** When true, nothing is rendered unless a method is ruled out. */
  isWarningOnly?: boolean;
}

/** Says which methods can pay a currency in and out, and warns when the amount or the currency rules one out. */
export function CurrencyNotice({
  currency,
  amount,
  isWarningOnly = false,
}: CurrencyNoticeProps): ReactElement | null {
  const { data: settings } = useOperatorSettings();
  if (!settings) return null;

  const total = amount ?? 0;
  const unpayableMessage = findUnpayableTermsMessage(settings, currency, total);
  if (unpayableMessage) return <Notice tone="warning" message={unpayableMessage} />;

  const summary = `${currency} can be paid and withdrawn by ${formatMethodList(listUsableMethods(settings, currency, total))}.`;
  const amountRestriction = listUsableMethods(settings, currency)
    .map((method) => findMethodRestriction(settings, method, currency, total))
    .find((restriction) => restriction !== null);
  if (amountRestriction)
    return <Notice tone="warning" message={`${amountRestriction} At this total, ${summary}`} />;

  if (isWarningOnly) return null;
  return (
    <Text variant="caption" tone="secondary">
      {summary}
    </Text>
  );
}
