import type { HandlerTable } from '@/functions/src/commands/handler';
import { createLedgerExport } from '@/functions/src/services/money/books/ledgerExport';
import { updateBooks } from '@/functions/src/services/money/books/updateBooks';
import { refreshPayment } from '@/functions/src/services/money/payments/buyerReturn';
import { startPayment } from '@/functions/src/services/money/payments/startPayment';
import { requestPayout } from '@/functions/src/services/money/payouts/requestPayout';
import { setPayoutMethod } from '@/functions/src/services/money/payouts/setPayoutMethod';
import { publishOperatorSettings } from '@/functions/src/services/money/publishOperatorSettings';
import type { moneyCommands } from '@/shared/money/commands';

export const moneyHandlers: HandlerTable<typeof moneyCommands> = {
  publishOperatorSettings,
  startPayment,
  refreshPayment,
  setPayoutMethod,
  withdrawBalance: requestPayout,
  refreshBooks: {
    record: () => ({}),
    async complete({ backend, now }) {
      await updateBooks(backend, now);
      return {};
    },
  },
  createLedgerExport,
};
