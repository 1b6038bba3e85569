import { expect, test } from 'vitest';
import * as z from 'zod';

import { COVERAGE_GOALS } from '@/test/functions/safety/model/coverage';
import { EPISODE_STEP_COUNT, playEpisode } from '@/test/functions/safety/model/playEpisode';
import type { Transition } from '@/test/functions/safety/model/step';
import { MemoryFirestore } from '@/test/functions/support/memoryFirestore';

const DEFAULT_STEP_COUNT = 4000;
/** Any change to the server changes what a seed plays, so a run continues until it has reached every goal. */
const MAX_EXTRA_STEP_COUNT = 30_000;
const TIMEOUT_PER_STEP_MS = 1000;

const { MODEL_SEED, MODEL_STEPS, MODEL_EMULATOR_STEPS } = z
  .object({
    /** The seed of the first episode. Each further episode uses the next integer. */
    MODEL_SEED: z.coerce.number().int().default(1),
    MODEL_STEPS: z.coerce.number().int().positive().default(DEFAULT_STEP_COUNT),
    MODEL_EMULATOR_STEPS: z.coerce.number().int().positive().default(150),
  })
  .parse(process.env);

function splitIntoEpisodes(totalStepCount: number) {
  return Array.from({ length: Math.ceil(totalStepCount / EPISODE_STEP_COUNT) }, (_, index) => ({
    seed: MODEL_SEED + index,
    stepCount: Math.min(EPISODE_STEP_COUNT, totalStepCount - index * EPISODE_STEP_COUNT),
  }));
}

async function traceEpisode(episode: { seed: number; stepCount: number }, memory?: MemoryFirestore) {
  const steps: string[] = [];
  const store = await playEpisode({
    ...episode,
    memory,
    onTransition: ({ name, outcome, after }) =>
      steps.push(`${name}: ${outcome}, ${after.versions.size} documents`),
  });
  return { steps, dealStates: store.list('deals').map(({ state }) => state), wallets: store.list('wallets') };
}

test(
  `the invariants hold through ${MODEL_STEPS} or more random steps that reach every coverage goal`,
  { timeout: (MODEL_STEPS + MAX_EXTRA_STEP_COUNT) * TIMEOUT_PER_STEP_MS },
  async () => {
    let unreachedGoals = COVERAGE_GOALS;
    const counts = { steps: 0, accepted: 0, refused: 0, interrupted: 0, deals: 0, ledgerEntries: 0 };
    function recordTransition(transition: Transition) {
      const { outcome } = transition;
      counts[outcome === 'accepted' || outcome === 'interrupted' ? outcome : 'refused'] += 1;
      unreachedGoals = unreachedGoals.filter(({ isReached }) => !isReached(transition));
    }

    for (const episode of splitIntoEpisodes(MODEL_STEPS + MAX_EXTRA_STEP_COUNT)) {
      if (counts.steps >= MODEL_STEPS && unreachedGoals.length === 0) break;
      const store = await playEpisode({
        ...episode,
        memory: new MemoryFirestore(),
        onTransition: recordTransition,
      });
      counts.steps += episode.stepCount;
      counts.deals += store.list('deals').length;
      counts.ledgerEntries += store.list('ledgerEntries').length;
    }

    console.log(counts);
    expect(unreachedGoals.map(({ label }) => label)).toEqual([]);
  },
);

test(
  `${MODEL_EMULATOR_STEPS} random steps have the same outcomes on the emulator and in memory`,
  { timeout: MODEL_EMULATOR_STEPS * TIMEOUT_PER_STEP_MS },
  async () => {
    for (const episode of splitIntoEpisodes(MODEL_EMULATOR_STEPS))
      expect(await traceEpisode(episode)).toEqual(await traceEpisode(episode, new MemoryFirestore()));
  },
);
