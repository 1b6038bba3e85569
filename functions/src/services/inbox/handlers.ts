import type { HandlerTable } from '@/functions/src/commands/handler';
import type { inboxCommands } from '@/shared/inbox/commands';

export const inboxHandlers: HandlerTable<typeof inboxCommands> = {};
