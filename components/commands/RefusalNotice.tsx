import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { type ButtonAction, Notice } from '@/components/ui';
import { isRetryable, type Refusal } from '@/shared/refusals';

interface RefusalNoticeProps {
  refusal: Refusal | null;
  onRetry?: () => void;
}

function getAction(refusal: Refusal, onRetry?: () => void): ButtonAction | undefined {
  const { link } = refusal;
  if (link) return { label: 'Show me', onPress: () => router.push(link) };
  return onRetry && isRetryable(refusal) ? { label: 'Retry', onPress: onRetry } : undefined;
}

export function RefusalNotice({ refusal, onRetry }: RefusalNoticeProps): ReactElement | null {
  return refusal && <Notice tone="danger" message={refusal.message} action={getAction(refusal, onRetry)} />;
}
