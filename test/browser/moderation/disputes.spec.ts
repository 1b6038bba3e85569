import { randomUUID } from 'node:crypto';

import { readDocument } from '@/functions/src/store/read';
import { readDeal } from '@/test/browser/deals/fixtures';
import { openQueuedCase, submitDecision, test } from '@/test/browser/moderation/fixtures';
import { expect } from '@/test/browser/support/fixtures';
import { fillField, findText, pressButton } from '@/test/browser/support/locators';
import { choosePhoto } from '@/test/browser/support/photos';
import { playDeal } from '@/test/scenarios/deals';
import { openDispute } from '@/test/scenarios/moderation';
import { adminFirestore } from '@/test/support/admin';

test('the buyer opens a dispute with a photo, and a moderator refunds them', async ({
  buyer,
  traveler,
  moderator,
  openPage,
}) => {
  const title = `Matcha set ${randomUUID()}`;
  const dealId = await playDeal(buyer, traveler, 'purchased', { request: { title } });

  const buyerPage = await openPage(buyer, { route: `/deals/${dealId}` });
  await pressButton(buyerPage, 'Open dispute');
  await fillField(buyerPage, 'Reason', 'The receipt shows a different item.');
  await choosePhoto(buyerPage.getByRole('button', { name: 'Choose photos' }));
  await expect(buyerPage.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  await pressButton(buyerPage, 'Open dispute');
  await expect(findText(buyerPage, 'The traveler has given no statement.')).toBeVisible();

  const moderatorPage = await openPage(moderator, { route: '/admin' });
  await moderatorPage.getByRole('tab', { name: /^Disputes, \d/ }).click();
  await openQueuedCase(moderatorPage, title);
  await expect(findText(moderatorPage, 'The receipt shows a different item.')).toBeVisible();
  for (const name of ['View Photo 1', 'View Receipt']) {
    await expect(moderatorPage.getByRole('button', { name }).locator('img')).not.toHaveJSProperty(
      'naturalWidth',
      0,
    );
  }
  await submitDecision(moderatorPage, 'Refund buyer', 'The receipt is for another product.');

  await expect(findText(buyerPage, 'A moderator ordered a refund')).toBeVisible();
  await expect(findText(buyerPage, 'The receipt is for another product.')).toBeVisible();
  expect(await readDeal(dealId)).toMatchObject({ state: 'refunded', paymentStatus: 'refunded' });
});

test('the traveler answers a dispute, and a moderator releases the money to them', async ({
  buyer,
  traveler,
  moderator,
  openPage,
}) => {
  const dealId = await playDeal(buyer, traveler, 'purchased');
  const disputeId = await openDispute(buyer, dealId);

  const travelerPage = await openPage(traveler, { route: `/deals/${dealId}/dispute` });
  await pressButton(travelerPage, 'Give your side');
  await fillField(travelerPage, 'Statement', 'I handed it over on Monday.');
  await pressButton(travelerPage, 'Send statement');

  const moderatorPage = await openPage(moderator, { route: `/admin/disputes/${disputeId}` });
  await expect(findText(moderatorPage, 'I handed it over on Monday.')).toBeVisible();
  await submitDecision(moderatorPage, 'Pay traveler', 'The buyer has the item.');

  await expect(findText(travelerPage, 'A moderator released the money to the traveler')).toBeVisible();
  await expect(findText(travelerPage, 'The buyer has the item.')).toBeVisible();
  expect(await readDeal(dealId)).toMatchObject({ state: 'delivered', paymentStatus: 'released' });
  expect(await readDocument(adminFirestore, 'wallets', traveler.id)).toMatchObject({
    balances: { EUR: { releasable: 12_000 } },
  });
});
