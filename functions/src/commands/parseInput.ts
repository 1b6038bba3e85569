import type { CommandDefinition } from '@/shared/commands/definition';
import { type CommandInput, type CommandName, COMMANDS } from '@/shared/commands/table';
import { throwFieldRefusal } from '@/shared/refusals';

/** A text field's length limit can cut an emoji in half, and Firestore rejects the half that remains. */
function replaceLoneSurrogates(value: unknown): unknown {
  if (typeof value === 'string') return value.toWellFormed();
  if (Array.isArray(value)) return value.map(replaceLoneSurrogates);
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, replaceLoneSurrogates(item)]));
}

/** Parses `input` with the command's schema. Its first issue is refused beside the field that caused it. */
export function parseInput<Name extends CommandName>(name: Name, input: unknown): CommandInput<Name> {
  const definition: CommandDefinition = COMMANDS[name];
  const { data, error } = definition.input.safeParse(input, { error: () => 'This value is not valid' });
  const issue = error?.issues[0];
  if (issue) throwFieldRefusal(String(issue.path[0] ?? ''), 'invalidInput', issue.message);
  return replaceLoneSurrogates(data) as CommandInput<Name>;
}
