import type { HandlerTable } from '@/functions/src/commands/handler';
import { createLedgerExport } from '@/functions/src/services/money/books/ledgerExport';
import { recordOperatorTransfer } from '@/functions/src/services/money/books/recordOperatorTransfer';
import { updateBooks } from '@/functions/src/services/money/books/updateBooks';
import { refreshPayment } from '@/functions/src/services/money/payments/buyerReturn';
import { startPayment } from '@/functions/src/services/money/payments/startPayment';
import {
  confirmTransfer,
  rejectTransfer,
  reportTransfer,
} from '@/functions/src/services/money/payments/transfers';
import {
  claimPayout,
  markPayoutFailed,
  markPayoutSent,
  markRefundReturned,
  payOutBalance,
} from '@/functions/src/services/money/payouts/manualPayouts';
import { requestPayout } from '@/functions/src/services/money/payouts/requestPayout';
import { setPayoutMethod } from '@/functions/src/services/money/payouts/setPayoutMethod';
import { publishOperatorSettings } from '@/functions/src/services/money/publishOperatorSettings';
import type { moneyCommands } from '@/shared/money/commands';

export const moneyHandlers: HandlerTable<typeof moneyCommands> = {
  publishOperatorSettings,
  startPayment,
  refreshPayment,
  reportTransfer,
  confirmTransfer,
  rejectTransfer,
  setPayoutMethod,
  withdrawBalance: requestPayout,
  payOutBalance,
  claimPayout,
  markPayoutSent,
  markPayoutFailed,
  markRefundReturned,
  refreshBooks: {
    record: () => ({}),
    async complete({ backend, now }) {
      await updateBooks(backend, now);
      return {};
    },
  },
  recordOperatorTransfer,
  createLedgerExport,
};
