import type { HandlerTable } from '@/functions/src/commands/handler';
import type { moneyCommands } from '@/shared/money/commands';

export const moneyHandlers: HandlerTable<typeof moneyCommands> = {};
