import type { Page } from '@playwright/test';

import { firebaseOptions, origins } from '@/dev/stack/addresses';
import type { Account } from '@/test/support/account';

/** Stores `account`'s session where the dev entry's Firebase Auth reads it. Call it before the first `goto`. */
export async function storeSession(page: Page, account: Account): Promise<void> {
  const entry = {
    origin: origins.app,
    key: `firebase:authUser:${firebaseOptions.apiKey}:[DEFAULT]`,
    value: JSON.stringify(account.authUser),
  };
  await page.addInitScript(({ origin, key, value }) => {
    // The marker limits this to the first load, so that a reload does not undo a sign-out.
    if (location.origin !== origin || sessionStorage.getItem('isSessionStored')) return;
    sessionStorage.setItem('isSessionStored', 'true');
    sessionStorage.setItem(key, value);
  }, entry);
}
