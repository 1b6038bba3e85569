import type { HandlerTable } from '@/functions/src/commands/handler';
import type { chatCommands } from '@/shared/chat/commands';

export const chatHandlers: HandlerTable<typeof chatCommands> = {};
