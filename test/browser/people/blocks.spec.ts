import { createUniqueWord } from '@/test/browser/people/createUniqueWord';
import { expect, test } from '@/test/browser/support/fixtures';
import { findText, pressButton } from '@/test/browser/support/locators';
import { publishOffer, publishRequest } from '@/test/scenarios/listings';
import { blockMember } from '@/test/scenarios/people';
import { AUCKLAND, LIMA } from '@/test/scenarios/places';
import { publishTrip } from '@/test/scenarios/trips';
import { createMember } from '@/test/support/account';

/** On the Firestore emulator, a listener on a missing document can miss its creation. */
async function createMemberWithBlockList() {
  const member = await createMember();
  await blockMember(member, await createMember());
  return member;
}

test('blocking a member hides their listing in Explore and in the saved listings', async ({ openPage }) => {
  const title = `${createUniqueWord()} teapot`;
  await publishOffer(await createMember({ displayName: 'Viktor' }), { title });
  const page = await openPage(await createMemberWithBlockList());
  await page.getByRole('searchbox').fill(title);
  await pressButton(page, `Save ${title}`);
  await page.getByRole('link', { name: title }).click();
  await pressButton(page, /Viktor/);

  await pressButton(page, 'Block Viktor');
  await pressButton(page.getByRole('dialog'), 'Block');
  await expect(findText(page, 'You blocked this member')).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, 'Go back');
  await expect(page.getByRole('searchbox')).toHaveValue(title);
  await expect(page.getByRole('link', { name: title })).toBeHidden();
  await pressButton(page, 'Saved listings');
  await expect(findText(page, 'No longer available')).toBeVisible();
});

test('blocking a buyer removes their request from a trip’s matches', async ({ openPage }) => {
  const title = `${createUniqueWord()} poncho`;
  const [buyer, traveler] = await Promise.all([createMember(), createMemberWithBlockList()]);
  const requestId = await publishRequest(buyer, {
    title,
    originCountry: LIMA.country,
    destination: AUCKLAND,
  });
  const tripId = await publishTrip(traveler, { from: LIMA, to: AUCKLAND });
  const page = await openPage(traveler, { route: `/trips/${tripId}` });
  await expect(findText(page, title)).toBeVisible();

  await blockMember(traveler, buyer);
  await expect(findText(page, title)).toBeHidden();
  // The screen previews only three matches, so a repeated run must not find this one.
  await buyer.runCommand('deleteRequest', { requestId });
});
