import type { CommandTable } from '../commands/definition';

export const dealCommands = {} satisfies CommandTable;
