import { Hono } from 'hono';
import { html } from 'hono/html';

import { canOpenChargeback } from '@/dev/standIns/paypal/chargebacks';
import type { PayPalControls } from '@/dev/standIns/paypal/controls';
import { formatPageAmount, renderPage, type Markup } from '@/dev/standIns/paypal/pageLayout';
import type { StandInState } from '@/dev/standIns/paypal/state';
import type { PayPalAmount } from '@/functions/src/services/paypal/types';

interface OverviewRow {
  record: PayPalAmount & { id: string; status: string };
  /** The actions that the record's status allows, by button label. */
  actions: Partial<Record<string, () => unknown>>;
}

/** Returns the rows of each section, by section title. */
function listSections(state: StandInState, controls: PayPalControls): Record<string, OverviewRow[]> {
  const { captures, refunds, payouts, disputes } = controls.getRecords();
  return {
    Payments: captures.map((record) => ({
      record,
      actions: {
        ...(record.status === 'PENDING' && {
          Complete: () => controls.resolveCapture(record.id, 'COMPLETED'),
          Deny: () => controls.resolveCapture(record.id, 'DECLINED'),
        }),
        ...(canOpenChargeback(state, record) && {
          'Open chargeback': () => controls.openChargeback(record.id),
        }),
      },
    })),
    Refunds: refunds.map((record) => ({
      record,
      actions: {
        ...(record.status === 'PENDING' && {
          Complete: () => controls.resolveRefund(record.id, 'COMPLETED'),
          Deny: () => controls.resolveRefund(record.id, 'FAILED'),
        }),
      },
    })),
    Payouts: payouts.map((record) => ({
      record,
      actions: {
        ...(['PENDING', 'ONHOLD', 'UNCLAIMED'].includes(record.status) && {
          Complete: () => controls.setPayoutStatus(record.id, 'SUCCESS'),
          Return: () => controls.setPayoutStatus(record.id, 'RETURNED'),
        }),
      },
    })),
    Chargebacks: disputes.map((record) => ({
      record,
      actions: {
        ...(record.status === 'open' && {
          'Operator wins': () => controls.resolveChargeback(record.id, 'won'),
          'Buyer wins': () => controls.resolveChargeback(record.id, 'lost'),
        }),
        ...(record.status === 'lost' && { Appeal: () => controls.appealChargeback(record.id) }),
      },
    })),
  };
}

function listQueueActions(controls: PayPalControls): OverviewRow['actions'] {
  return {
    'Pending refund': () => controls.queueRefundOutcome('PENDING'),
    'Refused refund': () => controls.queueRefundOutcome('REFUND_NOT_ALLOWED'),
    'Unclaimed payout': () => controls.queuePayoutOutcome('UNCLAIMED'),
    'Failed payout': () => controls.queuePayoutOutcome('FAILED'),
    Reset: controls.clearQueues,
  };
}

function renderActions(actions: OverviewRow['actions'], recordId = ''): Markup | null {
  const buttons = Object.keys(actions).map(
    (label) => html`<button name="label" value="${label}">${label}</button>`,
  );
  if (buttons.length === 0) return null;
  return html`<form method="post">
    <input type="hidden" name="recordId" value="${recordId}" />${buttons}
  </form>`;
}

function renderRow({ record, actions }: OverviewRow): Markup {
  return html`<li>
    <strong>${formatPageAmount(record)}</strong> · ${record.status.toLowerCase()}
    <small>${record.id}</small>
    ${renderActions(actions, record.id)}
  </li>`;
}

function renderList(title: string, items: Markup[]): Markup {
  return html`<h2>${title}</h2>
    <ul>
      ${items.length > 0 ? items : html`<li>None yet.</li>`}
    </ul>`;
}

function renderOverviewPage(state: StandInState, controls: PayPalControls): Markup {
  const balances = Object.entries(controls.getRecords().balances).map(
    ([currency, amount]) => html`<li>${formatPageAmount({ amount, currency })}</li>`,
  );
  const sections = Object.entries(listSections(state, controls));
  const queuedOutcomes = html`<li>
    Refunds: ${state.refundOutcomeQueue.join(', ') || 'COMPLETED'}<br />
    Payouts: ${state.payoutOutcomeQueue.join(', ') || 'SUCCESS'} ${renderActions(listQueueActions(controls))}
  </li>`;
  return renderPage('Account overview', [
    renderList('Balances', balances),
    ...sections.map(([title, rows]) => renderList(title, rows.map(renderRow).reverse())),
    renderList('Next outcomes', [queuedOutcomes]),
  ]);
}

export function createOverviewRoutes(state: StandInState, controls: PayPalControls): Hono {
  return new Hono()
    .get('/', (context) => context.html(renderOverviewPage(state, controls)))
    .get('/records', (context) => context.json(controls.getRecords()))
    .post('/', async (context) => {
      const form = new URLSearchParams(await context.req.text());
      const rows = Object.values(listSections(state, controls)).flat();
      const row = rows.find(({ record }) => record.id === form.get('recordId'));
      const actions = row?.actions ?? listQueueActions(controls);
      // A stale page can submit an action that is no longer allowed; the redirect shows the current state.
      const action = Object.entries(actions).find(([label]) => label === form.get('label'))?.[1];
      action?.();
      return context.redirect(state.publicUrl, 303);
    });
}
