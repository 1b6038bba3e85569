import { formatAmount } from './amount';
import type { Payment } from './documents';
import { getAmountDue } from './paymentProgress';

interface StatusText {
  title: string;
  message: string;
}

function describePendingStage(payment: Payment): string {
  const { stage, receivedAmount, currency } = payment;
  switch (stage) {
    case 'awaiting_approval':
      return 'It is waiting for approval on PayPal. Nothing has been charged yet.';
    case 'awaiting_moderator':
      return 'A moderator is checking that the transfer has arrived. We will tell you when it has.';
    case 'awaiting_transfer':
      return receivedAmount > 0
        ? `${formatAmount(receivedAmount, currency)} has arrived, with ${formatAmount(getAmountDue(payment), currency)} still to pay.`
        : 'The transfer has not arrived yet.';
    default:
      return 'PayPal is still processing it. There is no need to pay again, and we will tell you when it is done.';
  }
}

/** Says where the money of `payment` is now, to the buyer or to the traveler. */
export function getPaymentStatusText(payment: Payment, isBuyer: boolean): StatusText {
  const total = formatAmount(payment.amount, payment.currency);
  const feeNote =
    isBuyer && payment.fee > 0
      ? ` A refund does not include the ${formatAmount(payment.fee, payment.currency)} payment fee.`
      : '';
  switch (payment.status) {
    case 'pending':
      return {
        title: 'Payment pending',
        message: isBuyer
          ? describePendingStage(payment)
          : 'The money is not in escrow, so do not buy the item.',
      };
    case 'failed':
      return { title: 'Payment failed', message: payment.message ?? 'Nothing is in escrow.' };
    case 'held':
      return {
        title: `${total} is held in escrow`,
        message: isBuyer
          ? `The traveler gets it only when you show your code at the handover.${feeNote}`
          : 'It becomes yours when you scan the buyer’s code at the handover.',
      };
    case 'released':
      return {
        title: `${total} was released`,
        message: isBuyer ? 'The traveler has been paid.' : 'It was added to your wallet to withdraw.',
      };
    case 'refunded':
      return {
        title: `${total} was refunded`,
        message: isBuyer ? `It has left escrow and is yours again.${feeNote}` : 'It went back to the buyer.',
      };
  }
}
