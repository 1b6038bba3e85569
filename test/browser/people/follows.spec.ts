import { createUniqueWord } from '@/test/browser/people/createUniqueWord';
import { expect, test } from '@/test/browser/support/fixtures';
import { findText, pressButton } from '@/test/browser/support/locators';
import { publishOffer } from '@/test/scenarios/listings';
import { publishTrip } from '@/test/scenarios/trips';
import { createMember } from '@/test/support/account';

test('following a suggested member fills the feed, and unfollowing empties it', async ({ openMember }) => {
  const interest = createUniqueWord();
  const displayName = `João ${interest}`;
  const traveler = await createMember({ displayName, interests: [interest] });
  await publishTrip(traveler);
  const { page } = await openMember({ interests: [interest], route: '/people' });

  await test.step('the follow brings the existing trip', async () => {
    await expect(findText(page, `Also likes ${interest}`)).toBeVisible();
    await pressButton(page, `Follow ${displayName}`);
    await page.getByRole('tab', { name: 'Feed' }).click();
    await expect(page.getByRole('button', { name: /Tokyo.*Lisbon/ })).toBeVisible();
  });

  await test.step('a new offer appears', async () => {
    await publishOffer(traveler, { title: 'Cast iron teapot' });
    await expect(findText(page, 'Cast iron teapot')).toBeVisible();
  });

  await test.step('the member is found by name and unfollowed', async () => {
    await page.getByRole('searchbox', { name: 'Search by name' }).fill(`${interest} JOA`);
    await pressButton(page, `Following ${displayName}`);
    await pressButton(page.getByRole('dialog'), 'Unfollow');
    await page.getByRole('searchbox', { name: 'Search by name' }).clear();
    await page.getByRole('tab', { name: 'Feed' }).click();
    await expect(findText(page, 'Your feed is quiet')).toBeVisible();
  });
});

test('a followers-only profile shows its bio once the request is approved', async ({ openMember }) => {
  const bio = 'I collect fountain pens.';
  const followee = await openMember({ displayName: 'Mei', bio, route: '/people' });
  await followee.runCommand('setVisibility', { visibility: 'followers' });
  const { page } = await openMember({ displayName: 'Ana', route: `/people/${followee.id}` });

  await pressButton(page, 'Follow Mei');
  await expect(page.getByRole('button', { name: 'Requested' })).toBeVisible();
  await expect(findText(page, 'Followers only')).toBeVisible();
  await expect(findText(page, bio)).toBeHidden();

  await pressButton(followee.page, /^Follow requests/);
  await pressButton(followee.page, 'Approve Ana');

  await expect(findText(page, bio)).toBeVisible();
  await expect(findText(page, '1 follower · 0 following')).toBeVisible();
});
