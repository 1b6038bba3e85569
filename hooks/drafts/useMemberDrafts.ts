import { useStore } from 'zustand';

import { useMemberId } from '@/contexts/MemberIdContext';
import type { Draft, DraftCommandName } from '@/services/drafts/draft';
import { discardDraft, draftStore } from '@/services/drafts/draftStore';

export type { Draft, DraftCommandName };

/** Returns the member's drafts for one command, newest first. */
export function useMemberDrafts(commandName: DraftCommandName): {
  drafts: Draft[];
  discardDraft: typeof discardDraft;
} {
  const memberId = useMemberId();
  const loadedDrafts = useStore(draftStore, (state) => state.drafts);
  const drafts = loadedDrafts.filter(
    (draft) => draft.memberId === memberId && draft.commandName === commandName,
  );
  return { drafts, discardDraft };
}
