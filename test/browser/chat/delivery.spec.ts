import type { Page } from '@playwright/test';

import { getThreadPath } from '@/shared/chat/thread';
import { goOffline, restoreConnection } from '@/test/browser/support/connection';
import { expect, test } from '@/test/browser/support/fixtures';
import { sendText } from '@/test/scenarios/chat';
import { createMember } from '@/test/support/account';
import { adminFirestore } from '@/test/support/admin';

const COMMIT_URL = /documents:commit/;

async function startThread() {
  const [sender, recipient] = await Promise.all([createMember(), createMember()]);
  await sendText(recipient, { recipientId: sender.id }, 'Where are you?');
  const messages = adminFirestore.collection(
    `${getThreadPath(sender.id, { recipientId: recipient.id })}/messages`,
  );

  async function countSentMessages() {
    return (await messages.where('senderId', '==', sender.id).get()).size;
  }

  return { sender, route: `/chats/${recipient.id}`, countSentMessages };
}

async function submitText(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send message' }).click();
}

test('a failed message is marked, and Retry delivers it once', async ({ openPage }) => {
  const { sender, route, countSentMessages } = await startThread();
  const page = await openPage(sender, { route });
  await page.route(COMMIT_URL, (commit) => commit.abort('internetdisconnected'), { times: 1 });

  await submitText(page, 'At gate 12');
  await expect(page.getByText('Not sent. Check your connection.')).toBeInViewport();
  expect(await countSentMessages()).toBe(0);

  await page.getByRole('button', { name: 'Retry' }).click();
  await expect.poll(countSentMessages).toBe(1);
  await expect(page.getByText(/Not sent|Sending/)).toBeHidden();
  await expect(page.getByText('At gate 12')).toHaveCount(1);
});

test('a message written offline survives a restart and is sent on reconnect', async ({
  openPage,
  pageMonitor,
}) => {
  pageMonitor.allowError(/Could not reach Cloud Firestore backend/);
  const { sender, route, countSentMessages } = await startThread();
  const page = await openPage(sender, { route });
  await expect(page.getByText('Where are you?')).toBeVisible();

  await goOffline(page);
  await submitText(page, 'Boarding now');
  await expect(page.getByText('Not sent yet')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Boarding now')).toBeVisible();
  await expect(page.getByText('Not sent yet')).toBeVisible();

  await restoreConnection(page);
  await expect.poll(countSentMessages).toBe(1);
  await expect(page.getByText('Boarding now')).toHaveCount(1);
});
