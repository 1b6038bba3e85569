import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { CommandButton } from '@/components/commands/CommandButton';
import { WithdrawSheet } from '@/components/money/wallet/WithdrawSheet';
import { FigureTile, KeyValue } from '@/components/ui';
import { formatAmount } from '@/shared/money/amount';
import type { Balance, PayoutMethod } from '@/shared/money/documents';
import type { OperatorSettings } from '@/shared/money/operatorSettings';

interface BalanceSectionProps {
  currency: string;
  balance: Balance;
  settings: OperatorSettings;
  payoutMethod: PayoutMethod | null;
}

export function BalanceSection({
  currency,
  balance,
  settings,
  payoutMethod,
}: BalanceSectionProps): ReactElement {
  const { releasable, held, withdrawing, owedBack } = balance;
  // The sheet keeps the balance that it opened with, so that a retry after a lost reply repeats the same command.
  const [sheet, setSheet] = useState({ isOpen: false, releasable });
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <FigureTile
          isHalfWidth
          label="Releasable"
          value={formatAmount(releasable, currency)}
          caption="Yours to withdraw"
          icon="wallet-outline"
          isEmphasized
        />
        <FigureTile
          isHalfWidth
          label="Held"
          value={formatAmount(held, currency)}
          caption="In escrow"
          icon="lock-closed-outline"
        />
      </View>
      {withdrawing > 0 && <KeyValue label="Being withdrawn" value={formatAmount(withdrawing, currency)} />}
      {owedBack > 0 && <KeyValue label="Owed back to you" value={formatAmount(owedBack, currency)} />}
      {releasable > 0 && (
        <CommandButton
          label={`Withdraw ${currency}`}
          variant="secondary"
          onPress={() => setSheet({ isOpen: true, releasable })}
        />
      )}
      <WithdrawSheet
        key={sheet.releasable}
        {...sheet}
        onClose={() => setSheet({ ...sheet, isOpen: false })}
        settings={settings}
        payoutMethod={payoutMethod}
        currency={currency}
      />
    </View>
  );
}
