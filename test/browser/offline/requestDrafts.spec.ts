import type { Page } from '@playwright/test';

import { readDocument } from '@/functions/src/store/read';
import { REFUSALS } from '@/shared/refusals';
import {
  completeItemStep,
  completeRequestDeliveryStep,
  continueEditor,
  fillPrices,
} from '@/test/browser/listings/editorSteps';
import { goOffline, restoreConnection } from '@/test/browser/support/connection';
import { expect, test } from '@/test/browser/support/fixtures';
import { findText, pressButton } from '@/test/browser/support/locators';
import { choosePhoto } from '@/test/browser/support/photos';
import { publishRequest } from '@/test/scenarios/listings';
import { adminFirestore } from '@/test/support/admin';

const TITLE = 'Sansho pepper mill';
const QUEUED_DRAFT_LABEL = 'Draft, waiting to publish';

async function readRequests(buyerId: string) {
  const { docs } = await adminFirestore.collection('requests').where('buyerId', '==', buyerId).get();
  return docs.map((snapshot) => snapshot.data());
}

/** Starts on My listings, and ends on the editor's preview step. */
async function fillRequestOffline(page: Page) {
  await expect(findText(page, 'No requests yet')).toBeVisible();
  await goOffline(page);
  await pressButton(page, 'Post a request');
  await choosePhoto(page.getByRole('button', { name: 'Choose photos' }));
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  await completeItemStep(page, TITLE);
  await completeRequestDeliveryStep(page);
  await fillPrices(page, '30', '8');
  await continueEditor(page);
}

async function expectRestoredEditor(page: Page) {
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(TITLE);
  await expect(page.getByRole('img', { name: 'Photo 1' })).toHaveAttribute('src', /^data:image\/jpeg/);
}

test('a submitted draft with a photo survives an offline reload and is published once', async ({
  openMember,
}) => {
  const { page, id } = await openMember({ route: '/listings/mine' });
  await fillRequestOffline(page);
  await pressButton(page, 'Publish when online');
  await expect(findText(page, QUEUED_DRAFT_LABEL)).toBeVisible();

  await page.reload();
  await expect(findText(page, QUEUED_DRAFT_LABEL)).toBeVisible();
  await restoreConnection(page);

  await expect(findText(page, QUEUED_DRAFT_LABEL)).toBeHidden();
  const requests = await readRequests(id);
  expect(requests).toMatchObject([{ title: TITLE, photos: [expect.any(String)] }]);
  expect(await readDocument(adminFirestore, 'photos', requests[0]?.photos[0])).toMatchObject({
    audience: 'public',
  });
});

test('an unsubmitted draft is not published on reconnect and can be resumed', async ({ openMember }) => {
  const buyer = await openMember({ route: '/listings/mine' });
  const { page } = buyer;
  await fillRequestOffline(page);

  await page.goto('/listings/mine');
  await expect(findText(page, TITLE)).toBeVisible();
  await restoreConnection(page);
  // Once this request is listed, the app has synced with the server.
  await publishRequest(buyer, { title: 'Bamboo whisk' });
  await expect(findText(page, 'Bamboo whisk')).toBeVisible();
  await pressButton(page, 'New listing');
  await pressButton(page, 'Resume draft');

  await expectRestoredEditor(page);
  expect(await readRequests(buyer.id)).toMatchObject([{ title: 'Bamboo whisk' }]);
});

test('a draft that the server refuses stays, with the reason, ready to edit', async ({ openMember }) => {
  const { page, id } = await openMember({ route: '/listings/mine' });
  await fillRequestOffline(page);
  await pressButton(page, 'Publish when online');
  await adminFirestore.doc(`users/${id}`).update({ suspended: true });

  await restoreConnection(page);

  await expect(findText(page, REFUSALS.accountSuspended)).toBeVisible();
  await pressButton(page, 'Edit draft');
  await expectRestoredEditor(page);
  expect(await readRequests(id)).toEqual([]);
});
