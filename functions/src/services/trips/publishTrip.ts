import { assertDayNotPassed, computeSchedule } from '@/functions/src/services/trips/schedule';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { CommandInput, CommandResult } from '@/shared/commands/table';
import { buildTripFields } from '@/shared/trips/tripFields';

export function publishTrip(
  unit: UnitOfWork,
  memberId: string,
  input: CommandInput<'publishTrip'>,
): CommandResult<'publishTrip'> {
  assertDayNotPassed('departAt', input.departAt, input.from, unit.now);
  assertDayNotPassed('arriveAt', input.arriveAt, input.to, unit.now);

  const tripId = unit.createId();
  const fields = buildTripFields(input);
  unit.set('trips', {
    ...fields,
    ...computeSchedule(fields, unit.now),
    id: tripId,
    travelerId: memberId,
    reservedGrams: 0,
    isHidden: false,
    createdAt: unit.now,
  });
  return { tripId };
}
