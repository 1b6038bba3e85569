import { Hono } from 'hono';
import { html } from 'hono/html';
import * as z from 'zod';

import { parseRequestBody } from '@/dev/standIns/paypal/errors';
import { approveOrder, buildRedirectUrl, findOrder } from '@/dev/standIns/paypal/orders';
import { formatPageAmount, renderPage, type Markup } from '@/dev/standIns/paypal/pageLayout';
import type { OrderRecord, StandInState } from '@/dev/standIns/paypal/state';

const formSchema = z.object({ decision: z.enum(['completed', 'refused', 'pending', 'cancel']) });

function renderApprovalPage(state: StandInState, order: OrderRecord): Markup {
  return renderPage(
    `Pay ${formatPageAmount(order)}`,
    html`<p dir="auto">${order.description}</p>
      <form method="post" class="stacked">
        <button name="decision" value="completed" class="primary">Approve</button>
        <button name="decision" value="refused">Decline</button>
        <button name="decision" value="pending">Leave pending</button>
        <button name="decision" value="cancel">Cancel</button>
      </form>
      <p>Complete or deny a pending payment in the <a href="${state.publicUrl}">account overview</a>.</p>`,
  );
}

export function createApprovalRoutes(state: StandInState): Hono {
  return new Hono().on(['GET', 'POST'], '/checkoutnow', async (context) => {
    const order = findOrder(state, context.req.query('token') ?? '');
    if (!order) {
      return context.html(
        renderPage('This link has expired', html`<p>Go back to Valisa and pay again.</p>`),
        404,
      );
    }
    if (context.req.method !== 'POST') return context.html(renderApprovalPage(state, order));

    const { decision } = parseRequestBody(await context.req.parseBody(), formSchema);
    const redirectUrl =
      decision === 'cancel'
        ? buildRedirectUrl(order.cancelUrl, { token: order.id })
        : approveOrder(state, order.id, decision);
    return context.redirect(redirectUrl, 303);
  });
}
