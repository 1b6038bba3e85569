import type { CommandTable } from '../commands/definition';

export const listingCommands = {} satisfies CommandTable;
