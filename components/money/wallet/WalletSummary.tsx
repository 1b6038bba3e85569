import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { OperatorSettingsView } from '@/components/money/OperatorSettingsView';
import { BalanceSection } from '@/components/money/wallet/BalanceSection';
import { PayoutMethodRow } from '@/components/money/wallet/PayoutMethodRow';
import { ErrorState, ListRow, ListSkeleton, RowGroup } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import { useDeviceRegion } from '@/hooks/useDeviceRegion';
import { EMPTY_BALANCE } from '@/shared/money/documents';

function openPayoutMethod(): void {
  router.push('/wallet/payout-method');
}

/** The member's balances and payout method. */
export function WalletSummary(): ReactElement {
  const memberId = useMemberId();
  const region = useDeviceRegion();
  const wallet = useLiveDocument('wallets', memberId);
  const { data: payoutMethod, isLoading } = useLiveDocument('payoutMethods', memberId);

  if (wallet.error && !wallet.data) return <ErrorState message={wallet.error} onRetry={wallet.retry} />;
  if (wallet.isLoading || isLoading) return <ListSkeleton layout="rows" count={3} />;

  const balances = Object.entries(wallet.data?.balances ?? { [region.currency]: EMPTY_BALANCE }).sort(
    ([first], [second]) => first.localeCompare(second),
  );
  return (
    <>
      <OperatorSettingsView>
        {(settings) =>
          balances.map(([currency, balance]) => (
            <BalanceSection
              key={currency}
              currency={currency}
              balance={balance}
              settings={settings}
              payoutMethod={payoutMethod}
            />
          ))
        }
      </OperatorSettingsView>
      <RowGroup title="Payout method">
        {payoutMethod ? (
          <PayoutMethodRow payoutMethod={payoutMethod} onPress={openPayoutMethod} />
        ) : (
          <ListRow
            icon="add"
            title="Add a payout method"
            subtitle="Where your withdrawals go"
            onPress={openPayoutMethod}
          />
        )}
      </RowGroup>
    </>
  );
}
