import { getOutcome, type Outcome } from '@/test/functions/safety/outcome';

export const MAX_CONCURRENCY = 20;
const MAX_RETRY_COUNT = 5;

type Attempt = () => Promise<unknown>;

/** `serverBusy` decides nothing, and the app offers Retry for it. */
async function runUntilDecided(attempt: Attempt, retryCount = 0): Promise<Outcome> {
  const outcome = await getOutcome(attempt());
  return outcome === 'serverBusy' && retryCount < MAX_RETRY_COUNT
    ? runUntilDecided(attempt, retryCount + 1)
    : outcome;
}

/** Starts all attempts at once, and returns how many ended in each outcome. */
export async function raceAttempts(attempts: Attempt[]) {
  const counts: Partial<Record<Outcome, number>> = {};
  for (const outcome of await Promise.all(attempts.map((attempt) => runUntilDecided(attempt))))
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

export function repeatAttempts(repeatCount: number, ...attempts: Attempt[]) {
  return Array.from({ length: repeatCount }, () => attempts).flat();
}
