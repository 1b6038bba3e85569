import type { Page } from '@playwright/test';

import { REFUSALS } from '@/shared/refusals';
import { disconnectBackend, restoreConnection } from '@/test/browser/support/connection';
import { expect, test } from '@/test/browser/support/fixtures';
import { findText, pressButton } from '@/test/browser/support/locators';
import { sendText } from '@/test/scenarios/chat';
import { buildTerms, playDeal } from '@/test/scenarios/deals';
import { publishTrip } from '@/test/scenarios/trips';
import { createMember } from '@/test/support/account';

const HANDOVER_PLACE = new RegExp(buildTerms().handoverPlace);
const OLDER_MESSAGE = 'I will wear a red scarf';

async function waitUntilCached(page: Page, text: string) {
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(text);
}

async function expectDisabledWithReason(page: Page, buttonName: string) {
  await expect(findText(page, 'Offline')).toBeVisible();
  await expect(page.getByRole('button', { name: buttonName })).toBeDisabled();
  await expect(findText(page, REFUSALS.offline).last()).toBeVisible();
}

test('after a reload without the back end, a traveler reads a deal that they never opened', async ({
  openPage,
}) => {
  const [buyer, traveler] = await Promise.all([createMember(), createMember()]);
  const tripId = await publishTrip(traveler);
  const dealId = await playDeal(buyer, traveler, 'in_transit', { terms: { tripId } });
  await sendText(buyer, { dealId }, OLDER_MESSAGE);
  await sendText(buyer, { dealId }, 'See you there');
  const page = await openPage(traveler, { route: '/profile' });
  await waitUntilCached(page, OLDER_MESSAGE);
  await waitUntilCached(page, 'termProposals/');

  await disconnectBackend(page);
  await page.goto(`/deals/${dealId}`);

  await test.step('the deal shows its handover place, and Scan QR is disabled', async () => {
    await expect(findText(page, HANDOVER_PLACE).first()).toBeVisible();
    await expectDisabledWithReason(page, 'Scan QR');
  });
  await test.step('the chat shows its messages', async () => {
    await pressButton(page, /Open chat/);
    await expect(findText(page, OLDER_MESSAGE)).toBeVisible();
  });
  await test.step('the trip sheet shows the meeting', async () => {
    await page.goto(`/trips/${tripId}/sheet`);
    await expect(findText(page, HANDOVER_PLACE)).toBeVisible();
  });
});

test('Pay into escrow is disabled, with the reason, until the back end is reachable again', async ({
  openPage,
}) => {
  const [buyer, traveler] = await Promise.all([createMember(), createMember()]);
  const dealId = await playDeal(buyer, traveler, 'agreed');
  const page = await openPage(buyer, { route: `/deals/${dealId}` });
  await waitUntilCached(page, `:deals/${dealId}`);

  await disconnectBackend(page);
  await page.reload();
  await expectDisabledWithReason(page, 'Pay into escrow');

  await restoreConnection(page);
  await expect(page.getByRole('button', { name: 'Pay into escrow' })).toBeEnabled();
});
