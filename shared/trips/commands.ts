import type { CommandTable } from '../commands/definition';

export const tripCommands = {} satisfies CommandTable;
