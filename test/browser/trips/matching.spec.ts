import { randomInt, randomUUID } from 'node:crypto';

import type { Place } from '@/shared/places/place';
import { expect, test } from '@/test/browser/support/fixtures';
import { fillTripEditor } from '@/test/browser/trips/tripEditor';
import { playDeal } from '@/test/scenarios/deals';
import { publishRequest } from '@/test/scenarios/listings';
import { AUCKLAND, HONOLULU } from '@/test/scenarios/places';
import { publishTrip } from '@/test/scenarios/trips';
import { createMember } from '@/test/support/account';

/** Returns a place at a random position in the Southern Ocean, so that no other test's request is near it. */
function createIsolatedPlace(): Place {
  const location = { latitude: randomInt(-75, -55), longitude: randomInt(-180, 180), timeZone: 'UTC' };
  return { city: 'Port Lockroy', country: 'AQ', location };
}

test('a traveler publishes a trip, sees a matching request and makes an offer', async ({ openMember }) => {
  const title = `Manuka honey ${randomUUID().slice(0, 8)}`;
  const buyer = await createMember();
  await publishRequest(buyer, { title, originCountry: AUCKLAND.country, destination: HONOLULU });
  const { page } = await openMember({ route: '/trips/new' });

  await test.step('an empty form focuses its first invalid field', async () => {
    await page.getByRole('button', { name: 'Publish trip' }).click();
    await expect(page.getByRole('button', { name: /^From:/ })).toBeFocused();
  });

  await fillTripEditor(page, AUCKLAND, HONOLULU);
  await page.getByRole('button', { name: 'Publish trip' }).click();
  await expect(page.getByText('This trip can earn')).toBeVisible();

  const requestCard = page.getByRole('link', { name: title }).locator('..');
  await requestCard.getByRole('button', { name: 'Make offer' }).click();
  await page.getByRole('textbox', { name: 'Handover place' }).fill('Ala Moana Center');
  await page.getByRole('button', { name: 'Send offer' }).click();

  await expect(page.getByRole('button', { name: new RegExp(`${title}.*Negotiating`) })).toBeVisible();
});

test('Fill my bag suggests the best-paying open requests for the space and the cash', async ({
  openPage,
}) => {
  const destination = createIsolatedPlace();
  const [buyer, traveler, rival] = await Promise.all([createMember(), createMember(), createMember()]);
  await publishRequest(buyer, { destination, title: 'Rice cooker', unitWeightGrams: 4000, reward: 5000 });
  await publishRequest(buyer, { destination, title: 'Camera lens', unitWeightGrams: 2500, reward: 3500 });
  await publishRequest(buyer, { destination, title: 'Denim jacket', unitWeightGrams: 2500, reward: 3000 });
  await playDeal(buyer, rival, 'agreed', { request: { destination, title: 'Fountain pen', reward: 9000 } });
  const tripId = await publishTrip(traveler, { to: destination, capacityKg: 5 });

  const page = await openPage(traveler, { route: `/trips/${tripId}/fill-bag` });
  const earnings = page.getByText('Your best bag earns').locator('..');
  await expect(earnings).toContainText('€65.00');
  await expect(page.getByRole('button', { name: 'Make offer' })).toHaveCount(3);

  await page.getByRole('textbox', { name: 'Cash you can advance in EUR' }).fill('150,00');
  await expect(earnings).toContainText('€50.00');
});
