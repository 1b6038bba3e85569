import { Hono, type MiddlewareHandler } from 'hono';

import { createPayPalStandIn, type PayPalStandInOptions } from '@/dev/standIns/paypal';
import type { PayPalControls } from '@/dev/standIns/paypal/controls';
import { PAYPAL_STAND_IN_CREDENTIALS } from '@/dev/standIns/paypal/credentials';
import { createPayPalClient } from '@/functions/src/services/paypal/client';
import type { PayPalClient, PayPalSettings } from '@/functions/src/services/paypal/types';
import { startServer, type RunningServer } from '@/test/paypal/startServer';

export interface StartOptions extends Omit<PayPalStandInOptions, 'publicUrl'> {
  /** The client's request timeout, which is also the duration of an injected `timeout` fault. */
  timeoutMs?: number;
  /** Runs around every request, to record or replace the exchange. */
  middleware?: MiddlewareHandler;
}

export interface RunningStandIn extends RunningServer {
  client: PayPalClient;
  settings: PayPalSettings;
  controls: PayPalControls;
}

/** Serves a new PayPal stand-in on an ephemeral loopback port, with the real client pointed at it. */
export async function startStandIn(options: StartOptions = {}): Promise<RunningStandIn> {
  const { timeoutMs = 10_000, middleware, ...standInOptions } = options;
  const rootApp = new Hono();
  const server = await startServer(rootApp);
  const { app, controls } = createPayPalStandIn({ ...standInOptions, publicUrl: server.url });
  if (middleware) rootApp.use(middleware);
  rootApp.route('/', app);

  const settings = { ...PAYPAL_STAND_IN_CREDENTIALS, baseUrl: server.url, timeoutMs };
  return { ...server, client: createPayPalClient(settings), settings, controls };
}
