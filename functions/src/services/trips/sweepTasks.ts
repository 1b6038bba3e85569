import { createSweepTask, type SweepTask } from '@/functions/src/services/sweepTask';
import { computeSchedule } from '@/functions/src/services/trips/schedule';
import { closeTripOffers } from '@/functions/src/services/trips/tripOffers';
import { UnitOfWork } from '@/functions/src/store/unitOfWork';
import { buildDueTripsQuery } from '@/shared/trips/queries';
import { isTripOpen } from '@/shared/trips/states';

async function advanceTripState(unit: UnitOfWork, tripId: string): Promise<void> {
  const trip = await unit.get('trips', tripId);
  if (!trip || !isTripOpen(trip)) return;
  const { state } = unit.update('trips', tripId, computeSchedule(trip, unit.now));
  if (state === 'completed') await closeTripOffers(unit, trip);
}

export const tripSweepTasks: SweepTask[] = [
  createSweepTask({
    name: 'advanceTripStates',
    buildQuery: buildDueTripsQuery,
    processDocument: (backend, now, { id }) =>
      UnitOfWork.run(backend, now, (unit) => advanceTripState(unit, id)),
  }),
];
