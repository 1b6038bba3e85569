import { stripVTControlCharacters } from 'node:util';

import type { BrowserContext, Response } from '@playwright/test';

import { LOOPBACK_HOST, ports } from '@/dev/stack/addresses';

/** Chromium logs each refused command and each request made offline. Screens handle those; a 5xx is a fault. */
const HANDLED_REQUEST_FAILURE =
  /^console error: Failed to load resource: (the server responded with a status of 4\d\d|net::ERR_INTERNET_DISCONNECTED)/;

/** After it loses the server, the Firestore SDK logs an error and requests an image, which is aborted. */
const FIRESTORE_DISCONNECTION =
  /Could not reach Cloud Firestore backend|www\.google\.com\/images\/cleardot\.gif/;

function isExternal(url: URL): boolean {
  return url.hostname !== '' && url.hostname !== LOOPBACK_HOST && url.hostname !== 'localhost';
}

/** Collects what fails a test besides its assertions: console errors, page errors and external requests. */
export class PageMonitor {
  private readonly errors: string[] = [];
  private readonly allowedPatterns = [HANDLED_REQUEST_FAILURE, FIRESTORE_DISCONNECTION];

  async watchContext(context: BrowserContext): Promise<void> {
    context.on('weberror', (webError) => this.errors.push(`page error: ${webError.error().stack}`));
    context.on('console', (message) => {
      if (message.type() !== 'error') return;
      this.errors.push(`console error: ${message.text()} (${message.location().url})`);
    });
    context.on('response', (response) => this.checkBundle(response));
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

  /** Reports Metro's error and closes the page, so that the test fails without waiting for a timeout. */
  private async checkBundle(response: Response): Promise<void> {
    if (response.request().resourceType() !== 'script' || response.status() !== 500) return;
    const { message } = (await response.json()) as { message: string };
    this.errors.push(`bundling failed: ${stripVTControlCharacters(message)}`);
    await response.frame().page().close();
  }
}
