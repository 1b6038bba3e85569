import type { HandlerTable } from '@/functions/src/commands/handler';
import { cancelTrip } from '@/functions/src/services/trips/cancelTrip';
import { deleteTrip } from '@/functions/src/services/trips/deleteTrip';
import { editTrip } from '@/functions/src/services/trips/editTrip';
import { inviteTraveler } from '@/functions/src/services/trips/inviteTraveler';
import { publishTrip } from '@/functions/src/services/trips/publishTrip';
import type { tripCommands } from '@/shared/trips/commands';

export const tripHandlers: HandlerTable<typeof tripCommands> = {
  publishTrip,
  editTrip,
  cancelTrip,
  deleteTrip,
  inviteTraveler,
};
