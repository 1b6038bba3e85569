import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { readExportedPhoto } from '@/functions/src/services/account/dataExport';
import { DURATIONS, LIMITS } from '@/shared/limits';
import { findExportGrant, readDataExport } from '@/test/functions/account/readers';
import { seedMessages } from '@/test/functions/account/seedMessages';
import { test } from '@/test/functions/support/fixtures';
import { suspendMember } from '@/test/scenarios/moderation';
import { uploadPhoto } from '@/test/scenarios/photos';

test('the export holds each document of a collection that spans several pages once', async ({ server }) => {
  const member = await server.createMember();
  const messageCount = 2 * LIMITS.queryLimit + 1;
  await seedMessages(server, member.id, messageCount);

  const { messages } = await readDataExport(server, member);

  expect(messages).toHaveLength(messageCount);
  expect(new Set(messages.map(({ path }: { path: string }) => path)).size).toBe(messageCount);
});

test('the export holds the e-mail but not the password hash', async ({ server }) => {
  const member = await server.createMember();
  await server.backend.auth.createUser({ uid: member.id, email: 'ana@example.com', password: randomUUID() });

  const { signIn } = await readDataExport(server, member);

  expect(signIn.email).toBe('ana@example.com');
  expect(JSON.stringify(signIn)).not.toMatch(/hash|salt/i);
});

test('a suspended member’s export names neither the reporter nor the moderator', async ({ server }) => {
  const [member, reporter] = [await server.createMember(), await server.createMember()];
  const moderator = await server.createMember({ isModerator: true });
  await suspendMember(moderator, reporter, member.id);

  const exportedData = await readDataExport(server, member);

  expect(exportedData.suspensions).toHaveLength(1);
  expect(JSON.stringify(exportedData)).not.toMatch(new RegExp(`${reporter.id}|${moderator.id}`));
});

test('the link expires', async ({ server }) => {
  const member = await server.createMember();
  const { url } = await member.runCommand('createDataExport', {});

  server.advanceTime(DURATIONS.downloadLink - 1);
  expect(await findExportGrant(server, url)).toMatchObject({ ownerId: member.id });
  server.advanceTime(1);
  expect(await findExportGrant(server, url)).toBeNull();
});

test('the link serves a photo only to the member who uploaded it', async ({ server }) => {
  const [owner, stranger] = [await server.createMember(), await server.createMember()];
  const photoId = await uploadPhoto(owner);

  expect(await readExportedPhoto(server.backend, owner.id, photoId)).not.toBeNull();
  expect(await readExportedPhoto(server.backend, stranger.id, photoId)).toBeNull();
});
