import type { ReactElement } from 'react';

import { METHOD_ICONS } from '@/components/money/methodIcons';
import { ChoiceRow, RowGroup } from '@/components/ui';
import type { Deal } from '@/shared/deals/documents';
import { formatAmount } from '@/shared/money/amount';
import type { PaymentMethod } from '@/shared/money/documents';
import { computePaymentFee } from '@/shared/money/fees';
import {
  findMethodRestriction,
  listCurrencyAccounts,
  listOfferedMethods,
  METHOD_LABELS,
  type OperatorAccount,
} from '@/shared/money/methods';
import type { OperatorSettings } from '@/shared/money/operatorSettings';

interface AccountChoicesProps {
  deal: Deal;
  settings: OperatorSettings;
  selectedAccount: OperatorAccount | undefined;
  onSelect: (accountId: string) => void;
}

const SPEED_LABELS = { paypal: 'Usually instant', bank: 'Takes a few days' };

export function AccountChoices({
  deal,
  settings,
  selectedAccount,
  onSelect,
}: AccountChoicesProps): ReactElement {
  const { currency, total } = deal;
  const accounts = listCurrencyAccounts(settings, currency);
  const methods = listOfferedMethods(settings);
  // Shown below the rows, because a disabled row is too faint to carry its reason.
  const restrictions = methods.flatMap(
    (method) => findMethodRestriction(settings, method, currency, total) ?? [],
  );
  const sameMethodAccounts = accounts.filter(({ method }) => method === selectedAccount?.method);

  function renderMethodRow(method: PaymentMethod): ReactElement {
    const methodAccounts = accounts.filter((candidate) => candidate.method === method);
    const [account] = methodAccounts;
    const restriction = findMethodRestriction(settings, method, currency, total);
    const fee = computePaymentFee(settings, method, { amount: total, currency });
    const description =
      method === 'crypto' ? methodAccounts.map(({ name }) => name).join(', ') : SPEED_LABELS[method];
    const feeLabel = fee > 0 ? `${formatAmount(fee, currency)} fee` : 'No fee';
    return (
      <ChoiceRow
        key={method}
        icon={METHOD_ICONS[method]}
        title={METHOD_LABELS[method]}
        subtitle={restriction ? 'Not available' : `${description} · ${feeLabel}`}
        isDisabled={restriction !== null}
        isSelected={selectedAccount?.method === method}
        onPress={() => account && onSelect(account.id)}
      />
    );
  }

  return (
    <>
      <RowGroup title="Pay with" role="radiogroup" footnote={restrictions.join(' ')}>
        {methods.map(renderMethodRow)}
      </RowGroup>
      {sameMethodAccounts.length > 1 && (
        <RowGroup
          title={selectedAccount?.method === 'crypto' ? 'Coin and network' : 'Send it to'}
          role="radiogroup"
        >
          {sameMethodAccounts.map(({ id, name }) => (
            <ChoiceRow
              key={id}
              title={name}
              isSelected={selectedAccount?.id === id}
              onPress={() => onSelect(id)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
