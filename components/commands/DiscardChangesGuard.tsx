import { usePreventRemove } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { ConfirmSheet } from '@/components/ui';

/** Asks before the screen is left with unsaved changes. A blocked exit resumes once `hasChanges` turns false. */
export function DiscardChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactElement {
  const [blockedExit, setBlockedExit] = useState<{ repeat: () => void } | null>(null);
  const [isDiscarded, setIsDiscarded] = useState(false);
  const isGuarding = hasChanges && !isDiscarded;
  usePreventRemove(isGuarding, setBlockedExit);

  useEffect(() => {
    if (!isGuarding) blockedExit?.repeat();
  }, [isGuarding, blockedExit]);

  return (
    <ConfirmSheet
      isOpen={isGuarding && blockedExit !== null}
      onClose={() => setBlockedExit(null)}
      title="Discard your changes?"
      message="What you changed has not been saved."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => setIsDiscarded(true)}
    />
  );
}
