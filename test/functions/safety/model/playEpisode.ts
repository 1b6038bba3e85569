import { logger } from 'firebase-functions/logger';
import { vi } from 'vitest';

import { PayPalUnavailableError } from '@/functions/src/services/paypal/errors';
import { UnitOfWork } from '@/functions/src/store/unitOfWork';
import { commandSteps } from '@/test/functions/safety/model/commandSteps';
import { environmentSteps } from '@/test/functions/safety/model/environmentSteps';
import { assertInvariants } from '@/test/functions/safety/model/invariants';
import { assertDocumentsArePrivate, assertLogIsPrivate } from '@/test/functions/safety/model/privacy';
import { settleWorld } from '@/test/functions/safety/model/settleWorld';
import type { Step, Transition } from '@/test/functions/safety/model/step';
import { createWorld, type World } from '@/test/functions/safety/model/world';
import { getOutcome } from '@/test/functions/safety/outcome';
import type { MemoryFirestore } from '@/test/functions/support/memoryFirestore';
import { createTestBackend } from '@/test/functions/support/testBackend';

export const EPISODE_STEP_COUNT = 500;
const START_TIME = Date.UTC(2030, 0, 1);
const IGNORED_PRECONDITION_PROBABILITY = 0.12;
const CRASH_PROBABILITY = 0.15;

/** Each generator appears `weight` times. */
const WEIGHTED_GENERATORS = [...commandSteps, ...environmentSteps].flatMap((generator) =>
  Array.from({ length: generator.weight }, () => generator),
);

class InjectedCrashError extends Error {}

interface EpisodeOptions {
  seed: number;
  stepCount?: number;
  /** Omit it to play on the emulator. */
  memory?: MemoryFirestore;
  onTransition: (transition: Transition, world: World) => void;
}

function isInjectedError(error: unknown) {
  return error instanceof InjectedCrashError || error instanceof PayPalUnavailableError;
}

function generateStep(world: World) {
  world.ignoresPreconditions = world.random.pickBoolean(IGNORED_PRECONDITION_PROBABILITY);
  while (true) {
    const generator = world.random.pickItem(WEIGHTED_GENERATORS);
    const step = generator?.generateStep(world);
    if (generator && step) return { ...step, name: generator.name };
  }
}

/** Simulates a process that dies after `transactionLimit` transactions, by failing every later one. */
function limitTransactions(transactionLimit: number) {
  const runUnit = UnitOfWork.run.bind(UnitOfWork);
  let transactionCount = 0;
  return vi.spyOn(UnitOfWork, 'run').mockImplementation((...args) => {
    transactionCount += 1;
    return transactionCount > transactionLimit ? Promise.reject(new InjectedCrashError()) : runUnit(...args);
  });
}

/** The sweep and the after-commit effects log their errors instead of throwing, so the log is checked too. */
async function runStep(world: World, step: Step): Promise<Transition['outcome']> {
  const { random } = world;
  using spies = new DisposableStack();
  if (random.pickBoolean(CRASH_PROBABILITY)) spies.use(limitTransactions(random.pickInteger(1, 2)));
  const outcome = await getOutcome(Promise.resolve().then(step.run)).catch((error: unknown) => {
    if (!isInjectedError(error)) throw error;
    return 'interrupted' as const;
  });
  for (const writeLog of [vi.mocked(logger.error), vi.mocked(logger.warn)]) {
    for (const logArguments of writeLog.mock.calls.splice(0)) {
      assertLogIsPrivate(world, logArguments);
      const error: unknown = logArguments[1];
      if (error instanceof Error && !isInjectedError(error)) throw error;
    }
  }
  return outcome;
}

async function playStep(world: World, step: Step & { name: string }): Promise<Transition> {
  const before = world.store;
  const outcome = await runStep(world, step);
  const { store: after, changedPaths } = await before.readChanges(world.server);
  const transition = { name: step.name, call: step.call, outcome, before, after, changedPaths };
  await assertInvariants(world, transition);
  assertDocumentsArePrivate(world, transition);
  world.store = after;
  return transition;
}

/** Plays random steps on a new backend, then settles it. Resolves to the final database. */
export async function playEpisode({
  seed,
  stepCount = EPISODE_STEP_COUNT,
  memory,
  onTransition,
}: EpisodeOptions) {
  using spies = new DisposableStack();
  // Ids order the results of queries, so they are sequential to make an episode reproducible.
  let nextId = 1_000_000;
  spies.use(vi.spyOn(UnitOfWork.prototype, 'createId').mockImplementation(() => `id${nextId++}`));
  spies.use(vi.spyOn(logger, 'error').mockReturnValue());
  spies.use(vi.spyOn(logger, 'warn').mockReturnValue());
  const server = await createTestBackend({ memory, startTime: START_TIME });
  let position = 'setup';
  try {
    const world = await createWorld(server, seed);
    for (let stepNumber = 1; stepNumber <= stepCount; stepNumber += 1) {
      const step = generateStep(world);
      position = `step ${stepNumber}, ${step.name} ${JSON.stringify(step.call ?? {})}`;
      onTransition(await playStep(world, step), world);
    }
    position = 'the final settlement';
    await settleWorld(world);
    return world.store;
  } catch (cause) {
    throw new Error(`MODEL_SEED=${seed} failed at ${position}: ${String(cause)}`, { cause });
  } finally {
    await server.dispose();
  }
}
