import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useMemberId } from '@/contexts/MemberIdContext';
import type { CommandStatus } from '@/hooks/commands/useCommand';
import { useFieldRefusal } from '@/hooks/commands/useFieldRefusal';
import { useMemberDrafts } from '@/hooks/drafts/useMemberDrafts';
import { createId } from '@/services/commands';
import { type Draft, type DraftCommandName, isSubmitted } from '@/services/drafts/draft';
import { storeDraft } from '@/services/drafts/draftStore';
import { publishDraft, suspendPublishing } from '@/services/drafts/publishDraft';
import { findPendingPhotos } from '@/services/photos/pendingPhotos';
import type { CommandPayload, CommandResult } from '@/shared/commands/table';
import { createRefusal, isRetryable } from '@/shared/refusals';

interface DraftEditorOptions<Name extends DraftCommandName, Values extends FieldValues, Output> {
  commandName: Name;
  form: UseFormReturn<Values, unknown, Output>;
  /** The draft to open. Without it or `isPrefilled`, the editor offers to resume the latest unfinished one. */
  draftId?: string;
  isPrefilled?: boolean;
  /** Names the draft in lists. */
  getTitle: (values: Values) => string;
}

export interface DraftResumeOffer {
  resumableDraft: Draft | undefined;
  resumeDraft: () => void;
  declineResume: () => void;
}

type SubmitOutcome<Name extends DraftCommandName> =
  { status: 'published'; result: CommandResult<Name> } | { status: 'queued' };

interface DraftEditor<Name extends DraftCommandName> extends CommandStatus, DraftResumeOffer {
  /** Publishes now, or queues the draft when the server cannot be reached. Resolves to null when refused. */
  submitDraft: (input: CommandPayload<Name>) => Promise<SubmitOutcome<Name> | null>;
}

/** Saves a new listing or trip as a draft on every change, and publishes it exactly once. */
export function useDraftEditor<Name extends DraftCommandName, Values extends FieldValues, Output>({
  commandName,
  form,
  draftId,
  isPrefilled = false,
  getTitle,
}: DraftEditorOptions<Name, Values, Output>): DraftEditor<Name> {
  const memberId = useMemberId();
  const { drafts } = useMemberDrafts(commandName);
  const [newDraftId] = useState(createId);
  const [openedDraft, setOpenedDraft] = useState(
    drafts.find(({ id, status }) => id === draftId && status !== 'sent'),
  );
  const [resumableDraft, setResumableDraft] = useState(
    draftId || isPrefilled ? undefined : drafts.find((draft) => !isSubmitted(draft)),
  );
  const [status, setStatus] = useState<CommandStatus>({
    isPending: false,
    refusal: openedDraft?.refusal ?? null,
  });
  /** Set from submission until a refusal, so that a late change cannot bring a published draft back. */
  const isLocked = useRef(false);
  const { reset, getValues, subscribe, setError } = form;

  function buildDraft(): Draft {
    const values = getValues();
    return {
      version: 1,
      id: openedDraft?.id ?? newDraftId,
      memberId,
      commandName,
      title: getTitle(values).trim() || 'Untitled',
      values,
      input: null,
      photoIds: findPendingPhotos(values).map(([photoId]) => photoId),
      status: 'editing',
      refusal: null,
      updatedAt: Date.now(),
    };
  }

  const autosaveDraft = useEffectEvent(() => {
    if (isLocked.current) return;
    storeDraft(buildDraft()).then(
      () =>
        setStatus((current) =>
          current.refusal?.code === 'draftNotStored' ? { ...current, refusal: null } : current,
        ),
      () => setStatus((current) => ({ ...current, refusal: createRefusal('draftNotStored') })),
    );
  });

  // If a queued draft were published while it is open, its command id would be spent and the edits lost.
  useEffect(() => openedDraft && suspendPublishing(openedDraft.id), [openedDraft]);

  useEffect(() => {
    if (openedDraft) reset({ ...getValues(), ...openedDraft.values });
    let savedValues = JSON.stringify(getValues());
    return subscribe({
      formState: { values: true },
      callback() {
        const currentValues = JSON.stringify(getValues());
        if (currentValues !== savedValues) autosaveDraft();
        savedValues = currentValues;
      },
    });
  }, [openedDraft, reset, getValues, subscribe]);
  useFieldRefusal(setError, status.refusal);

  async function submitDraft(input: CommandPayload<Name>): Promise<SubmitOutcome<Name> | null> {
    if (isLocked.current) return null;
    isLocked.current = true;
    setStatus({ isPending: true, refusal: null });
    const outcome = await publishDraft({ ...buildDraft(), input });
    const refusal = outcome.ok || isRetryable(outcome.refusal) ? null : outcome.refusal;
    isLocked.current = refusal === null;
    setStatus({ isPending: false, refusal });

    if (outcome.ok) return { status: 'published', result: outcome.value as CommandResult<Name> };
    return refusal ? null : { status: 'queued' };
  }

  function resumeDraft(): void {
    setOpenedDraft(resumableDraft);
    setStatus({ isPending: false, refusal: resumableDraft?.refusal ?? null });
    setResumableDraft(undefined);
  }

  return {
    ...status,
    submitDraft,
    resumableDraft,
    resumeDraft,
    declineResume: () => setResumableDraft(undefined),
  };
}
