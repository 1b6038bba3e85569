import { randomUUID } from 'node:crypto';

import { readDocument } from '@/functions/src/store/read';
import {
  expectHome,
  expectWelcome,
  openSettings,
  readDeviceStorage,
  readEmailLink,
  signIn,
  submitSignInForm,
} from '@/test/browser/account/accountSteps';
import { expect, test } from '@/test/browser/support/fixtures';
import { fillField, pressButton } from '@/test/browser/support/locators';
import { choosePhoto } from '@/test/browser/support/photos';
import { playDeal } from '@/test/scenarios/deals';
import { createAccount, createMember } from '@/test/support/account';
import { adminAuth, adminFirestore } from '@/test/support/admin';

test('sign-up leads through Profile setup to Home', async ({ page }) => {
  const email = `${randomUUID()}@example.com`;
  await page.goto('/');
  await pressButton(page, 'Create account');
  await fillField(page, 'E-mail', ` ${email.toUpperCase()} `);
  await page.getByLabel('Password', { exact: true }).fill(randomUUID());
  await pressButton(page, 'Create account');

  await pressButton(page, 'Start exploring');
  await expect(page.getByText('Name is required')).toBeVisible();
  await fillField(page, 'Name', '<b>Ana</b>');
  await choosePhoto(page.getByRole('button', { name: 'Choose photo' }));
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await page.getByRole('checkbox', { name: 'Tea' }).click();
  await fillField(page, 'Another interest', 'Kites, #Jazz');
  await page.getByRole('radio', { name: 'PayPal' }).click();
  await fillField(page, 'PayPal e-mail', email);
  await pressButton(page, 'Start exploring');

  await expectHome(page);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('heading', { name: '<b>Ana</b>' })).toBeVisible();
  const { uid } = await adminAuth.getUserByEmail(email);
  expect(await readDocument(adminFirestore, 'users', uid)).toMatchObject({
    country: 'US',
    avatarUrl: expect.any(String),
  });
  expect(await readDocument(adminFirestore, 'profiles', uid)).toMatchObject({
    interests: ['Tea', 'Kites', 'Jazz'],
  });
  expect(await readDocument(adminFirestore, 'payoutMethods', uid)).toMatchObject({ method: 'paypal' });
});

test('a wrong password is explained and the e-mail stays typed', async ({ page }) => {
  const { email } = await createAccount();
  await page.goto('/sign-in');
  await submitSignInForm(page, { email, password: randomUUID() });

  await expect(page.getByRole('alert')).toContainText('That e-mail and password do not match');
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveValue(email);
});

test('a member resets a forgotten password and signs in with the new one', async ({ page }) => {
  const { email } = await createMember();
  const newPassword = randomUUID();
  await page.goto('/sign-in');
  await fillField(page, 'E-mail', email);
  await pressButton(page, 'Forgot your password?');
  await pressButton(page, 'Send the link');
  await expect(page.getByText('Check your inbox')).toBeVisible();

  await fetch((await readEmailLink(email, 'PASSWORD_RESET')) + `&newPassword=${newPassword}`);
  await pressButton(page, 'Done');
  await expect(page.getByRole('dialog')).toBeHidden();
  await submitSignInForm(page, { email, password: newPassword });
  await expectHome(page);
});

test('a link opens its screen after sign-in', async ({ page }) => {
  const [buyer, traveler] = await Promise.all([createMember(), createMember()]);
  const dealId = await playDeal(buyer, traveler, 'negotiating', { request: { title: 'Linked kettle' } });
  await page.goto(`/deals/${dealId}`);
  await signIn(page, buyer);

  await expect(page.getByText('Linked kettle').first()).toBeVisible();
  await expect(page).toHaveURL(`/deals/${dealId}`);
});

test('a link opens its screen after Profile setup', async ({ page }) => {
  await page.goto('/settings/notifications');
  await signIn(page, await createAccount());
  await fillField(page, 'Name', 'Ana');
  await pressButton(page, 'Start exploring');

  await expect(page.getByRole('heading', { name: 'Notifications' })).toBeVisible();
});

test('nothing of the first member stays on a shared phone', async ({ openPage }) => {
  const [first, second, traveler] = await Promise.all([
    createMember({ displayName: 'First Owner' }),
    createMember({ displayName: 'Second Owner' }),
    createMember(),
  ]);
  const handoverPlace = `Gate ${randomUUID()}`;
  await playDeal(first, traveler, 'agreed', {
    terms: { handoverPlace },
    request: { title: 'Private kettle' },
  });
  const page = await openPage(first, { route: '/deals' });
  await expect.poll(() => readDeviceStorage(page)).toContain(handoverPlace);

  await openSettings(page);
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');
  await expectWelcome(page);
  await expect
    .poll(() => readDeviceStorage(page))
    .not.toMatch(new RegExp(`${first.id}|${handoverPlace}|First Owner`));

  await signIn(page, second);
  await expectHome(page);
  await page.getByRole('tab', { name: 'Deals' }).click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('heading', { name: 'Second Owner' })).toBeVisible();
  await expect(page.getByText(/First Owner|Private kettle/)).toHaveCount(0);
  expect(await readDeviceStorage(page)).not.toContain(handoverPlace);
});
