import { DEV_LOGINS } from '@/dev/logins';
import { SAMPLE_MEMBERS, type SampleMemberName } from '@/test/samples/members';
import { createMember, type Member } from '@/test/support/account';

type SeededMembers = Record<SampleMemberName, Member>;

async function seedMembers(): Promise<SeededMembers> {
  const members: Partial<SeededMembers> = {};
  // Sequential, because the emulator starts another process for each concurrent call.
  for (const { name, email, password } of DEV_LOGINS) {
    // The id is fixed, so that an open tab stays signed in across a restart of the stack.
    members[name] = await createMember({ ...SAMPLE_MEMBERS[name], id: `sample-${name}`, email, password });
  }
  return members as SeededMembers;
}

/** Fills the empty emulators through the same commands that the app sends. */
export async function seedSampleData(): Promise<void> {
  await seedMembers();
}
