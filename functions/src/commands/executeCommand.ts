import * as z from 'zod';

import type { Backend } from '@/functions/src/backend';
import { assertAccess, type Caller } from '@/functions/src/commands/access';
import type { CommandHandler } from '@/functions/src/commands/handler';
import { HANDLERS } from '@/functions/src/commands/handlerTable';
import { parseInput } from '@/functions/src/commands/parseInput';
import { preloadDocuments } from '@/functions/src/commands/preloadDocuments';
import { consumeRateLimit, getRateLimitCounterId } from '@/functions/src/commands/rateLimit';
import { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { CommandDefinition } from '@/shared/commands/definition';
import { COMMAND_NAMES, type CommandName, COMMANDS } from '@/shared/commands/table';
import { DURATIONS } from '@/shared/limits';
import { throwRefusal } from '@/shared/refusals';
import { idSchema } from '@/shared/store/id';

const envelopeSchema = z.object({ name: z.enum(COMMAND_NAMES), commandId: idSchema, input: z.unknown() });

interface Envelope<Name extends CommandName> {
  name: Name;
  commandId: string;
  input: unknown;
}

async function dispatchCommand<Name extends CommandName>(
  backend: Backend,
  caller: Caller,
  envelope: Envelope<Name>,
): Promise<object> {
  const commitDeadline = Date.now() + DURATIONS.serverCommandTimeout;
  const definition: CommandDefinition = COMMANDS[envelope.name];
  const handler: CommandHandler<Name> = HANDLERS[envelope.name];
  const record = typeof handler === 'function' ? handler : handler.record;
  const input = parseInput(envelope.name, envelope.input);
  const { memberId } = caller;
  const receiptId = `${memberId}_${envelope.name}_${envelope.commandId}`;
  const now = await backend.getTime();

  const recordedResult = await UnitOfWork.run(backend, now, async (unit): Promise<object> => {
    // The counter and the input's documents are only preloaded here, so that all reads share a round trip.
    const [user, receipt] = await Promise.all([
      unit.get('users', memberId),
      definition.skipsReceipt ? null : unit.get('commandReceipts', receiptId),
      definition.rateLimit &&
        unit.get('rateLimitCounters', getRateLimitCounterId(memberId, definition.rateLimit)),
      preloadDocuments(unit, envelope.name, input),
    ]);
    if (receipt) return receipt.result;

    if (!user && (await unit.get('accountDeletions', memberId))) throwRefusal('accountDeleted');
    assertAccess(definition, caller, user);
    if (definition.rateLimit) await consumeRateLimit(unit, memberId, definition.rateLimit);
    const result = await record(unit, memberId, input);
    if (!definition.skipsReceipt) {
      const deleteAt = now + DURATIONS.commandReceipt;
      unit.set('commandReceipts', { id: receiptId, ownerId: memberId, result, deleteAt });
    }
    if (Date.now() > commitDeadline) throwRefusal('serverBusy');
    return result;
  });

  if (typeof handler === 'function') return recordedResult;
  return handler.complete({ backend, now, memberId, input }, recordedResult);
}

/** Validates and runs one command from an untrusted client. Throws `RefusalError` when it is refused. */
export async function executeCommand(
  backend: Backend,
  caller: Caller | null,
  data: unknown,
): Promise<object> {
  if (!caller) throwRefusal('signInRequired');
  const envelope = envelopeSchema.safeParse(data).data ?? throwRefusal('unknownCommand');
  return dispatchCommand(backend, caller, envelope);
}
