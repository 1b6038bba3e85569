import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useCommand } from '@/hooks/commands/useCommand';
import type { DeletionBlocker } from '@/shared/account/commands';

interface DeletionCheck {
  /** Undefined until the server has answered, and null when nothing blocks the deletion. */
  blocker: DeletionBlocker | null | undefined;
  error: string | null;
  retry: () => void;
}

/** Asks the server each time the screen gains focus, since the member may have left it to settle the money. */
export function useDeletionBlocker(): DeletionCheck {
  const { run, refusal } = useCommand('checkAccountDeletion');
  const [blocker, setBlocker] = useState<DeletionCheck['blocker']>();

  const requestCheck = useCallback(() => {
    void run({}).then((result) => result && setBlocker(result.blocker));
  }, [run]);
  useFocusEffect(requestCheck);

  return { blocker, error: refusal?.message ?? null, retry: requestCheck };
}
