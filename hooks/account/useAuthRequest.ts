import { useRef, useState } from 'react';

import type { CommandStatus } from '@/hooks/commands/useCommand';
import { convertAuthError } from '@/shared/account/authErrors';

interface AuthRequest extends CommandStatus {
  /** Converts a rejection of `request` to `refusal`. It does nothing while another request is pending. */
  run: (request: () => Promise<unknown>) => void;
}

/** Tracks a call to Firebase Auth in the shape that `CommandButton` displays. */
export function useAuthRequest(): AuthRequest {
  const [status, setStatus] = useState<CommandStatus>({ isPending: false, refusal: null });
  const isRunning = useRef(false);

  async function runRequest(request: () => Promise<unknown>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setStatus({ isPending: true, refusal: null });
    const refusal = await request().then(() => null, convertAuthError);
    isRunning.current = false;
    setStatus({ isPending: false, refusal });
  }

  return { ...status, run: (request) => void runRequest(request) };
}
