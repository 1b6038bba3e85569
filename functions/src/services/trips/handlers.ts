import type { HandlerTable } from '@/functions/src/commands/handler';
import { publishTrip } from '@/functions/src/services/trips/publishTrip';
import type { tripCommands } from '@/shared/trips/commands';

export const tripHandlers: HandlerTable<typeof tripCommands> = { publishTrip };
