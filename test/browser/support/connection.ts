import type { BrowserContext, Page } from '@playwright/test';

import { origins, ports } from '@/dev/stack/addresses';

export const BACKEND_PORTS = [ports.auth, ports.firestore, ports.functions, ports.standIns];
const OFFLINE_STORAGE_KEY = 'isDeviceOffline';

function isBackendUrl(url: URL): boolean {
  return BACKEND_PORTS.includes(Number(url.port));
}

/**
 * Puts the app's `navigator.onLine` under the test's control. Chromium's own value is false on a host
 * that has only a loopback interface, and its offline emulation would block the app's files too.
 */
export async function emulateNetworkState(context: BrowserContext): Promise<void> {
  await context.addInitScript(
    ({ origin, key }) => {
      if (location.origin !== origin) return;
      Object.defineProperty(navigator, 'onLine', {
        get() {
          return sessionStorage.getItem(key) !== 'true';
        },
      });
    },
    { origin: origins.app, key: OFFLINE_STORAGE_KEY },
  );
}

async function setNetworkState(page: Page, state: 'online' | 'offline'): Promise<void> {
  await page.evaluate(
    ({ key, state }) => {
      sessionStorage.setItem(key, String(state === 'offline'));
      window.dispatchEvent(new Event(state));
      (navigator as Navigator & { connection: EventTarget }).connection.dispatchEvent(new Event('change'));
    },
    { key: OFFLINE_STORAGE_KEY, state },
  );
}

/** Makes the back end unreachable from `page` while the device still reports a connection. */
export async function disconnectBackend(page: Page): Promise<void> {
  await page.route(isBackendUrl, (route) => route.abort('internetdisconnected'));
  // A route applies only to new requests. This aborts Firestore's open stream too.
  await page.evaluate(() => window.stop());
}

/** Takes the device offline. The app's own files still load, as they do on a phone. */
export async function goOffline(page: Page): Promise<void> {
  await disconnectBackend(page);
  await setNetworkState(page, 'offline');
}

export async function restoreConnection(page: Page): Promise<void> {
  await page.unroute(isBackendUrl);
  await setNetworkState(page, 'online');
}
