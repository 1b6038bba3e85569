import type { CommandTable } from '../commands/definition';

export const moneyCommands = {} satisfies CommandTable;
