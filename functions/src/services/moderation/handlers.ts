import type { HandlerTable } from '@/functions/src/commands/handler';
import type { moderationCommands } from '@/shared/moderation/commands';

export const moderationHandlers: HandlerTable<typeof moderationCommands> = {};
