import { useOperatorSettings } from '@/hooks/money/useOperatorSettings';
import { findAccountName } from '@/shared/money/methods';

/** Names one of the operator's accounts. One that is no longer in the settings keeps the id that the operator gave it. */
export function useAccountName(accountId: string): string {
  const { data: settings } = useOperatorSettings();
  return (settings && findAccountName(settings, accountId)) ?? accountId;
}
