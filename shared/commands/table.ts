import type * as z from 'zod';

import { accountCommands } from '../account/commands';
import { chatCommands } from '../chat/commands';
import { dealCommands } from '../deals/commands';
import { listingCommands } from '../listings/commands';
import { moderationCommands } from '../moderation/commands';
import { moneyCommands } from '../money/commands';
import { peopleCommands } from '../people/commands';
import { photoCommands } from '../photos/commands';
import { tripCommands } from '../trips/commands';
import type { CallableName, CommandDefinition } from './definition';

/** Every command that the app can send. */
export const COMMANDS = {
  ...accountCommands,
  ...chatCommands,
  ...dealCommands,
  ...listingCommands,
  ...moderationCommands,
  ...moneyCommands,
  ...peopleCommands,
  ...photoCommands,
  ...tripCommands,
};

export type CommandName = keyof typeof COMMANDS;
/** The input as the app sends it. */
export type CommandPayload<Name extends CommandName> = z.input<(typeof COMMANDS)[Name]['input']>;
/** The input as the handler receives it, after parsing. */
export type CommandInput<Name extends CommandName> = z.output<(typeof COMMANDS)[Name]['input']>;
export type CommandResult<Name extends CommandName> = z.output<(typeof COMMANDS)[Name]['result']>;

export const COMMAND_NAMES = Object.keys(COMMANDS) as CommandName[];

export function getCallableName(name: CommandName): CallableName {
  const definition: CommandDefinition = COMMANDS[name];
  return definition.callable ?? 'command';
}
