import type { Backend } from '@/functions/src/backend';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { CommandInput, CommandName, CommandResult } from '@/shared/commands/table';

/** Runs inside the command's transaction, after the access checks. `memberId` is the caller. */
type TransactionStep<Name extends CommandName, Result> = (
  unit: UnitOfWork,
  memberId: string,
  input: CommandInput<Name>,
) => Result | Promise<Result>;

export interface CompletionContext<Name extends CommandName> {
  backend: Backend;
  now: number;
  memberId: string;
  input: CommandInput<Name>;
}

/**
 * A command with work that must not run inside a transaction: a provider call, or a refusal whose
 * attempt counter has to be committed first.
 */
export interface TwoPhaseHandler<Name extends CommandName, Intent extends object> {
  /** Its result is stored in the receipt. */
  record: TransactionStep<Name, Intent>;
  /** Runs after the commit, and again with the stored intent on every retry, so it must be idempotent. */
  complete(
    context: CompletionContext<Name>,
    intent: Intent,
  ): CommandResult<Name> | Promise<CommandResult<Name>>;
}

export type CommandHandler<Name extends CommandName> =
  TransactionStep<Name, CommandResult<Name>> | TwoPhaseHandler<Name, object>;

export type HandlerTable<Commands> = { [Name in keyof Commands & CommandName]: CommandHandler<Name> };
