import { once } from 'node:events';

import { serve } from '@hono/node-server';
import type { Hono } from 'hono';

import { host } from '@/dev/stack/addresses';

/** Serves `app` on the stack's host until the process exits. */
export async function startHttpServer(app: Hono, port: number): Promise<void> {
  await once(serve({ fetch: app.fetch, hostname: host, port }), 'listening');
}
