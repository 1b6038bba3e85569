import type { ReactElement, ReactNode } from 'react';

import { DocumentView } from '@/components/ui';
import { useOperatorSettings } from '@/hooks/money/useOperatorSettings';
import type { OperatorSettings } from '@/shared/money/operatorSettings';

interface OperatorSettingsViewProps {
  screenTitle?: string;
  children: (settings: OperatorSettings) => ReactNode;
}

const NOT_FOUND = { title: 'Payment methods are not available', message: 'Try again when you are online.' };

/** Renders `children` once the operator's accounts and fees are loaded. */
export function OperatorSettingsView(props: OperatorSettingsViewProps): ReactElement {
  return <DocumentView {...props} document={useOperatorSettings()} notFound={NOT_FOUND} />;
}
