import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/feedback/Notice';

interface RetryNoticeProps {
  message: string;
  onRetry: () => void;
  className?: string;
}

/** Reports that one part of a screen failed to load. ErrorState does so for a whole screen. */
export function RetryNotice({ onRetry, ...noticeProps }: RetryNoticeProps): ReactElement {
  return <Notice {...noticeProps} tone="warning" action={{ label: 'Retry', onPress: onRetry }} />;
}
