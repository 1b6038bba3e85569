import { afterEach, describe, expect, vi } from 'vitest';

import { executeCommand } from '@/functions/src/commands/executeCommand';
import { consumeRateLimit } from '@/functions/src/commands/rateLimit';
import { DURATIONS, RATE_LIMITS, type RateLimitName } from '@/shared/limits';
import { expectRefusal, test } from '@/test/functions/support/fixtures';
import type { TestBackend } from '@/test/functions/support/testBackend';

const PROFILE = { displayName: 'Ana', country: 'BR' };

afterEach(() => vi.useRealTimers());

test('a signed-out caller is refused', async ({ server }) => {
  const command = { name: 'saveProfile', commandId: 'first', input: PROFILE };
  await expectRefusal(executeCommand(server.backend, null, command), 'signInRequired');
});

test('a name that is not in the command table is refused', async ({ server }) => {
  const { caller } = await server.createMember();
  const command = { name: 'constructor', commandId: 'first', input: {} };
  await expectRefusal(executeCommand(server.backend, caller, command), 'unknownCommand');
});

test('invalid input is refused with its field and the message of the schema', async ({ server }) => {
  const member = await server.createMember();
  await expect(
    member.runCommand('saveProfile', { ...PROFILE, displayName: ' \u200b ' }),
  ).rejects.toMatchObject({
    refusal: { code: 'invalidInput', field: 'displayName', message: 'Name is required' },
  });
});

test('a repeated command id does not run the command again', async ({ server }) => {
  const member = await server.createMember();
  await member.runCommand('saveProfile', PROFILE, 'first');
  await member.runCommand('saveProfile', { ...PROFILE, displayName: 'Bea' }, 'second');

  await member.runCommand('saveProfile', PROFILE, 'first');

  expect(await server.readDocument('users', member.id)).toMatchObject({ displayName: 'Bea' });
});

test('two members may use the same command id', async ({ server }) => {
  const [firstMember, secondMember] = await Promise.all([server.createMember(), server.createMember()]);
  await firstMember.runCommand('saveProfile', PROFILE, 'shared');

  await secondMember.runCommand('saveProfile', PROFILE, 'shared');

  expect(await server.readDocument('users', secondMember.id)).toMatchObject(PROFILE);
});

test('a command that passes the server timeout changes nothing', async ({ server }) => {
  const member = await server.createMember({ displayName: 'Before' });
  vi.spyOn(server.backend, 'getTime').mockImplementation(async () => {
    vi.setSystemTime(Date.now() + DURATIONS.serverCommandTimeout + 1);
    return server.getTime();
  });

  await expectRefusal(member.runCommand('saveProfile', PROFILE), 'serverBusy');

  expect(await server.readDocument('users', member.id)).toMatchObject({ displayName: 'Before' });
});

describe.each<[RateLimitName, number]>([
  ['listings', 60],
  ['photos', 300],
  ['conversations', 60],
  ['reports', 30],
])('the %s rate limit', (name, maxCount) => {
  function consumeActions(server: TestBackend, actionCount: number) {
    return server.runUnit(async (unit) => {
      for (let index = 0; index < actionCount; index += 1) await consumeRateLimit(unit, 'member', name);
    });
  }

  test(`refuses action ${maxCount + 1} in an hour, naming the limit`, async ({ server }) => {
    await consumeActions(server, maxCount);
    await expect(consumeActions(server, 1)).rejects.toThrow(`${maxCount} ${RATE_LIMITS[name].label} an hour`);
  });

  test('starts again after an hour', async ({ server }) => {
    await consumeActions(server, maxCount);
    server.advanceTime(DURATIONS.rateLimitWindow);
    await expect(consumeActions(server, maxCount)).resolves.toBeUndefined();
  });
});
