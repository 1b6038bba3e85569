import { useCallback, useRef, useState } from 'react';

import { createId, sendCommand } from '@/services/commands';
import type { CommandName, CommandPayload, CommandResult } from '@/shared/commands/table';
import { isRetryable, type Refusal } from '@/shared/refusals';

export interface CommandStatus {
  isPending: boolean;
  /** The refusal of the latest run. */
  refusal: Refusal | null;
}

export interface Command<Name extends CommandName> extends CommandStatus {
  /** Resolves to the result, or to null when the command is refused or another run is still pending. */
  run: (input: CommandPayload<Name>) => Promise<CommandResult<Name> | null>;
  clearRefusal: () => void;
}

const IDLE_STATUS: CommandStatus = { isPending: false, refusal: null };

/** Sends a command. After an unanswered run, the same input is sent with the same id, so it takes effect once. */
export function useCommand<Name extends CommandName>(name: Name): Command<Name> {
  const [status, setStatus] = useState(IDLE_STATUS);
  const isRunning = useRef(false);
  const lastAttempt = useRef<{ commandId: string; serializedInput: string } | null>(null);

  const runCommand = useCallback(
    async (input: CommandPayload<Name>): Promise<CommandResult<Name> | null> => {
      if (isRunning.current) return null;
      const serializedInput = JSON.stringify(input);
      if (lastAttempt.current?.serializedInput !== serializedInput) {
        lastAttempt.current = { commandId: createId(), serializedInput };
      }

      isRunning.current = true;
      setStatus({ isPending: true, refusal: null });
      const outcome = await sendCommand(name, input, lastAttempt.current.commandId);
      isRunning.current = false;
      setStatus({ isPending: false, refusal: outcome.ok ? null : outcome.refusal });

      if (outcome.ok || !isRetryable(outcome.refusal)) lastAttempt.current = null;
      return outcome.ok ? outcome.value : null;
    },
    [name],
  );
  const clearRefusal = useCallback(() => setStatus((current) => ({ ...current, refusal: null })), []);

  return { ...status, run: runCommand, clearRefusal };
}
