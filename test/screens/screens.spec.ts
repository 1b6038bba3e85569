import type { Page } from '@playwright/test';

import { expect, test } from '@/test/browser/support/fixtures';
import { pressButton } from '@/test/browser/support/locators';
import { captureScreens } from '@/test/screens/captureScreens';
import { listClippedContent } from '@/test/screens/pageScripts';
import { LONG_NAME } from '@/test/screens/screenCase';
import * as cases from '@/test/screens/screenCases';
import { createAccount } from '@/test/support/account';
import { listUncoveredRouteFiles } from '@/test/support/routeFiles';

async function signInAsSampleMember(page: Page, loginLabel: string): Promise<void> {
  await page.goto('/welcome');
  await pressButton(page, loginLabel);
  await expect(page.getByRole('heading', { name: 'Explore' })).toBeVisible();
}

test('every route file has a case in screenCases.ts', () => {
  const urls = Object.values(cases)
    .flat()
    .map(([, url]) => url);
  expect(listUncoveredRouteFiles(urls)).toEqual([]);
});

test('the clipping check reports text that leaves its container', async ({ page }) => {
  await page.setContent(`
    <div style="width: 100px; overflow: hidden">
      <div dir="auto">Fits</div>
      <div dir="auto" style="width: 200px">Too wide</div>
    </div>`);
  expect(await page.evaluate(listClippedContent)).toEqual(['Too wide']);
});

test('the clipping check reports a short value that its input cuts off', async ({ page }) => {
  await page.setContent(`
    <input aria-label="Price" value="1,199.00" style="width: 200px">
    <input aria-label="Reward" value="1,199.00" style="width: 20px">`);
  expect(await page.evaluate(listClippedContent)).toEqual(['Reward']);
});

test('buyer', async ({ page }) => {
  await signInAsSampleMember(page, 'Lucía · buyer');
  await captureScreens(page, 'buyer', cases.BUYER_CASES);
});

test('traveler', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await signInAsSampleMember(page, 'Kenji · traveler');
  await captureScreens(page, 'traveler', cases.TRAVELER_CASES);
});

test('newcomer', async ({ openMember }) => {
  const { page } = await openMember({ displayName: LONG_NAME });
  await captureScreens(page, 'newcomer', cases.NEWCOMER_CASES);
});

test('moderator', async ({ page }) => {
  await signInAsSampleMember(page, 'Noor · moderator');
  await captureScreens(page, 'moderator', cases.MODERATOR_CASES);
});

test('bank transfer', async ({ page }) => {
  await signInAsSampleMember(page, 'Jonas · buyer');
  await captureScreens(page, 'bank-transfer', cases.BANK_BUYER_CASES);
});

test('signed out', async ({ page }) => {
  await page.goto('/welcome');
  await captureScreens(page, 'signed-out', cases.SIGNED_OUT_CASES);
});

test('new account', async ({ openPage }) => {
  await captureScreens(await openPage(await createAccount()), 'new-account', cases.NEW_ACCOUNT_CASES);
});
