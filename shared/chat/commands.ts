import type { CommandTable } from '../commands/definition';

export const chatCommands = {} satisfies CommandTable;
