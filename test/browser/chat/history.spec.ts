import type { Locator } from '@playwright/test';

import { readDocument } from '@/functions/src/store/read';
import { getChatSummaryId, getThreadPath } from '@/shared/chat/thread';
import { expect, test } from '@/test/browser/support/fixtures';
import { sendText } from '@/test/scenarios/chat';
import { createMember, type Member } from '@/test/support/account';
import { adminFirestore } from '@/test/support/admin';

const LISTEN_URL = /Firestore\/Listen/;

/** Waits for each message's trigger, because the emulator starts a process for every concurrent one. */
async function sendNumberedMessages(sender: Member, recipientId: string, messageCount: number) {
  const summaryId = getChatSummaryId(recipientId, getThreadPath(sender.id, { recipientId }));
  for (let index = 0; index < messageCount; index += 1) {
    const text = `Message ${index + 1}`;
    await sendText(sender, { recipientId }, text);
    await expect
      .poll(() => readDocument(adminFirestore, 'chatSummaries', summaryId), { intervals: [30] })
      .toMatchObject({ preview: text });
  }
}

async function getTopOffset(locator: Locator) {
  return Math.round((await locator.boundingBox())?.y ?? Number.NaN);
}

test('history loads on scroll, and neither it nor a new message moves the list', async ({ openPage }) => {
  const [reader, writer] = await Promise.all([createMember(), createMember()]);
  await sendNumberedMessages(writer, reader.id, 26);
  const page = await openPage(reader, { route: `/chats/${writer.id}` });
  await expect(page.getByText('Message 26')).toBeInViewport();

  // Holds the request for the second page until the position has been measured.
  const measurement = Promise.withResolvers<undefined>();
  await page.route(LISTEN_URL, (listen) => measurement.promise.then(() => listen.continue()));
  await page.getByText('Message 26').hover();
  await page.mouse.wheel(0, -5000);
  await expect(page.getByRole('button', { name: 'Show earlier messages' })).toBeInViewport({ ratio: 1 });
  const oldestOfFirstPage = page.getByText('Message 7', { exact: true });
  await expect(oldestOfFirstPage).toBeInViewport();
  const expectedOffset = await getTopOffset(oldestOfFirstPage);

  measurement.resolve(undefined);
  await expect(page.getByText('Message 6', { exact: true })).toBeAttached();
  await expect.poll(() => getTopOffset(oldestOfFirstPage)).toBe(expectedOffset);

  await sendText(writer, { recipientId: reader.id }, 'Just landed');
  const latestButton = page.getByRole('button', { name: 'Go to the latest message, 1' });
  await expect(latestButton).toBeVisible();
  expect(await getTopOffset(oldestOfFirstPage)).toBe(expectedOffset);

  await latestButton.click();
  await expect(page.getByText('Just landed')).toBeInViewport();
});
