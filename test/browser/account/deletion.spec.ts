import { readDocument } from '@/functions/src/store/read';
import {
  expectHome,
  expectWelcome,
  openSettings,
  readDeviceStorage,
} from '@/test/browser/account/accountSteps';
import { expect, test } from '@/test/browser/support/fixtures';
import { pressButton } from '@/test/browser/support/locators';
import { playDeal } from '@/test/scenarios/deals';
import { publishRequest } from '@/test/scenarios/listings';
import { createMember } from '@/test/support/account';
import { adminAuth, adminFirestore } from '@/test/support/admin';

test('Acceptance check 11: a funded deal blocks account deletion, with an explanation', async ({
  openPage,
}) => {
  const [buyer, traveler] = await Promise.all([createMember(), createMember()]);
  const dealId = await playDeal(buyer, traveler, 'funded', { request: { title: 'Copper kettle' } });
  const page = await openPage(buyer, { route: '/settings' });

  await pressButton(page, 'Delete account');

  await expect(page.getByText('You cannot delete your account yet')).toBeVisible();
  await expect(page.getByText('Your deal for “Copper kettle” is funded')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeHidden();
  await expect(buyer.runCommand('deleteAccount', {})).rejects.toThrow('deletionBlocked');
  await pressButton(page, 'Show me');
  await expect(page).toHaveURL(`/deals/${dealId}`);
});

test('deleting an account removes its sign-in, listings and drafts', async ({ openMember }) => {
  const member = await openMember({ route: '/trips/new' });
  const { page } = member;
  const requestId = await publishRequest(member);
  await page.getByRole('textbox', { name: /^Note/ }).fill('Unpublished note');
  await expect.poll(() => readDeviceStorage(page)).toContain('Unpublished note');

  await page.goto('/settings/delete-account');
  await pressButton(page, 'Delete my account');
  await page.getByLabel('Password', { exact: true }).fill('not the password');
  await pressButton(page, 'Delete for good');
  await expect(page.getByText('That is not your current password')).toBeVisible();
  await page.getByLabel('Password', { exact: true }).fill(member.password);
  await pressButton(page, 'Delete for good');

  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await expectWelcome(page);
  await expect.poll(() => readDeviceStorage(page)).not.toContain(member.id);
  await expect.poll(() => readDocument(adminFirestore, 'requests', requestId)).toBeNull();
  await expect(adminAuth.getUser(member.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

// The stand-in has one Apple ID, so this test must delete the account that it creates.
test('a member joins with Apple, and confirms the deletion with Apple', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Continue with Apple');
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Alex Appleseed');
  await pressButton(page, 'Start exploring');
  await expectHome(page);

  await openSettings(page);
  await expect(page.getByText('alex@example.com')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Change password' })).toBeHidden();
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Continue with Apple');

  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await expectWelcome(page);
});
