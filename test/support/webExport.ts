import path from 'node:path';

import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { ports } from '@/dev/stack/addresses';
import { devAppDirectory, stackDirectory } from '@/dev/stack/directories';
import { startHttpServer } from '@/dev/stack/httpServer';
import { runProgram } from '@/scripts/runProgram';

/** Exports the dev entry for the web in production mode and serves it as a single-page app. */
export async function serveWebExport(): Promise<void> {
  const root = path.join(stackDirectory, 'web');
  await runProgram('expo', ['export', '--platform', 'web', '--output-dir', root], devAppDirectory);
  const app = new Hono().use(serveStatic({ root }), serveStatic({ root, path: 'index.html' }));
  await startHttpServer(app, ports.app);
}
