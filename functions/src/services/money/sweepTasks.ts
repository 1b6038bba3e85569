import { logger } from 'firebase-functions/logger';

import type { Backend } from '@/functions/src/backend';
import { reconcileSubject } from '@/functions/src/services/money/books/reconcile';
import { updateBooks } from '@/functions/src/services/money/books/updateBooks';
import { applyDispute } from '@/functions/src/services/money/chargebacks';
import { settleOrder } from '@/functions/src/services/money/payments/settleOrder';
import { reencryptPayoutRef } from '@/functions/src/services/money/payouts/payoutSecrets';
import { settlePayout } from '@/functions/src/services/money/payouts/settlePayout';
import { createPollingTask } from '@/functions/src/services/money/pollingTask';
import { publishOperatorSettings } from '@/functions/src/services/money/publishOperatorSettings';
import { settleRefund } from '@/functions/src/services/money/refunds/settleRefund';
import { createSweepTask, type SweepTask } from '@/functions/src/services/sweepTask';
import { UnitOfWork } from '@/functions/src/store/unitOfWork';
import {
  buildDueChargebacksQuery,
  buildDuePaymentsQuery,
  buildDuePayoutsQuery,
  buildDueReconciliationsQuery,
  buildDueRefundsQuery,
  buildOutdatedSecretsQuery,
} from '@/shared/money/queries';

function createSingleStepTask(
  name: string,
  runStep: (backend: Backend, now: number) => Promise<unknown>,
): SweepTask {
  return async (backend, now) => {
    try {
      await runStep(backend, now);
      return 0;
    } catch (error) {
      logger.error('Sweep task failed', error, { task: name });
      return 1;
    }
  };
}

function rotatePayoutKeys(backend: Backend, now: number): Promise<number> {
  const runTask = createSweepTask({
    name: 'rotatePayoutKeys',
    buildQuery: () => buildOutdatedSecretsQuery(backend.settings.payoutKeys.length - 1),
    processDocument: (_backend, _now, { id }) =>
      UnitOfWork.run(backend, now, (unit) => reencryptPayoutRef(unit, id)),
  });
  return runTask(backend, now);
}

/** The books come after the tasks that post entries. */
export const moneySweepTasks: SweepTask[] = [
  createPollingTask('settleOrders', buildDuePaymentsQuery, (backend, now, { id }) =>
    settleOrder(backend, now, id),
  ),
  createPollingTask(
    'settleChargebacks',
    buildDueChargebacksQuery,
    async (backend, now, { id, paymentId }) => {
      const dispute = await backend.paypal.getDispute(id);
      if (dispute) await applyDispute(backend, now, paymentId, dispute);
    },
  ),
  createPollingTask('settleRefunds', buildDueRefundsQuery, (backend, now, { id }) =>
    settleRefund(backend, now, id),
  ),
  createPollingTask('settlePayouts', buildDuePayoutsQuery, (backend, now, { id }) =>
    settlePayout(backend, now, id),
  ),
  createSingleStepTask('updateBooks', updateBooks),
  createPollingTask('reconcileBooks', buildDueReconciliationsQuery, reconcileSubject),
  createSingleStepTask('publishOperatorSettings', (backend, now) =>
    UnitOfWork.run(backend, now, publishOperatorSettings),
  ),
  rotatePayoutKeys,
];
