import { type ReactElement, useState } from 'react';

import { ReportSheet } from '@/components/moderation/reports/ReportSheet';
import { Button } from '@/components/ui';
import type { ReportTarget } from '@/shared/moderation/documents';

interface ReportButtonProps extends ReportTarget {
  className?: string;
}

export function ReportButton({ className, ...target }: ReportButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label="Report"
        icon="flag-outline"
        variant="quiet"
        className={className}
        onPress={() => setIsOpen(true)}
      />
      <ReportSheet key={target.targetId} {...target} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
