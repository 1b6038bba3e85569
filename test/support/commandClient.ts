import type { CommandName, CommandPayload, CommandResult } from '@/shared/commands/table';

/**
 * A member who can send commands, in process or through the callable.
 * The scenarios in test/scenarios take it, so functions tests, browser tests, benchmarks and sample data share them.
 */
export interface CommandClient {
  id: string;
  /** Rejects with `RefusalError` when the command is refused. */
  runCommand<Name extends CommandName>(
    name: Name,
    input: CommandPayload<Name>,
    commandId?: string,
  ): Promise<CommandResult<Name>>;
}
