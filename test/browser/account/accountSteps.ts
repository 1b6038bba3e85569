import type { Page } from '@playwright/test';

import { origins, PROJECT_ID } from '@/dev/stack/addresses';
import { expect } from '@/test/browser/support/fixtures';
import { fillField, pressButton } from '@/test/browser/support/locators';

interface SentEmail {
  email: string;
  newEmail?: string;
  requestType: 'PASSWORD_RESET' | 'VERIFY_EMAIL' | 'VERIFY_AND_CHANGE_EMAIL';
  oobLink: string;
}

/** Returns the link in the latest e-mail of `requestType` that the Auth emulator sent to `recipient`. */
export async function readEmailLink(recipient: string, requestType: SentEmail['requestType']) {
  const response = await fetch(`${origins.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
  const { oobCodes } = (await response.json()) as { oobCodes: SentEmail[] };
  const sentEmail = oobCodes.findLast(
    (sent) => (sent.newEmail ?? sent.email) === recipient && sent.requestType === requestType,
  );
  if (!sentEmail) throw new Error(`No ${requestType} e-mail was sent to ${recipient}`);
  return sentEmail.oobLink;
}

export async function submitSignInForm(page: Page, { email, password }: { email: string; password: string }) {
  await fillField(page, 'E-mail', email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await pressButton(page, 'Sign in');
}

/** Starts on Welcome. */
export async function signIn(page: Page, credentials: { email: string; password: string }) {
  await pressButton(page, 'Sign in');
  await submitSignInForm(page, credentials);
}

export async function openSettings(page: Page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, 'Settings and privacy');
}

export async function expectHome(page: Page) {
  await expect(page.getByRole('tab', { name: 'Explore', selected: true })).toBeVisible();
}

export async function expectWelcome(page: Page) {
  await expect(page.getByRole('heading', { name: 'The world, delivered by hand' })).toBeVisible();
}

/** Returns every key and value that the app has stored on the device. */
export function readDeviceStorage(page: Page) {
  return page.evaluate(() => JSON.stringify([{ ...localStorage }, { ...sessionStorage }]));
}
