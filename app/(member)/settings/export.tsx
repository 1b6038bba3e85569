import type { ReactElement } from 'react';

import { IconList, type IconListItem } from '@/components/account/IconList';
import { CommandButton } from '@/components/commands/CommandButton';
import { Illustration, Notice, Screen, showToast } from '@/components/ui';
import { useDataExport } from '@/hooks/account/useDataExport';
import { DURATIONS, MINUTE_MS } from '@/shared/limits';

const EXPORT_FACTS: IconListItem[] = [
  {
    icon: 'albums-outline',
    title: 'Everything we store about you',
    text: 'Your e-mail, profile, listings, trips, deals, payments, ratings, photos and the messages you wrote.',
  },
  {
    icon: 'eye-off-outline',
    title: 'Nothing private of anyone else',
    text: 'Other members’ messages are left out, and your payout details stay masked.',
  },
  {
    icon: 'document-text-outline',
    title: 'One file, ready now',
    text: 'It opens in your browser as JSON, where you can read it or save it.',
  },
];

export default function ExportRoute(): ReactElement {
  const { command, openExport } = useDataExport();

  function handlePress(): void {
    openExport().catch(() => showToast('We could not open your browser.', 'danger'));
  }

  return (
    <Screen
      title="Export my data"
      footer={
        <CommandButton command={command} label="Open my data" icon="open-outline" onPress={handlePress} />
      }
    >
      <Illustration icon="download-outline" />
      <IconList items={EXPORT_FACTS} />
      <Notice
        tone="warning"
        message={`The link works for ${DURATIONS.downloadLink / MINUTE_MS} minutes, for anyone who has it. Do not share it.`}
      />
    </Screen>
  );
}
