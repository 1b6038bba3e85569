import { useCallback, useEffect, useState } from 'react';

import { type CommandStatus, useCommand } from '@/hooks/commands/useCommand';
import { useIsOffline } from '@/hooks/useIsOffline';
import { DURATIONS } from '@/shared/limits';

export interface IssuedCode {
  token: string;
  code: string;
  /** On the device's clock, counted from the request, so that a wrong clock cannot distort the countdown. */
  expiresAt: number;
}

interface HandoverCode {
  issuedCode: IssuedCode | null;
  command: CommandStatus;
  refreshCode: () => void;
}

/** Requests the buyer's token and code as soon as there is a connection. They are held in memory only. */
export function useHandoverCode(dealId: string): HandoverCode {
  const isOffline = useIsOffline();
  const command = useCommand('issueHandoverCode');
  const [issuedCode, setIssuedCode] = useState<IssuedCode | null>(null);
  const { run } = command;

  const refreshCode = useCallback(() => {
    const expiresAt = Date.now() + DURATIONS.handoverCode;
    void run({ dealId }).then((secrets) => secrets && setIssuedCode({ ...secrets, expiresAt }));
  }, [run, dealId]);

  const needsFirstCode = !issuedCode && !isOffline;
  useEffect(() => {
    if (needsFirstCode) refreshCode();
  }, [needsFirstCode, refreshCode]);

  return { issuedCode, command, refreshCode };
}
