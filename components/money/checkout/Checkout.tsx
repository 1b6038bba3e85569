import type { ReactElement } from 'react';

import { CheckoutOutcome } from '@/components/money/checkout/CheckoutOutcome';
import { MethodSelection } from '@/components/money/checkout/MethodSelection';
import { TransferInstructions } from '@/components/money/checkout/TransferInstructions';
import { OperatorSettingsView } from '@/components/money/OperatorSettingsView';
import { DocumentView } from '@/components/ui';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import { type MethodSelectionState, useMethodSelection } from '@/hooks/money/useMethodSelection';
import type { Deal } from '@/shared/deals/documents';
import type { Payment } from '@/shared/money/documents';
import { isUnderWay } from '@/shared/money/paymentProgress';

const NOT_FOUND = { title: 'Payment not found', message: 'Go back to the deal and try again.' };

interface CheckoutStepProps {
  deal: Deal;
  payment: Payment | null;
  selection: MethodSelectionState;
}

function CheckoutStep({ deal, payment, selection }: CheckoutStepProps): ReactElement {
  const isPendingTransfer = payment?.status === 'pending' && payment.method !== 'paypal';
  const transfer = useLiveDocument('transfers', isPendingTransfer ? payment.id : null);

  if (deal.state !== 'agreed') return <CheckoutOutcome deal={deal} payment={payment} />;
  if (isPendingTransfer && !selection.isReopened) {
    return (
      <DocumentView document={transfer} screenTitle="Checkout" notFound={NOT_FOUND}>
        {(data) => (
          <TransferInstructions
            payment={payment}
            transfer={data}
            dueAt={deal.timerAt}
            onChangeMethod={selection.reopenSelection}
          />
        )}
      </DocumentView>
    );
  }
  if (payment && isUnderWay(payment)) return <CheckoutOutcome deal={deal} payment={payment} />;
  return (
    <OperatorSettingsView screenTitle="Checkout">
      {(settings) => (
        <MethodSelection deal={deal} lastPayment={payment} settings={settings} selection={selection} />
      )}
    </OperatorSettingsView>
  );
}

/** Shows the step that the deal's latest attempt has reached, so that leaving and coming back loses nothing. */
export function Checkout({ deal }: { deal: Deal }): ReactElement {
  const payment = useLiveDocument('payments', deal.paymentId);
  // Held here, because the step is unmounted while a new attempt loads.
  const selection = useMethodSelection(deal.id);
  if (!deal.paymentId) return <CheckoutStep deal={deal} payment={null} selection={selection} />;
  return (
    <DocumentView document={payment} screenTitle="Checkout" notFound={NOT_FOUND}>
      {(data) => <CheckoutStep deal={deal} payment={data} selection={selection} />}
    </DocumentView>
  );
}
