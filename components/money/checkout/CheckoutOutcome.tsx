import type { ReactElement } from 'react';

import { CommandButton } from '@/components/commands/CommandButton';
import { BackToDealButton } from '@/components/deals/BackToDealButton';
import { PAYMENT_STATUS_STYLES } from '@/components/money/PaymentNotice';
import { EmptyState, Screen } from '@/components/ui';
import { useCommand } from '@/hooks/commands/useCommand';
import type { Deal } from '@/shared/deals/documents';
import type { Payment } from '@/shared/money/documents';
import { getPaymentStatusText } from '@/shared/money/paymentStatusText';

/** The end of Checkout: the payment succeeded, is with the provider, or is not needed. */
export function CheckoutOutcome({ deal, payment }: { deal: Deal; payment: Payment | null }): ReactElement {
  const refresh = useCommand('refreshPayment');
  const footer = (
    <>
      <BackToDealButton dealId={deal.id} />
      {payment?.status === 'pending' && payment.method === 'paypal' && (
        <CommandButton
          command={refresh}
          label="Check again"
          variant="quiet"
          onPress={() => void refresh.run({ paymentId: payment.id })}
        />
      )}
    </>
  );
  return (
    <Screen title="Checkout" footer={footer}>
      {payment ? (
        <EmptyState
          icon={PAYMENT_STATUS_STYLES[payment.status].icon}
          {...getPaymentStatusText(payment, true)}
        />
      ) : (
        <EmptyState
          icon="card-outline"
          title="Nothing to pay now"
          message="A deal is paid once you have both agreed on its terms."
        />
      )}
    </Screen>
  );
}
