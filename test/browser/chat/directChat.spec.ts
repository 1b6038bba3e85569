import { expect, test } from '@/test/browser/support/fixtures';
import { choosePhoto } from '@/test/browser/support/photos';

test('a direct chat with a photo raises a badge, which reading it clears', async ({ openMember }) => {
  const { id: anaId, page: anaPage } = await openMember({ displayName: 'Ana', route: '/chats' });
  const { page: kenjiPage } = await openMember({ displayName: 'Kenji', route: `/chats/${anaId}` });
  await expect(anaPage.getByText('No chats yet')).toBeVisible();

  await kenjiPage.getByRole('textbox', { name: 'Message' }).fill('Is this the <b>right</b> one?');
  await kenjiPage.getByRole('button', { name: 'Send message' }).click();
  await kenjiPage.getByRole('button', { name: 'Add photos' }).click();
  await choosePhoto(kenjiPage.getByRole('button', { name: 'Choose photos' }));
  await kenjiPage.getByRole('button', { name: 'Send 1 photo' }).click();

  await expect(anaPage.getByRole('tab', { name: /^Chats, 1/ })).toBeVisible();
  await anaPage.getByRole('button', { name: /Kenji.*Photo 2 unread/ }).click();
  await expect(anaPage.getByText('Is this the <b>right</b> one?')).toBeVisible();
  const photo = anaPage.getByRole('button', { name: 'Photo from Kenji' }).locator('img');
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);

  await anaPage.getByRole('textbox', { name: 'Message' }).fill('Yes, that one');
  await anaPage.getByRole('button', { name: 'Send message' }).click();
  await expect(kenjiPage.getByText('Yes, that one')).toBeVisible();

  await anaPage.getByRole('button', { name: 'Back' }).click();
  await expect(anaPage.getByRole('tab', { name: 'Chats', exact: true })).toBeVisible();
  await expect(anaPage.getByRole('button', { name: 'Inbox', exact: true })).toBeVisible();
});
