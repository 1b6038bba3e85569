import { describe, expect } from 'vitest';

import { markSuspended, test } from '@/test/functions/people/fixtures';
import type { TestMember } from '@/test/functions/support/testMember';
import { publishRequest } from '@/test/scenarios/listings';
import { blockMember, followMember } from '@/test/scenarios/people';
import { LIMA } from '@/test/scenarios/places';
import { publishTrip } from '@/test/scenarios/trips';

async function listSuggestions(member: TestMember) {
  return (await member.runCommand('suggestMembers', {})).suggestions;
}

test('suggests a member who shares an interest, ignoring case and accents', async ({ ana, kenji }) => {
  expect(await listSuggestions(ana)).toEqual([{ memberId: kenji.id, reasons: ['Also likes Café'] }]);
});

test('suggests a member who travels the same route', async ({ server, ana }) => {
  const traveler = await server.createMember();
  await publishTrip(ana);
  await publishTrip(traveler);
  expect(await listSuggestions(ana)).toEqual([
    { memberId: traveler.id, reasons: ['Also flies Tokyo to Lisbon'] },
  ]);
});

test('suggests a traveler who could carry the member’s request', async ({ server, ana }) => {
  const traveler = await server.createMember();
  await publishRequest(ana);
  await publishTrip(traveler);
  expect(await listSuggestions(ana)).toEqual([
    { memberId: traveler.id, reasons: ['Could bring your request from Tokyo'] },
  ]);
});

test('ranks the member with more in common first, and counts a repeated route once', async ({
  server,
  ana,
  kenji,
}) => {
  const commuter = await server.createMember();
  for (const traveler of [ana, kenji, commuter, commuter]) await publishTrip(traveler);
  expect(await listSuggestions(ana)).toEqual([
    { memberId: kenji.id, reasons: ['Also flies Tokyo to Lisbon', 'Also likes Café'] },
    { memberId: commuter.id, reasons: ['Also flies Tokyo to Lisbon'] },
  ]);
});

describe('never suggests a member who', () => {
  test('has nothing in common', async ({ server, ana }) => {
    const member = await server.createMember();
    await publishTrip(member, { to: LIMA });
    await publishTrip(ana);
    expect(await listSuggestions(member)).toEqual([]);
  });

  test('is followers-only, by interest or by route', async ({ ana, kenji }) => {
    await publishTrip(ana);
    await publishTrip(kenji);
    await kenji.runCommand('setVisibility', { visibility: 'followers' });
    expect(await listSuggestions(ana)).toEqual([]);
  });

  test('is suspended', async ({ server, ana, kenji }) => {
    await markSuspended(server, kenji);
    expect(await listSuggestions(ana)).toEqual([]);
  });

  test('is already followed', async ({ ana, kenji }) => {
    await followMember(ana, kenji);
    expect(await listSuggestions(ana)).toEqual([]);
  });

  test('is on either side of a block', async ({ ana, kenji }) => {
    await blockMember(ana, kenji);
    expect(await listSuggestions(ana)).toEqual([]);
    expect(await listSuggestions(kenji)).toEqual([]);
  });
});
