import type { Page } from '@playwright/test';

import { origins, ports } from '@/dev/stack/addresses';

const BACKEND_PORTS = [ports.auth, ports.firestore, ports.functions, ports.standIns];

/** Makes the back end unreachable from `page` while the device still reports a connection. */
export async function cutBackend(page: Page): Promise<void> {
  await page.route(
    (url) => BACKEND_PORTS.includes(Number(url.port)),
    (route) => route.abort('internetdisconnected'),
  );
  // A route applies only to new requests. This aborts Firestore's open stream too.
  await page.evaluate(() => window.stop());
}

/** Takes the device offline. The app's own files still load, as they do on a phone. */
export async function goOffline(page: Page): Promise<void> {
  await page.route(`${origins.app}/**`, async (route) => route.fulfill({ response: await route.fetch() }));
  await cutBackend(page);
  await page.context().setOffline(true);
}

export async function restoreConnection(page: Page): Promise<void> {
  await page.unrouteAll({ behavior: 'wait' });
  await page.context().setOffline(false);
  // NetInfo listens for this event, which Chromium omits when its offline emulation ends.
  await page.evaluate("navigator.connection.dispatchEvent(new Event('change'))");
}
