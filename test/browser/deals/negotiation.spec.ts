import { readDeal, test } from '@/test/browser/deals/fixtures';
import { expect } from '@/test/browser/support/fixtures';
import { fillField, findText, pressButton } from '@/test/browser/support/locators';
import { playDeal } from '@/test/scenarios/deals';
import { publishOffer, publishRequest } from '@/test/scenarios/listings';
import { publishTrip } from '@/test/scenarios/trips';

test('Acceptance check 3: an accepted offer is agreed at price × quantity + reward, with no fee', async ({
  buyer,
  traveler,
  openPage,
}) => {
  const route = `/requests/${await publishRequest(buyer, { itemPrice: 1999, quantity: 3 })}`;

  const travelerPage = await openPage(traveler, { route });
  await pressButton(travelerPage, 'Make offer');
  await fillField(travelerPage, 'Reward', '0,10');
  await fillField(travelerPage, 'Handover place', 'Rossio station');
  await pressButton(travelerPage, 'Send offer');
  await expect(findText(travelerPage, 'Waiting for the buyer to answer')).toBeVisible();

  const buyerPage = await openPage(buyer, { route });
  await pressButton(buyerPage, /Kenji.*€60\.07/);
  await pressButton(buyerPage, 'Accept');

  for (const page of [buyerPage, travelerPage]) {
    await expect(findText(page, 'Agreed')).toBeVisible();
    await expect(findText(page, 'Total€60.07')).toBeVisible();
    await expect(findText(page, /\bfee\b|commission/i)).toHaveCount(0);
  }
});

test('Acceptance check 12: a new reward proposed in chat is accepted, and the terms update', async ({
  buyer,
  traveler,
  openPage,
}) => {
  const dealId = await playDeal(buyer, traveler, 'negotiating');
  const route = `/deals/${dealId}/chat`;
  const travelerPage = await openPage(traveler, { route });
  const buyerPage = await openPage(buyer, { route });

  await pressButton(buyerPage, 'Propose terms');
  await fillField(buyerPage, 'Reward', '15');
  await pressButton(buyerPage, 'Send proposal');

  await expect(findText(travelerPage, 'Reward€20.00€15.00')).toBeVisible();
  await expect(travelerPage.getByRole('button', { name: 'Accept', exact: true })).toBeInViewport();
  await pressButton(travelerPage, 'Accept');

  await expect(findText(buyerPage, 'Accepted')).toBeVisible();
  expect(await readDeal(dealId)).toMatchObject({ state: 'agreed', reward: 1500, total: 11_500 });
});

test('an offered item is bought with a quantity, and the traveler agrees from the Deals tab', async ({
  buyer,
  traveler,
  openPage,
}) => {
  const offerId = await publishOffer(traveler, { tripId: await publishTrip(traveler) });

  const buyerPage = await openPage(buyer, { route: `/offers/${offerId}` });
  await pressButton(buyerPage, 'Buy');
  await pressButton(buyerPage, 'Increase Quantity');
  await fillField(buyerPage, 'Handover place', 'Rossio station');
  await pressButton(buyerPage, 'Send to traveler');

  const travelerPage = await openPage(traveler, { route: '/deals' });
  await pressButton(travelerPage, /Cast iron teapot.*Your turn/);
  await pressButton(travelerPage, 'Accept');

  await expect(findText(buyerPage, 'Agreed')).toBeVisible();
  await expect(findText(buyerPage, 'Total€90.00')).toBeVisible();
});
