import assert from 'node:assert/strict';

import { type RefusalCode, RefusalError, REFUSALS } from '@/shared/refusals';

export type Outcome = 'accepted' | RefusalCode;

/** Resolves to `accepted` or to the code of a refusal from the catalogue. Any other error rejects. */
export async function getOutcome(command: Promise<unknown>): Promise<Outcome> {
  try {
    await command;
    return 'accepted';
  } catch (error) {
    if (!(error instanceof RefusalError)) throw error;
    const { code, message } = error.refusal;
    assert(code in REFUSALS && message, `Refusal "${code}" is not in the catalogue or has no message`);
    return code;
  }
}
