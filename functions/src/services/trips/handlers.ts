import type { HandlerTable } from '@/functions/src/commands/handler';
import type { tripCommands } from '@/shared/trips/commands';

export const tripHandlers: HandlerTable<typeof tripCommands> = {};
