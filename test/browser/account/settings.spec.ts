import { randomUUID } from 'node:crypto';

import { functionsUrl } from '@/dev/stack/addresses';
import { readDocument } from '@/functions/src/store/read';
import { REFUSALS } from '@/shared/refusals';
import { expectHome, readEmailLink, submitSignInForm } from '@/test/browser/account/accountSteps';
import { expect, test } from '@/test/browser/support/fixtures';
import { fillField, pressButton } from '@/test/browser/support/locators';
import { uploadPhoto } from '@/test/scenarios/photos';
import { adminFirestore } from '@/test/support/admin';

test('a member edits their profile and limits it to followers', async ({ openMember }) => {
  const { id, page } = await openMember({ route: '/profile' });
  await pressButton(page, 'Edit profile');
  await fillField(page, 'Name', 'Ana Souza');
  await fillField(page, 'Bio', 'Collects teapots');
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Ana Souza' })).toBeVisible();

  await pressButton(page, 'Settings and privacy');
  await pressButton(page, /^Profile visibility/);
  await page.getByRole('radio', { name: /^Followers only/ }).click();
  await expect(page.getByRole('radio', { name: /^Followers only/ })).toBeChecked();
  expect(await readDocument(adminFirestore, 'profiles', id)).toMatchObject({
    bio: 'Collects teapots',
    visibility: 'followers',
  });
});

test('a member verifies their e-mail', async ({ openMember }) => {
  const { email, page } = await openMember({ route: '/settings' });
  await pressButton(page, /^E-mail/);
  await pressButton(page, 'Send a verification link');
  await expect(page.getByText('The link is on its way')).toBeVisible();

  await fetch(await readEmailLink(email, 'VERIFY_EMAIL'));
  await pressButton(page, 'Back');
  await pressButton(page, /^E-mail/);
  await expect(page.getByText('Verified', { exact: true })).toBeVisible();
});

test('a member signs in with a changed password and e-mail', async ({ openMember, page: otherDevice }) => {
  const { page, password } = await openMember({ route: '/settings' });
  const newCredentials = { email: `${randomUUID()}@example.com`, password: randomUUID() };
  await pressButton(page, 'Change password');
  await page.getByLabel('Current password', { exact: true }).fill(password);
  await page.getByLabel('New password', { exact: true }).fill(newCredentials.password);
  await pressButton(page, 'Save new password');

  await pressButton(page, /^E-mail/);
  await fillField(page, 'New e-mail', newCredentials.email);
  await page.getByLabel('Password', { exact: true }).fill(newCredentials.password);
  await pressButton(page, 'Change e-mail');
  await expect(page.getByText('One more step')).toBeVisible();
  await fetch(await readEmailLink(newCredentials.email, 'VERIFY_AND_CHANGE_EMAIL'));

  await otherDevice.goto('/sign-in');
  await submitSignInForm(otherDevice, newCredentials);
  await expectHome(otherDevice);
});

test('the export opens in the browser, with a working address for each photo', async ({ openMember }) => {
  const member = await openMember({ displayName: '<b>Ana</b>', route: '/settings/export' });
  await uploadPhoto(member);
  await pressButton(member.page, 'Open my data');
  await member.page.waitForURL(/dataExport/);

  const exportedData = JSON.parse(await member.page.locator('pre').innerText());
  expect(exportedData).toMatchObject({
    signIn: { email: member.email },
    users: [{ displayName: '<b>Ana</b>' }],
  });
  const photoResponse = await fetch(exportedData.photos[0].url);
  expect(photoResponse.headers.get('Content-Type')).toBe('image/jpeg');
});

for (const queryString of ['', '?token=unknown', '?token=a&token=b', '?token=a&photoId=a/b']) {
  test(`the export address refuses the query string "${queryString}"`, async () => {
    const response = await fetch(`${functionsUrl}/dataExport${queryString}`);
    expect([response.status, await response.text()]).toEqual([404, REFUSALS.downloadLinkExpired]);
  });
}
