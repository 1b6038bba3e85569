import sharp from 'sharp';

import { readDocument, readFirstPage } from '@/functions/src/store/read';
import { buildRequestsByOwnerQuery } from '@/shared/listings/queries';
import {
  completeItemStep,
  completeRequestDeliveryStep,
  continueEditor,
  fillPrices,
} from '@/test/browser/listings/editorSteps';
import { expect, test } from '@/test/browser/support/fixtures';
import { choosePhoto } from '@/test/browser/support/photos';
import { createJpeg } from '@/test/scenarios/photos';
import { adminFirestore } from '@/test/support/admin';

const EXIF_ROTATE_90 = 6;

function readRequests(memberId: string) {
  return readFirstPage(adminFirestore, buildRequestsByOwnerQuery(memberId));
}

async function inspectPhoto(photoId: string) {
  const file = await readDocument(adminFirestore, 'photoFiles', `${photoId}_full`);
  const { data, info } = await sharp(file?.bytes).raw().toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, firstPixel: [...data.subarray(0, 3)] };
}

test('Acceptance check 2: a reward of 0 shows its error and publishes nothing', async ({ openMember }) => {
  const { page, id } = await openMember({ route: '/requests/new' });
  await completeItemStep(page, 'Yuzu marmalade');
  await completeRequestDeliveryStep(page);
  await fillPrices(page, '12', '0');
  await continueEditor(page);

  await expect(page.getByText('Reward must be greater than 0')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Publish' })).toBeHidden();
  expect(await readRequests(id)).toEqual([]);
});

test('publishes a request with edge-case photos and decimal commas, once on a double tap', async ({
  openMember,
}) => {
  const { page, id } = await openMember({ route: '/requests/new' });
  const photosButton = page.getByRole('button', { name: 'Choose photos' });
  const sidewaysJpeg = sharp(await createJpeg(400, 200)).withMetadata({
    orientation: EXIF_ROTATE_90,
  });
  const transparentPng = sharp({
    create: { width: 100, height: 100, channels: 4, background: 'transparent' },
  }).png();

  await choosePhoto(photosButton, await sidewaysJpeg.toBuffer());
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  await choosePhoto(photosButton, await transparentPng.toBuffer());
  await expect(page.getByRole('button', { name: 'Remove photo 2' })).toBeVisible();
  await choosePhoto(photosButton, Buffer.from('This is text.'));
  await expect(page.getByText('This file is not a JPEG or PNG photo.')).toBeVisible();

  await completeItemStep(page, 'Hand-forged tea kettle');
  await completeRequestDeliveryStep(page);
  await fillPrices(page, '1.199,00', '12,50');
  await continueEditor(page);
  await page.getByRole('button', { name: 'Publish' }).dblclick();

  await expect(page.getByRole('heading', { name: 'Your request' })).toBeVisible();
  const requests = await readRequests(id);
  expect(requests).toMatchObject([{ state: 'open', itemPrice: 119_900, reward: 1250 }]);
  expect(await Promise.all(requests.flatMap(({ photos }) => photos).map(inspectPhoto))).toMatchObject([
    { width: 200, height: 400 },
    { firstPixel: [255, 255, 255] },
  ]);
});
