import { useRef, useState } from 'react';

import { type CommandStatus, useCommand } from '@/hooks/commands/useCommand';
import { parseHandoverQr } from '@/shared/deals/handoverQr';
import { createRefusal } from '@/shared/refusals';

interface HandoverScanner extends CommandStatus {
  handleScan: (text: string) => void;
  /** Lets a QR that has already been sent be sent again. */
  resetScanner: () => void;
}

/** Sends each of this deal's QR codes once, however many frames it is read in. Any other QR is refused locally. */
export function useHandoverScanner(dealId: string, onReleased: () => void): HandoverScanner {
  const { run, isPending, refusal, clearRefusal } = useCommand('confirmHandoverByToken');
  const [localRefusalCode, setLocalRefusalCode] = useState<'handoverQrUnknown' | 'handoverQrMismatch' | null>(
    null,
  );
  const sentTokens = useRef(new Set<string>());

  function handleScan(text: string): void {
    if (isPending) return;
    const qr = parseHandoverQr(text);
    if (qr?.dealId !== dealId) {
      setLocalRefusalCode(qr ? 'handoverQrMismatch' : 'handoverQrUnknown');
      return;
    }

    setLocalRefusalCode(null);
    if (sentTokens.current.has(qr.token)) return;
    sentTokens.current.add(qr.token);
    void run(qr).then((result) => result && onReleased());
  }

  function resetScanner(): void {
    sentTokens.current.clear();
    clearRefusal();
  }

  return {
    isPending,
    refusal: localRefusalCode ? createRefusal(localRefusalCode) : refusal,
    handleScan,
    resetScanner,
  };
}
