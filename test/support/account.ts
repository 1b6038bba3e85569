import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, signInWithEmailAndPassword, type User } from 'firebase/auth';
import { getFunctions, httpsCallableFromURL } from 'firebase/functions';

import { firebaseOptions, functionsUrl, origins } from '@/dev/stack/addresses';
import {
  type CommandName,
  type CommandPayload,
  type CommandResult,
  getCallableName,
} from '@/shared/commands/table';
import { type Refusal, RefusalError } from '@/shared/refusals';
import { adminAuth, adminFirestore } from '@/test/support/admin';
import type { CommandClient } from '@/test/support/commandClient';

/** A signed-in account on the running stack. Its commands go through the real callables. */
export interface Account extends CommandClient {
  email: string;
  password: string;
  authUser: User;
}

export interface Member extends Account {
  displayName: string;
}

type AccountOptions = Partial<Pick<Account, 'id' | 'email' | 'password'>> & { isModerator?: boolean };
export type MemberOptions = AccountOptions & Partial<CommandPayload<'saveProfile'>>;

/** Creates an account that has no profile yet. */
export async function createAccount({
  id = randomUUID(),
  email = `${id}@example.com`,
  password = randomUUID(),
  isModerator = false,
}: AccountOptions = {}): Promise<Account> {
  await adminAuth.createUser({ uid: id, email, password });
  if (isModerator) await adminAuth.setCustomUserClaims(id, { moderator: true });

  const app = initializeApp(firebaseOptions, id);
  const auth = initializeAuth(app);
  connectAuthEmulator(auth, origins.auth, { disableWarnings: true });
  const { user: authUser } = await signInWithEmailAndPassword(auth, email, password);

  async function runCommand<Name extends CommandName>(
    name: Name,
    input: CommandPayload<Name>,
    commandId: string = randomUUID(),
  ): Promise<CommandResult<Name>> {
    const url = `${functionsUrl}/${getCallableName(name)}`;
    const callable = httpsCallableFromURL<object, CommandResult<Name>>(getFunctions(app), url);
    try {
      return (await callable({ name, commandId, input })).data;
    } catch (error) {
      const { details } = error as { details?: Refusal };
      throw details ? new RefusalError(details) : new Error(`Command ${name} failed`, { cause: error });
    }
  }

  return { id, email, password, authUser, runCommand };
}

/** Creates an account and saves its profile. */
export async function createMember(options: MemberOptions = {}): Promise<Member> {
  const {
    id,
    email,
    password,
    isModerator,
    displayName = 'Test Member',
    country = 'DE',
    ...profile
  } = options;
  const account = await createAccount({ id, email, password, isModerator });
  await account.runCommand('saveProfile', { ...profile, displayName, country });
  if (isModerator) await adminFirestore.doc(`users/${account.id}`).update({ role: 'moderator' });
  return { ...account, displayName };
}
