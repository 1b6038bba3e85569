import { expect } from 'vitest';

import { attachPhotos, detachPhotos } from '@/functions/src/services/photos/attachments';
import { readPhoto } from '@/functions/src/services/photos/readPhoto';
import { DURATIONS } from '@/shared/limits';
import type { PhotoAudience } from '@/shared/photos/documents';
import { expectRefusal, test } from '@/test/functions/support/fixtures';
import type { TestBackend } from '@/test/functions/support/testBackend';
import { createJpeg, uploadPhoto } from '@/test/scenarios/photos';

async function setUpPhoto(server: TestBackend) {
  const owner = await server.createMember();
  const photoId = await uploadPhoto(owner);
  return {
    owner,
    photoId,
    attachTo: (documentPath: string, audience: PhotoAudience = 'public', ownerId = owner.id) =>
      server.runUnit((unit) => attachPhotos(unit, [photoId], { ownerId, documentPath, audience })),
    detachFrom: (documentPath: string) =>
      server.runUnit((unit) => detachPhotos(unit, [photoId], documentPath)),
    readSignedOut: () => readPhoto(server.backend, photoId, 'full', null),
  };
}

async function readExpiryTimes(server: TestBackend) {
  const documents = [
    ...(await server.readCollection('photos')),
    ...(await server.readCollection('photoFiles')),
  ];
  return documents.map((document) => document.deleteAt);
}

test('a photo that is never attached expires with both of its files', async ({ server }) => {
  await setUpPhoto(server);
  expect(await readExpiryTimes(server)).toEqual(Array(3).fill(server.getTime() + DURATIONS.unattachedPhoto));
});

test('an attached photo does not expire', async ({ server }) => {
  const { attachTo } = await setUpPhoto(server);
  await attachTo('requests/first');
  expect(await readExpiryTimes(server)).toEqual([null, null, null]);
});

test('a photo is public only while a document shows it', async ({ server }) => {
  const { attachTo, detachFrom, readSignedOut } = await setUpPhoto(server);
  expect(await readSignedOut()).toBeNull();

  await attachTo('requests/first');
  await attachTo('deals/first');
  await detachFrom('requests/first');
  expect(await readSignedOut()).toMatchObject({ isPublic: true });

  await detachFrom('deals/first');
  expect(await readSignedOut()).toBeNull();
});

test('another member’s photo cannot be attached', async ({ server }) => {
  const { attachTo } = await setUpPhoto(server);
  await expectRefusal(attachTo('requests/first', 'public', 'stranger'), 'photoUnavailable');
});

test('a private photo cannot be attached again with another audience', async ({ server }) => {
  const { attachTo, owner } = await setUpPhoto(server);
  await attachTo('deals/first', { memberIds: [owner.id], includesModerators: true });
  await expectRefusal(attachTo('requests/first'), 'photoUnavailable');
});

test('an id under another member’s prefix cannot be uploaded to', async ({ server }) => {
  const { photoId } = await setUpPhoto(server);
  const stranger = await server.createMember();
  const base64 = (await createJpeg()).toString('base64');
  await expectRefusal(stranger.runCommand('uploadPhoto', { photoId, base64 }), 'photoUnavailable');
});

test('the bytes of an attached photo cannot be replaced', async ({ server }) => {
  const { attachTo, owner, photoId, readSignedOut } = await setUpPhoto(server);
  await attachTo('deals/first');
  const expected = await readSignedOut();

  await owner.runCommand('uploadPhoto', { photoId, base64: (await createJpeg(10, 10)).toString('base64') });

  expect(await readSignedOut()).toEqual(expected);
});
