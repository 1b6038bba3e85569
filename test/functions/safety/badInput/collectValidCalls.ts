import { COMMAND_NAMES, type CommandName } from '@/shared/commands/table';
import { playEpisode } from '@/test/functions/safety/model/playEpisode';
import type { CommandCall } from '@/test/functions/safety/model/world';
import { MemoryFirestore } from '@/test/functions/support/memoryFirestore';
import type { DocumentMap } from '@/test/functions/support/memoryQuery';

const MAX_EPISODE_COUNT = 40;

/** A command, with the database and the time at which it is accepted. */
export interface ValidCall {
  call: CommandCall;
  documents: DocumentMap;
  time: number;
}

/** Plays model episodes until every command has been accepted once. */
export async function collectValidCalls() {
  const validCalls = new Map<CommandName, ValidCall>();
  for (let seed = 1; seed <= MAX_EPISODE_COUNT && validCalls.size < COMMAND_NAMES.length; seed += 1) {
    await playEpisode({
      seed,
      memory: new MemoryFirestore(),
      onTransition({ call, outcome, before }, { server }) {
        if (!call || outcome !== 'accepted' || validCalls.has(call.name)) return;
        // In memory, a document is its own version.
        validCalls.set(call.name, {
          call,
          documents: before.versions as DocumentMap,
          time: server.getTime(),
        });
      },
    });
  }
  return validCalls;
}
