import type { BrowserContext } from '@playwright/test';

import { LOOPBACK_HOST, ports } from '@/dev/stack/addresses';

/** Chromium logs each refused command and each request made offline. Screens handle those; a 5xx is a fault. */
const HANDLED_REQUEST_FAILURE =
  /^console error: Failed to load resource: (the server responded with a status of 4\d\d|net::ERR_INTERNET_DISCONNECTED)/;

function isExternal(url: URL): boolean {
  return url.hostname !== '' && url.hostname !== LOOPBACK_HOST && url.hostname !== 'localhost';
}

/** Collects what fails a test besides its assertions: console errors, page errors and external requests. */
export class PageMonitor {
  private readonly errors: string[] = [];
  private readonly allowedPatterns = [HANDLED_REQUEST_FAILURE];

  async watchContext(context: BrowserContext): Promise<void> {
    context.on('weberror', (webError) => this.errors.push(`page error: ${webError.error().stack}`));
    context.on('console', (message) => {
      if (message.type() !== 'error') return;
      this.errors.push(`console error: ${message.text()} (${message.location().url})`);
    });
    await context.route(isExternal, (route) => {
      this.errors.push(`external request: ${route.request().url()}`);
      return route.abort();
    });
    // Metro's sockets stay unconnected, so that saving a file does not reload a page under test.
    await context.routeWebSocket(
      (url) => url.port === String(ports.app),
      () => undefined,
    );
  }

  /** Exempts an error that the test provokes on purpose. */
  allowError(pattern: RegExp): void {
    this.allowedPatterns.push(pattern);
  }

  listUnexpectedErrors(): string[] {
    return this.errors.filter((error) => !this.allowedPatterns.some((pattern) => pattern.test(error)));
  }
}
