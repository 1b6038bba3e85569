import { type CommandOutcome, sendCommand } from '@/services/commands';
import { connectionStore } from '@/services/connection';
import { type Draft, type DraftCommandName, isSubmitted } from '@/services/drafts/draft';
import { discardDraft, draftStore, findDraft, storeDraft } from '@/services/drafts/draftStore';
import { sessionStore } from '@/services/session';
import type { CommandPayload } from '@/shared/commands/table';
import { createRefusal, isRetryable } from '@/shared/refusals';

const sendingDraftIds = new Set<string>();
const suspendedDraftIds = new Set<string>();

/** Resolves to false when the device's storage is full. */
function tryStoreDraft(draft: Draft): Promise<boolean> {
  return storeDraft(draft).then(
    () => true,
    () => false,
  );
}

/** Sends a submitted draft. It is discarded once published, and kept, with any reason, otherwise. */
export async function publishDraft(draft: Draft): Promise<CommandOutcome<DraftCommandName>> {
  const isNeverSent = draft.status !== 'sent' && connectionStore.getState().isOffline;
  sendingDraftIds.add(draft.id);
  const isStored = await tryStoreDraft({ ...draft, status: isNeverSent ? 'queued' : 'sent' });
  const outcome = await sendCommand(
    draft.commandName,
    draft.input as CommandPayload<DraftCommandName>,
    draft.id,
  );
  sendingDraftIds.delete(draft.id);

  if (outcome.ok) {
    // If the removal fails, the draft is sent again after a restart and the server returns the same result.
    await discardDraft(draft).catch(() => undefined);
    return outcome;
  }
  if (isRetryable(outcome.refusal) && isStored) return outcome;

  const refusal = isRetryable(outcome.refusal) ? createRefusal('draftNotStored') : outcome.refusal;
  // The member may have discarded the draft while it was being sent.
  if (findDraft(draft.id)) await tryStoreDraft({ ...draft, status: 'refused', refusal });
  return { ok: false, refusal };
}

/** Excludes a draft from `publishSubmittedDrafts`. Returns the function that includes it again. */
export function suspendPublishing(draftId: string): () => void {
  suspendedDraftIds.add(draftId);
  return () => void suspendedDraftIds.delete(draftId);
}

/** Sends the signed-in member's submitted drafts one at a time, and reports each decision. */
export async function publishSubmittedDrafts(
  onDecided: (draft: Draft, isPublished: boolean) => void,
): Promise<void> {
  for (const { id } of draftStore.getState().drafts) {
    // Read again, because the member may have edited it or signed out while an earlier draft was being sent.
    const draft = findDraft(id);
    if (!draft || draft.memberId !== sessionStore.getState().memberId) continue;
    if (!isSubmitted(draft) || sendingDraftIds.has(id) || suspendedDraftIds.has(id)) continue;

    const outcome = await publishDraft(draft);
    if (draft.memberId !== sessionStore.getState().memberId) return;
    if (outcome.ok || !isRetryable(outcome.refusal)) onDecided(draft, outcome.ok);
  }
}
