import { createUniqueWord } from '@/test/browser/people/createUniqueWord';
import { expect, test } from '@/test/browser/support/fixtures';
import { findText, pressButton } from '@/test/browser/support/locators';
import { publishOffer, publishRequest } from '@/test/scenarios/listings';
import { HONOLULU } from '@/test/scenarios/places';
import { publishTrip } from '@/test/scenarios/trips';
import { createMember } from '@/test/support/account';

test('a new request alerts a traveler on its route', async ({ openMember }) => {
  const traveler = await openMember({ route: '/inbox' });
  await publishTrip(traveler, { to: HONOLULU });
  const requestId = await publishRequest(await createMember(), { destination: HONOLULU });

  await findText(traveler.page, 'A new request fits your trip to Honolulu').click();
  await expect(traveler.page).toHaveURL(`/requests/${requestId}`);
});

test('a saved search alerts its owner and reopens in Explore', async ({ openMember }) => {
  const brand = createUniqueWord();
  const traveler = await createMember();
  const { page } = await openMember();
  await page.getByRole('searchbox').fill(brand);
  await pressButton(page, 'Save search');
  await expect(findText(page, 'We will tell you about new matches')).toBeVisible();
  await pressButton(page, 'Reset');

  await publishOffer(traveler, { title: `${brand} teapot` });
  await publishOffer(traveler, { title: `${brand} kettle` });
  await pressButton(page, /^Inbox/);
  await findText(page, `2 new matches for “${brand}”`).click();
  await pressButton(page, `“${brand}”`);

  await expect(page.getByRole('searchbox')).toHaveValue(brand);
  await expect(page.getByRole('link', { name: brand })).toHaveCount(2);
  await expect(page.getByRole('button', { name: 'Search saved' })).toBeVisible();
});
