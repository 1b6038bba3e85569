import type { CommandTable } from '../commands/definition';

export const inboxCommands = {} satisfies CommandTable;
