import type { HandlerTable } from '@/functions/src/commands/handler';
import type { dealCommands } from '@/shared/deals/commands';

export const dealHandlers: HandlerTable<typeof dealCommands> = {};
