import { expect } from 'vitest';

import { LIMITS } from '@/shared/limits';
import { expectRefusal, test } from '@/test/functions/support/fixtures';
import { uploadPhoto } from '@/test/scenarios/photos';

const PROFILE = { displayName: 'Ana', country: 'PT' };

test('a name is stored as typed', async ({ server }) => {
  const member = await server.createMember({ displayName: ' =SUM(A1) <b> ' });
  expect(await server.readDocument('users', member.id)).toMatchObject({ displayName: '=SUM(A1) <b>' });
});

test('interests that differ only in case or accents are stored once', async ({ server }) => {
  const member = await server.createMember({ interests: ['CAFE', 'Café', 'Vinyl'] });
  expect(await server.readDocument('profiles', member.id)).toMatchObject({
    interests: ['Café', 'Vinyl'],
    interestKeys: ['cafe', 'vinyl'],
  });
});

test.for([
  { field: 'displayName', value: ' \u200b ' },
  { field: 'displayName', value: 'a'.repeat(LIMITS.displayNameLength + 1) },
  { field: 'country', value: 'ZZ' },
  {
    field: 'interests',
    value: Array.from({ length: LIMITS.interestCount + 1 }, (_, index) => `Tag ${index}`),
  },
])('an invalid $field is refused beside that field', async ({ field, value }, { server }) => {
  await expect(server.createMember({ [field]: value })).rejects.toMatchObject({
    refusal: { code: 'invalidInput', field },
  });
});

test('saving a profile cannot change the fields that the server owns', async ({ server }) => {
  const member = await server.createMember();
  const input = { ...PROFILE, role: 'moderator', ratingAvg: 5 };

  await member.runCommand('saveProfile', input);

  expect(await server.readDocument('users', member.id)).toMatchObject({ role: 'member', ratingAvg: 0 });
});

test('the visibility stays on the card and the profile after an edit', async ({ server }) => {
  const member = await server.createMember();
  await member.runCommand('setVisibility', { visibility: 'followers' });

  await member.runCommand('saveProfile', PROFILE);

  expect(await server.readDocument('users', member.id)).toMatchObject({ visibility: 'followers' });
  expect(await server.readDocument('profiles', member.id)).toMatchObject({ visibility: 'followers' });
});

test('a removed avatar is no longer public, and expires', async ({ server }) => {
  const member = await server.createMember();
  const avatarUrl = await uploadPhoto(member);
  await member.runCommand('saveProfile', { ...PROFILE, avatarUrl });

  await member.runCommand('saveProfile', { ...PROFILE, avatarUrl: null });

  expect(await server.readDocument('photos', avatarUrl)).toMatchObject({
    audience: { memberIds: [member.id] },
    deleteAt: expect.any(Number),
  });
});

test('another member’s photo cannot be an avatar', async ({ server }) => {
  const avatarUrl = await uploadPhoto(await server.createMember());
  await expectRefusal(server.createMember({ avatarUrl }), 'photoUnavailable');
});
