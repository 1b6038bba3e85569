import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '@/components/ui';
import type { DraftResumeOffer } from '@/hooks/drafts/useDraftEditor';
import { formatDateTime } from '@/shared/calendar/format';

export function ResumeDraftSheet({ editor }: { editor: DraftResumeOffer }): ReactElement | null {
  // Kept, so that the text stays while the sheet closes.
  const [draft] = useState(editor.resumableDraft);
  if (!draft) return null;
  return (
    <ConfirmSheet
      isOpen={editor.resumableDraft !== undefined}
      onClose={editor.declineResume}
      title="Pick up where you left off?"
      message={`You were writing “${draft.title}” on ${formatDateTime(draft.updatedAt)}. It stays in your drafts if you start a new one.`}
      confirmLabel="Resume draft"
      cancelLabel="Start a new one"
      onConfirm={editor.resumeDraft}
    />
  );
}
