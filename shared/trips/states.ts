import type { Trip, TripState } from './documents';

/** The states in which a trip can be edited, matched and offered on. */
export const OPEN_TRIP_STATES: TripState[] = ['planned', 'active'];

export const TRIP_STATE_LABELS: Record<TripState, string> = {
  planned: 'Planned',
  active: 'Under way',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

export function isTripOpen({ state }: Pick<Trip, 'state'>): boolean {
  return OPEN_TRIP_STATES.includes(state);
}
