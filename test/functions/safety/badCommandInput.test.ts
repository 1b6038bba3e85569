import assert from 'node:assert/strict';

import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { executeCommand } from '@/functions/src/commands/executeCommand';
import { COMMAND_NAMES, type CommandName, COMMANDS } from '@/shared/commands/table';
import { collectValidCalls, type ValidCall } from '@/test/functions/safety/badInput/collectValidCalls';
import {
  listBoundaryInputs,
  listInputsWithIds,
  listInvalidInputs,
  type Mutation,
} from '@/test/functions/safety/badInput/mutations';
import { findChangedPaths, getCollectionName } from '@/test/functions/safety/model/storeView';
import { buildCaller } from '@/test/functions/safety/model/world';
import { getOutcome } from '@/test/functions/safety/outcome';
import { MemoryFirestore } from '@/test/functions/support/memoryFirestore';
import { createTestBackend } from '@/test/functions/support/testBackend';

const COLLECTION_TIMEOUT_MS = 300_000;

/** The commands that act only on the caller's own data or on what is public. Every other must refuse a stranger. */
const COMMANDS_OPEN_TO_STRANGERS: CommandName[] = [
  ...(['saveProfile', 'setVisibility', 'createDataExport', 'checkAccountDeletion', 'deleteAccount'] as const),
  ...(['publishRequest', 'publishOffer', 'publishTrip', 'makeOffer', 'buyItem', 'submitReport'] as const),
  ...(['publishOperatorSettings', 'setPayoutMethod', 'sendTextMessage', 'suggestMembers'] as const),
  ...(['followMember', 'unfollowMember', 'removeFollower', 'blockMember', 'unblockMember'] as const),
];

let validCalls: Map<CommandName, ValidCall>;
let sentInputCount = 0;

beforeAll(async () => {
  validCalls = await collectValidCalls();
}, COLLECTION_TIMEOUT_MS);

afterAll(() => console.log({ commandCount: COMMAND_NAMES.length, sentInputCount }));

/** Returns a valid input of the command, and a function that sends an input to the database in which it is valid. */
async function prepareCommand(name: CommandName) {
  const validCall = validCalls.get(name);
  assert(validCall, `No model episode had ${name} accepted`);
  const memory = new MemoryFirestore();
  memory.restoreDocuments(validCall.documents);
  const server = await createTestBackend({ memory, startTime: validCall.time });
  onTestFinished(() => server.dispose());
  const stranger = await server.createMember();
  const documents = new Map(memory.documents);

  const sendInput = async ({ label, input }: Mutation, actorId = validCall.call.actorId) => {
    sentInputCount += 1;
    const command = executeCommand(server.backend, buildCaller(actorId), {
      name,
      commandId: 'mutated',
      input,
    });
    const outcome = await getOutcome(command).catch((error: unknown) => `internal: ${String(error)}`);
    const changedPaths = findChangedPaths(documents, memory.documents);
    if (changedPaths.length > 0) memory.restoreDocuments(documents);
    const hasChangedData = changedPaths.some((path) => getCollectionName(path) !== 'rateLimitCounters');
    const isCleanRefusal = outcome !== 'accepted' && !outcome.startsWith('internal') && !hasChangedData;
    return { label, outcome, isCleanRefusal };
  };

  /** Returns the inputs that were not refused cleanly: from the catalogue, and without a change. */
  async function findUnrefusedInputs(mutations: Mutation[], actorId?: string) {
    const results = [];
    for (const mutation of mutations) results.push(await sendInput(mutation, actorId));
    return results
      .filter(({ isCleanRefusal }) => !isCleanRefusal)
      .map(({ label, outcome }) => ({ label, outcome }));
  }

  const idsByCollection = new Map(
    documents.keys().map((path) => [getCollectionName(path), path.split('/').at(-1) ?? '']),
  );
  return {
    // Parsing adds the optional fields, so that they are mutated too.
    input: COMMANDS[name].input.parse(validCall.call.input),
    storedIds: [...idsByCollection.values()],
    strangerId: stranger.id,
    findUnrefusedInputs,
  };
}

describe.each(COMMAND_NAMES)('%s', (name) => {
  test('accepts the input that the other tests mutate', async () => {
    const { input, findUnrefusedInputs } = await prepareCommand(name);
    expect(await findUnrefusedInputs([{ label: 'valid', input }])).toMatchObject([{ outcome: 'accepted' }]);
  });

  test('refuses wrong types, oversized values and malformed ids', async () => {
    const { input, findUnrefusedInputs } = await prepareCommand(name);
    expect(await findUnrefusedInputs(listInvalidInputs(input))).toEqual([]);
  });

  test('accepts or refuses boundary values and the ids of other documents', async () => {
    const { input, storedIds, findUnrefusedInputs } = await prepareCommand(name);
    const mutations = [...listBoundaryInputs(input), ...listInputsWithIds(input, storedIds)];
    const results = await findUnrefusedInputs(mutations);
    expect(results.filter(({ outcome }) => outcome !== 'accepted')).toEqual([]);
  });
});

test.for(COMMAND_NAMES.filter((name) => !COMMANDS_OPEN_TO_STRANGERS.includes(name)))(
  '%s refuses a stranger who sends another member’s valid input',
  async (name) => {
    const { input, strangerId, findUnrefusedInputs } = await prepareCommand(name);
    expect(await findUnrefusedInputs([{ label: 'valid', input }], strangerId)).toEqual([]);
  },
);
