import type { ReactElement, ReactNode } from 'react';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { ErrorState } from '@/components/ui/feedback/ErrorState';
import { DocumentSkeleton } from '@/components/ui/feedback/Skeleton';
import { navigateBack } from '@/components/ui/layout/navigateBack';
import { Screen } from '@/components/ui/layout/Screen';

interface DocumentViewProps<Data> {
  document: { data: Data | null | undefined; isLoading: boolean; error: string | null; retry: () => void };
  notFound: { title: string; message: string };
  /** Wraps the loading, error and not-found states in a Screen. Set it when `children` renders its own Screen. */
  screenTitle?: string;
  skeleton?: ReactElement;
  children: (data: Data) => ReactNode;
}

/** Renders `children` once the document has data, and its loading, error or not-found state until then. */
export function DocumentView<Data>({
  document,
  notFound,
  screenTitle,
  skeleton,
  children,
}: DocumentViewProps<Data>): ReactNode {
  const { data, isLoading, error, retry } = document;
  if (data !== null && data !== undefined) return children(data);

  function renderStatus(): ReactElement {
    if (error !== null) return <ErrorState message={error} onRetry={retry} />;
    if (isLoading) return skeleton ?? <DocumentSkeleton />;
    return (
      <EmptyState icon="compass-outline" {...notFound} action={{ label: 'Go back', onPress: navigateBack }} />
    );
  }

  return screenTitle === undefined ? renderStatus() : <Screen title={screenTitle}>{renderStatus()}</Screen>;
}
