import { executeCommand } from '@/functions/src/commands/executeCommand';
import { COMMAND_NAMES, COMMANDS } from '@/shared/commands/table';
import type { Deal } from '@/shared/deals/documents';
import { LIMITS } from '@/shared/limits';
import { dealGenerators } from '@/test/functions/safety/model/generators/deals';
import type { GeneratorTable } from '@/test/functions/safety/model/generators/generator';
import { listingGenerators } from '@/test/functions/safety/model/generators/listings';
import { memberGenerators } from '@/test/functions/safety/model/generators/members';
import { moderationGenerators } from '@/test/functions/safety/model/generators/moderation';
import { moneyGenerators } from '@/test/functions/safety/model/generators/money';
import type { Step, StepGenerator } from '@/test/functions/safety/model/step';
import { buildCaller, type CommandCall, pickMemberId, type World } from '@/test/functions/safety/model/world';
import { getOutcome } from '@/test/functions/safety/outcome';

const WRONG_ACTOR_PROBABILITY = 0.08;

/** A new command does not compile without a generator. */
const GENERATORS: GeneratorTable<typeof COMMANDS> = {
  ...listingGenerators,
  ...dealGenerators,
  ...moneyGenerators,
  ...moderationGenerators,
  ...memberGenerators,
};

async function sendCall(world: World, call: CommandCall) {
  const { server, sentCalls, issuedCodes } = world;
  sentCalls.push(call);
  const result = await executeCommand(server.backend, buildCaller(call.actorId), call);
  COMMANDS[call.name].result.parse(result);
  if (call.name !== 'issueHandoverCode') return;
  const secrets = COMMANDS.issueHandoverCode.result.parse(result);
  issuedCodes.push({ ...secrets, dealId: call.input.dealId, issuedAt: server.getTime() });
}

function createCallStep(world: World, call: CommandCall): Step {
  return { call, run: () => sendCall(world, call) };
}

/** The traveler guesses codes while the buyer keeps refreshing, until the deal accepts only the QR. */
async function guessCodes(world: World, { id: dealId, buyerId, travelerId }: Deal) {
  const send = (call: Omit<CommandCall, 'commandId'>) =>
    getOutcome(sendCall(world, { ...call, commandId: world.random.createHex() }));
  for (let attempt = 0; attempt < LIMITS.wrongAttemptsPerDeal; attempt += 1) {
    if (attempt % LIMITS.wrongAttemptsPerCode === 0)
      await send({ actorId: buyerId, name: 'issueHandoverCode', input: { dealId } });
    const code = world.issuedCodes.some((issued) => issued.code === '000000') ? '000001' : '000000';
    await send({ actorId: travelerId, name: 'confirmHandoverByCode', input: { dealId, code } });
  }
}

export const commandSteps: StepGenerator[] = [
  ...COMMAND_NAMES.map((name) => ({
    name,
    weight: GENERATORS[name].weight,
    generateStep(world: World) {
      const generatedCall = GENERATORS[name].generateCall(world);
      if (!generatedCall) return undefined;
      const [entitledActorId, input] = generatedCall;
      const actorId = world.random.pickBoolean(WRONG_ACTOR_PROBABILITY)
        ? pickMemberId(world)
        : entitledActorId;
      return createCallStep(world, { actorId, name, input, commandId: world.random.createHex() });
    },
  })),
  {
    name: 'repeatCommandId',
    weight: 8,
    generateStep(world) {
      const { random, sentCalls } = world;
      const call = random.pickItem(random.pickBoolean() ? sentCalls.slice(-3) : sentCalls);
      return call && createCallStep(world, call);
    },
  },
  {
    name: 'repeatInput',
    weight: 5,
    generateStep(world) {
      const call = world.random.pickItem(world.sentCalls.slice(-10));
      return call && createCallStep(world, { ...call, commandId: world.random.createHex() });
    },
  },
  {
    name: 'guessCodes',
    weight: 5,
    generateStep(world) {
      const deal = world.random.pickItem(
        world.store.list('deals').filter(({ state }) => state === 'in_transit'),
      );
      return deal && { run: () => guessCodes(world, deal) };
    },
  },
];
