import { randomBytes } from 'node:crypto';

import { expect, test } from '@/test/browser/support/fixtures';
import { publishOffer, publishRequest } from '@/test/scenarios/listings';
import { LIMA } from '@/test/scenarios/places';
import { createMember } from '@/test/support/account';

test('a member searches, filters, saves a listing and clears the filters', async ({ openMember }) => {
  const brand = `q${randomBytes(3).toString('hex')}`;
  const owner = await createMember();
  await publishRequest(owner, {
    title: `${brand} crème jar`,
    originCountry: null,
    currency: 'USD',
    itemPrice: 9000,
  });
  await publishOffer(owner, {
    title: `${brand} crème tube`,
    originCountry: 'FR',
    currency: 'USD',
    price: 1250,
  });
  await publishOffer(owner, { title: `${brand} crème refill`, originCountry: 'JP', destination: LIMA });
  const { page } = await openMember();
  const cards = page.getByRole('link', { name: brand });

  await test.step('the search ignores case and accents', async () => {
    await page.getByRole('searchbox').fill(`${brand} CREME`);
    await expect(cards).toHaveCount(3);
  });

  await test.step('an origin keeps requests from anywhere', async () => {
    await page.getByRole('button', { name: 'From', exact: true }).click();
    await page.getByRole('searchbox', { name: 'Search countries' }).fill('France');
    await page.getByRole('radio', { name: 'France' }).click();
    await expect(cards).toHaveCount(2);
  });

  await test.step('a price range takes a decimal comma', async () => {
    await page.getByRole('button', { name: 'Price', exact: true }).click();
    await page.getByRole('textbox', { name: 'Maximum' }).fill('12,50');
    await page.getByRole('button', { name: 'Apply' }).click();
    await expect(cards).toHaveText([/crème tube/]);
    await page.getByRole('button', { name: `Save ${brand} crème tube` }).click();
    await expect(page.getByRole('button', { name: 'Unsave' })).toBeVisible();
  });

  await test.step('with no match, the filters can be cleared and the search recalled', async () => {
    await page.getByRole('button', { name: 'Category' }).click();
    await page.getByRole('radio', { name: 'Electronics' }).click();
    await expect(page.getByText('No listings match')).toBeVisible();
    await page.getByRole('button', { name: 'Clear filters' }).click();
    await page.getByRole('button', { name: `${brand} CREME`, exact: true }).click();
    await expect(cards).toHaveCount(3);
  });

  await test.step('the saved listing is under Saved listings', async () => {
    await page.getByRole('button', { name: 'Saved listings' }).click();
    await expect(cards).toHaveText([/crème tube/]);
  });
});
