import { useEffect } from 'react';

import { useCommand } from '@/hooks/commands/useCommand';
import { type LiveDocument, useLiveDocument } from '@/hooks/data/useLiveDocument';
import { OPERATOR_SETTINGS_ID } from '@/shared/money/documents';
import type { OperatorSettings } from '@/shared/money/operatorSettings';

/** Follows the operator's accounts and fees. Before a new project's first sweep, it has the server publish them. */
export function useOperatorSettings(): LiveDocument<OperatorSettings> {
  const { data, ...status } = useLiveDocument('operatorSettings', OPERATOR_SETTINGS_ID);
  const { run: publishSettings, refusal } = useCommand('publishOperatorSettings');
  const isUnpublished = status.isSynced && !data;

  useEffect(() => {
    if (isUnpublished) void publishSettings({});
  }, [isUnpublished, publishSettings]);

  if (!isUnpublished) return { ...status, data: data?.settings ?? null };
  return {
    data: null,
    isSynced: false,
    isLoading: !refusal,
    error: refusal?.message ?? null,
    retry: () => void publishSettings({}),
  };
}
