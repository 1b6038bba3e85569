import { resolveLocalTime } from '@/functions/src/services/timeZones';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import { createTermsSchema, type TermsInput } from '@/shared/deals/commands';
import type { DealItem, DealTerms } from '@/shared/deals/documents';
import { computeTotal } from '@/shared/deals/terms';
import { DURATIONS } from '@/shared/limits';
import { findUnpayableTermsMessage } from '@/shared/money/methods';
import { throwFieldRefusal, throwRefusal } from '@/shared/refusals';

/** Returns the instant of `localTime` in the destination city. A past or distant time is refused beside `field`. */
export function resolveFutureTime(
  unit: UnitOfWork,
  item: DealItem,
  field: string,
  localTime: string,
): number {
  const instant = resolveLocalTime(localTime, item.destTimeZone);
  if (instant <= unit.now) throwFieldRefusal(field, 'handoverTimePassed', item.destCity);
  if (instant > unit.now + DURATIONS.handoverHorizon) throwFieldRefusal(field, 'handoverTimeTooFar');
  return instant;
}

/** Refuses terms whose total no payment method can pay in and out. */
export function assertTermsPayable(unit: UnitOfWork, item: DealItem, terms: TermsInput): void {
  const total = computeTotal(terms, item.quantity);
  const message = findUnpayableTermsMessage(unit.backend.settings.operator, item.currency, total);
  if (message) throwRefusal('termsNotPayable', message);
}

/** Checks proposed terms against the currency and the city of `item`, and derives the handover instant. */
export function resolveTerms(unit: UnitOfWork, item: DealItem, input: TermsInput): DealTerms {
  const issue = createTermsSchema(item.currency).safeParse(input).error?.issues[0];
  if (issue) throwFieldRefusal(String(issue.path[0]), 'invalidInput', issue.message);
  assertTermsPayable(unit, item, input);

  const { itemPrice, reward, handoverPlace, handoverLocalTime } = input;
  const handoverAt = resolveFutureTime(unit, item, 'handoverLocalTime', handoverLocalTime);
  return { itemPrice, reward, handoverPlace, handoverLocalTime, handoverAt };
}
