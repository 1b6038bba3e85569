import type { CommandTable } from '../commands/definition';

export const peopleCommands = {} satisfies CommandTable;
