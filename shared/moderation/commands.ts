import type { CommandTable } from '../commands/definition';

export const moderationCommands = {} satisfies CommandTable;
