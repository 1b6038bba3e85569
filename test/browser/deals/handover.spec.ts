import { MINUTE_MS } from '@/shared/limits';
import { captureQr, readDeal, test } from '@/test/browser/deals/fixtures';
import { expect } from '@/test/browser/support/fixtures';
import { fillField, findText, pressButton } from '@/test/browser/support/locators';
import { playDeal } from '@/test/scenarios/deals';

test('Acceptance check 6: scanning the buyer’s QR delivers the deal and opens Rating for both', async ({
  buyer,
  traveler,
  openPage,
  fakeCamera,
}) => {
  const dealId = await playDeal(buyer, traveler, 'in_transit');
  const buyerPage = await openPage(buyer, { route: `/deals/${dealId}/show-qr` });
  await fakeCamera.showImage(await captureQr(buyerPage));

  const travelerPage = await openPage(traveler, { route: `/deals/${dealId}/scan-qr`, camera: 'granted' });

  await expect(findText(travelerPage, 'How was your deal with Ana?')).toBeVisible();
  await expect(findText(buyerPage, 'How was your deal with Kenji?')).toBeVisible();
  expect(await readDeal(dealId)).toMatchObject({ state: 'delivered', paymentStatus: 'released' });
});

test('Acceptance check 7: a token older than 15 minutes is expired, and the deal is unchanged', async ({
  buyer,
  traveler,
  openPage,
  fakeCamera,
  advanceClock,
}) => {
  const dealId = await playDeal(buyer, traveler, 'in_transit');
  const buyerPage = await openPage(buyer, { route: `/deals/${dealId}/show-qr` });
  await fakeCamera.showImage(await captureQr(buyerPage));
  const dealBeforeScan = await readDeal(dealId);
  await advanceClock(16 * MINUTE_MS);

  const travelerPage = await openPage(traveler, { route: `/deals/${dealId}/scan-qr`, camera: 'granted' });

  await expect(findText(travelerPage, 'Code expired, ask the buyer to refresh')).toBeVisible();
  expect(await readDeal(dealId)).toEqual(dealBeforeScan);
});

test('Acceptance check 8: with the camera denied, the 6-digit code delivers the deal', async ({
  buyer,
  traveler,
  openPage,
}) => {
  const dealId = await playDeal(buyer, traveler, 'in_transit');
  const buyerPage = await openPage(buyer, { route: `/deals/${dealId}/show-qr` });
  const code = await findText(buyerPage, /^\d{3} \d{3}$/).innerText();

  const travelerPage = await openPage(traveler, { route: `/deals/${dealId}/scan-qr`, camera: 'denied' });
  await fillField(travelerPage, '6-digit code', code);
  await pressButton(travelerPage, 'Confirm handover');

  await expect(findText(travelerPage, 'Released')).toBeVisible();
  expect(await readDeal(dealId)).toMatchObject({ state: 'delivered' });
});
