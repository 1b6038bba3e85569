import { accountRefusals } from './account/refusals';
import { chatRefusals } from './chat/refusals';
import { commandRefusals } from './commands/refusals';
import { dealRefusals } from './deals/refusals';
import { listingRefusals } from './listings/refusals';
import { moderationRefusals } from './moderation/refusals';
import { moneyRefusals } from './money/refusals';
import { peopleRefusals } from './people/refusals';
import { photoRefusals } from './photos/refusals';
import { tripRefusals } from './trips/refusals';

/** The catalogue: each refusal code with the sentence that the member reads, or a function that builds it. */
export const REFUSALS = {
  ...accountRefusals,
  ...chatRefusals,
  ...commandRefusals,
  ...dealRefusals,
  ...listingRefusals,
  ...moderationRefusals,
  ...moneyRefusals,
  ...peopleRefusals,
  ...photoRefusals,
  ...tripRefusals,
};

export type RefusalCode = keyof typeof REFUSALS;

type MessageArguments<Code extends RefusalCode> = (typeof REFUSALS)[Code] extends (
  ...args: infer Args
) => string
  ? Args
  : [];

export interface Refusal {
  code: RefusalCode;
  message: string;
  /** The input field that the message belongs beside. */
  field?: string;
  /** The app route where the member can resolve the cause. */
  link?: string;
}

export function createRefusal<Code extends RefusalCode>(
  code: Code,
  ...args: MessageArguments<Code>
): Refusal {
  const entry = REFUSALS[code] as string | ((...args: unknown[]) => string);
  return { code, message: typeof entry === 'string' ? entry : entry(...args) };
}

export class RefusalError extends Error {
  readonly refusal: Refusal;

  constructor(refusal: Refusal) {
    super(`Refused with code "${refusal.code}": ${refusal.message}`);
    this.refusal = refusal;
  }
}

export function throwRefusal<Code extends RefusalCode>(code: Code, ...args: MessageArguments<Code>): never {
  throw new RefusalError(createRefusal(code, ...args));
}

/** Throws a refusal that the form shows beside `field`. */
export function throwFieldRefusal<Code extends RefusalCode>(
  field: string,
  code: Code,
  ...args: MessageArguments<Code>
): never {
  throw new RefusalError({ ...createRefusal(code, ...args), field });
}

/** True when the server gave no decision, so the same command may be sent again under the same id. */
export function isRetryable({ code }: Refusal): boolean {
  return code === 'noReply' || code === 'serverBusy' || code === 'offline';
}
