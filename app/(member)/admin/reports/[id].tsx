import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReportCaseScreen } from '@/components/moderation/admin/ReportCaseScreen';
import { DocumentView } from '@/components/ui';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';

const NOT_FOUND = {
  title: 'Case not found',
  message: 'The link is wrong, or the case is for another moderator.',
};

export default function ReportCaseRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <DocumentView document={useLiveDocument('reportCases', id)} notFound={NOT_FOUND} screenTitle="Report">
      {(reportCase) => <ReportCaseScreen reportCase={reportCase} />}
    </DocumentView>
  );
}
