import { DEV_LOGINS } from '@/dev/logins';
import { mapSequentially } from '@/dev/seed/mapSequentially';
import type { SeedClock } from '@/dev/seed/seedClock';
import { MINUTE_MS } from '@/shared/limits';
import { SAMPLE_MEMBERS, type SampleMemberName } from '@/test/samples/members';
import { createMember } from '@/test/support/account';
import type { CommandClient } from '@/test/support/commandClient';

const COMMAND_INTERVAL_MS = 7 * MINUTE_MS;

export type SeededMembers = Record<SampleMemberName, CommandClient>;

/** Each command of a returned member advances `clock`. A member without a dev login gets a random password. */
export function seedMembers(clock: SeedClock): Promise<SeededMembers> {
  return mapSequentially(SAMPLE_MEMBERS, async (profile, name): Promise<CommandClient> => {
    const login = DEV_LOGINS.find((candidate) => candidate.name === name);
    // The id is fixed, so that an open tab stays signed in across a restart of the stack.
    const member = await createMember({
      ...profile,
      id: `sample-${name}`,
      email: login?.email,
      password: login?.password,
    });
    return {
      id: member.id,
      async runCommand(commandName, input) {
        await clock.advanceTime(COMMAND_INTERVAL_MS);
        return member.runCommand(commandName, input);
      },
    };
  });
}
