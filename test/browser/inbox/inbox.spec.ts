import { expect, test } from '@/test/browser/support/fixtures';
import { sendText } from '@/test/scenarios/chat';
import { makeOffer } from '@/test/scenarios/deals';
import { publishRequest } from '@/test/scenarios/listings';
import { createMember } from '@/test/support/account';

test('an inbox line opens its screen and is then read', async ({ openPage }) => {
  const [buyer, traveler] = await Promise.all([createMember(), createMember({ displayName: 'Kenji' })]);
  const { dealId } = await makeOffer(traveler, await publishRequest(buyer));
  await sendText(traveler, { dealId }, 'I fly on Friday');
  await sendText(traveler, { dealId }, 'Does that suit you?');
  const page = await openPage(buyer, { route: '/chats' });

  await page.getByRole('button', { name: 'Inbox, 2' }).click();
  await page.getByRole('button', { name: /Kenji sent you 2 messages/ }).click();
  await expect(page).toHaveURL(`/deals/${dealId}/chat`);
  await expect(page.getByText('I fly on Friday')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(1);
  await page.getByRole('button', { name: 'Mark all read' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Inbox', exact: true })).toBeVisible();
});

test('with the permission denied, the toggles say so and still decide what raises a badge', async ({
  openPage,
}) => {
  const [recipient, sender] = await Promise.all([createMember(), createMember()]);
  await sendText(sender, { recipientId: recipient.id });
  const page = await openPage(recipient, { route: '/profile' });
  await expect(page.getByRole('tab', { name: /^Chats, 1/ })).toBeVisible();

  await page.getByRole('button', { name: 'Settings and privacy' }).click();
  await page.getByRole('button', { name: 'Notifications' }).click();
  await expect(page.getByText('Notifications are off for Valisa')).toBeVisible();
  await page.getByRole('switch', { name: 'Messages' }).click();
  await expect(page.getByRole('switch', { name: 'Messages' })).not.toBeChecked();

  await page.goBack();
  await page.goBack();
  await page.getByRole('tab', { name: 'Chats', exact: true }).click();
  await expect(page.getByRole('img', { name: '1 unread' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Inbox', exact: true })).toBeVisible();
});
