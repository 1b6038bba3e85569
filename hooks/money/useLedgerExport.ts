import { openURL } from 'expo-linking';

import { type Command, useCommand } from '@/hooks/commands/useCommand';

/** The `createLedgerExport` command, whose `run` also opens the CSV in the browser. */
export function useLedgerExport(): Command<'createLedgerExport'> {
  const command = useCommand('createLedgerExport');
  return {
    ...command,
    async run(period) {
      const result = await command.run(period);
      if (result) await openURL(result.url);
      return result;
    },
  };
}
