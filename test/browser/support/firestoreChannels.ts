import type { Page } from '@playwright/test';

import { ports } from '@/dev/stack/addresses';

/**
 * Terminates a document's Firestore sessions when the page navigates or closes. The emulator would
 * otherwise keep their listeners and evaluate each of them again on every later write.
 */
export function terminateChannelsOnUnload(page: Page): void {
  const terminationUrls = new Set<string>();

  function terminateChannels(): void {
    void Promise.allSettled([...terminationUrls].map((url) => fetch(url, { method: 'POST' })));
    terminationUrls.clear();
  }

  page.on('request', (request) => {
    const { origin, pathname, port, searchParams } = new URL(request.url());
    const sessionId = searchParams.get('SID');
    if (!sessionId || Number(port) !== ports.firestore) return;
    const query = new URLSearchParams({ VER: '8', SID: sessionId, RID: '0', TYPE: 'terminate' });
    terminationUrls.add(`${origin}${pathname}?${query}`);
  });
  page.on('domcontentloaded', terminateChannels);
  page.on('close', terminateChannels);
}
