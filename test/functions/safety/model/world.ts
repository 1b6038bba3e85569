import type { SignedWebhook } from '@/dev/standIns/paypal/webhooks';
import type { Caller } from '@/functions/src/commands/access';
import { addDays, getUtcDay } from '@/shared/calendar/day';
import type { CommandName, CommandResult } from '@/shared/commands/table';
import { createRandom, type Random } from '@/test/functions/safety/model/random';
import { StoreView } from '@/test/functions/safety/model/storeView';
import type { TestBackend } from '@/test/functions/support/testBackend';
import { createJpeg } from '@/test/scenarios/photos';

export const DISPLAY_NAME = 'Ana Albuquerque';
/** Moderators trade too, so that conflicts of interest occur. */
export const MODERATOR_IDS = ['moderator1', 'moderator2'] as const;
const MEMBER_IDS = ['member1', 'member2', 'member3', 'member4', 'member5'];

export interface CommandCall {
  actorId: string;
  name: CommandName;
  commandId: string;
  input: Record<string, unknown>;
}

/** The state of one episode: the server, and what its clients and PayPal remember. */
export interface World {
  server: TestBackend;
  random: Random;
  /** The database as it was before the current step. */
  store: StoreView;
  /** True during a step that picks its target without regard to the target's state. */
  ignoresPreconditions: boolean;
  sentCalls: CommandCall[];
  /** Every token and code that a buyer has received, oldest first. */
  issuedCodes: (CommandResult<'issueHandoverCode'> & { dealId: unknown; issuedAt: number })[];
  undeliveredWebhooks: SignedWebhook[];
  deliveredWebhooks: SignedWebhook[];
  photoBase64: string;
}

export function buildCaller(memberId: string): Caller {
  return { memberId, hasModeratorClaim: MODERATOR_IDS.some((id) => id === memberId), signInAge: 0 };
}

export async function addMember(server: TestBackend, id: string) {
  await server.createMember({
    id,
    displayName: DISPLAY_NAME,
    isModerator: buildCaller(id).hasModeratorClaim,
  });
}

export async function createWorld(server: TestBackend, seed: number): Promise<World> {
  for (const id of [...MEMBER_IDS, ...MODERATOR_IDS]) await addMember(server, id);
  return {
    server,
    random: createRandom(seed),
    store: (await new StoreView().readChanges(server)).store,
    ignoresPreconditions: false,
    sentCalls: [],
    issuedCodes: [],
    undeliveredWebhooks: [],
    deliveredWebhooks: [],
    photoBase64: (await createJpeg(8, 8)).toString('base64'),
  };
}

export function pickMemberId({ random, store }: World) {
  return random.pickItem(store.list('users'))?.id ?? 'nobody';
}

export function pickFutureDay({ random, server }: World, maxDayCount: number) {
  return addDays(getUtcDay(server.getTime()), random.pickInteger(1, maxDayCount));
}
