import { openURL } from 'expo-linking';

import { type CommandStatus, useCommand } from '@/hooks/commands/useCommand';

interface DataExport {
  command: CommandStatus;
  /** Rejects when the device cannot open the link. */
  openExport: () => Promise<void>;
}

export function useDataExport(): DataExport {
  const command = useCommand('createDataExport');

  async function openExport(): Promise<void> {
    const result = await command.run({});
    if (result) await openURL(result.url);
  }

  return { command, openExport };
}
