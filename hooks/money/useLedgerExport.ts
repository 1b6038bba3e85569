import { openURL } from 'expo-linking';

import { type CommandStatus, useCommand } from '@/hooks/commands/useCommand';
import type { CommandPayload } from '@/shared/commands/table';

interface LedgerExport {
  command: CommandStatus;
  /** Opens the CSV in the browser. Resolves to false when the command is refused. */
  downloadCsv: (period: CommandPayload<'createLedgerExport'>) => Promise<boolean>;
}

export function useLedgerExport(): LedgerExport {
  const command = useCommand('createLedgerExport');

  async function downloadCsv(period: CommandPayload<'createLedgerExport'>): Promise<boolean> {
    const result = await command.run(period);
    if (result) await openURL(result.url);
    return result !== null;
  }

  return { command, downloadCsv };
}
