import path from 'node:path';

import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { ports } from '@/dev/stack/addresses';
import { devAppDirectory, stackDirectory } from '@/dev/stack/directories';
import { startHttpServer } from '@/dev/stack/httpServer';
import { runProgram } from '@/scripts/runProgram';

/** The file names under these paths contain a content hash. */
const IMMUTABLE_PATHS = ['/_expo/*', '/assets/*'];

/** Exports an Expo project for the web in production mode and serves it as a single-page app on `port`. */
export async function serveWebExport(projectDirectory = devAppDirectory, port = ports.app): Promise<void> {
  const root = path.join(stackDirectory, 'web', path.basename(projectDirectory));
  await runProgram('expo', ['export', '--platform', 'web', '--output-dir', root], {
    cwd: projectDirectory,
    isBackground: true,
  });
  const app = new Hono()
    .on('GET', IMMUTABLE_PATHS, (context, next) => {
      context.header('Cache-Control', 'max-age=31536000, immutable');
      return next();
    })
    .use(serveStatic({ root }), serveStatic({ root, path: 'index.html' }));
  await startHttpServer(app, port);
}
