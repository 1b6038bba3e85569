import { Hono } from 'hono';

import { createApiRoutes, type StandInComponents } from '@/dev/standIns/paypal/api';
import { createApprovalRoutes } from '@/dev/standIns/paypal/approvalPage';
import { createControls, type PayPalControls } from '@/dev/standIns/paypal/controls';
import { createOverviewRoutes } from '@/dev/standIns/paypal/overviewPage';
import { createState } from '@/dev/standIns/paypal/state';
import { createTokenStore } from '@/dev/standIns/paypal/tokens';
import { createWebhookDispatcher } from '@/dev/standIns/paypal/webhooks';

export interface PayPalStandInOptions {
  /** URL at which `app` is mounted, without a trailing slash. It is also the client's `baseUrl`. */
  publicUrl: string;
  /** When omitted, webhooks are queued for `takeWebhooks`. */
  webhookUrl?: string;
  /** Returns epoch milliseconds. Defaults to `Date.now`. */
  now?: () => number;
}

/** An in-memory simulator of the part of PayPal's REST API that Valisa uses. Serve it with @hono/node-server. */
export function createPayPalStandIn(options: PayPalStandInOptions): { app: Hono; controls: PayPalControls } {
  const { publicUrl, webhookUrl, now = Date.now } = options;
  const webhooks = createWebhookDispatcher({ publicUrl, webhookUrl, now });
  const state = createState({ publicUrl, now, publishEvent: webhooks.publishEvent });
  const components: StandInComponents = {
    state,
    webhooks,
    tokens: createTokenStore(now),
    faultQueues: new Map(),
  };
  const controls = createControls(components);

  const app = new Hono();
  app.route('/', createApiRoutes(components));
  app.route('/', createApprovalRoutes(state));
  app.route('/', createOverviewRoutes(state, controls));
  return { app, controls };
}
