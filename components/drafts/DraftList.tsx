import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DraftCard } from '@/components/drafts/DraftCard';
import { type DraftCommandName, useMemberDrafts } from '@/hooks/drafts/useMemberDrafts';

/** The member's drafts of one kind, for the header of a list. */
export function DraftList({ commandName }: { commandName: DraftCommandName }): ReactElement | null {
  const { drafts, discardDraft } = useMemberDrafts(commandName);
  if (drafts.length === 0) return null;
  return (
    <View className="gap-3 px-4 pb-3">
      {drafts.map((draft) => (
        <DraftCard key={draft.id} draft={draft} onDiscard={() => void discardDraft(draft)} />
      ))}
    </View>
  );
}
