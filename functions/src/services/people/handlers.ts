import type { HandlerTable } from '@/functions/src/commands/handler';
import type { peopleCommands } from '@/shared/people/commands';

export const peopleHandlers: HandlerTable<typeof peopleCommands> = {};
