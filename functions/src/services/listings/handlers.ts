import type { HandlerTable } from '@/functions/src/commands/handler';
import type { listingCommands } from '@/shared/listings/commands';

export const listingHandlers: HandlerTable<typeof listingCommands> = {};
