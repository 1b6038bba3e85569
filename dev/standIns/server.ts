import { Hono } from 'hono';
import { cors } from 'hono/cors';

import { functionsUrl, paypalUrl } from '@/dev/stack/addresses';
import { readDevClock } from '@/dev/standIns/clock';
import { createClockRoutes } from '@/dev/standIns/clockRoutes';
import { createOutboxRoutes } from '@/dev/standIns/notifier/outboxRoutes';
import { createPayPalStandIn } from '@/dev/standIns/paypal';

export function createStandInServer(): Hono {
  const paypal = createPayPalStandIn({
    publicUrl: paypalUrl,
    webhookUrl: `${functionsUrl}/paypalWebhook`,
    now: readDevClock,
  });
  return new Hono()
    .use('/outbox/*', cors())
    .route('/clock', createClockRoutes())
    .route('/outbox', createOutboxRoutes())
    .route('/paypal', paypal.app)
    .get('/legal/terms', (context) => context.text('A release build opens EXPO_PUBLIC_TERMS_URL here.'))
    .get('/legal/privacy', (context) =>
      context.text('A release build opens EXPO_PUBLIC_PRIVACY_POLICY_URL here.'),
    );
}
