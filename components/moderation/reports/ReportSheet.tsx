import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { CommandButton } from '@/components/commands/CommandButton';
import { FormTextField } from '@/components/commands/FormTextField';
import { OwnReportCard } from '@/components/moderation/reports/OwnReportCard';
import { ListRow, Notice, RowGroup, Sheet, showToast, Text } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useCommand } from '@/hooks/commands/useCommand';
import { useSchemaForm } from '@/hooks/commands/useSchemaForm';
import { useLiveList } from '@/hooks/data/useLiveList';
import { LIMITS } from '@/shared/limits';
import { moderationCommands } from '@/shared/moderation/commands';
import type { ReportCategory, ReportTarget } from '@/shared/moderation/documents';
import { buildMyOpenReportQuery } from '@/shared/moderation/queries';
import {
  REPORT_CATEGORIES_BY_TARGET,
  REPORT_CATEGORY_LABELS,
  REPORT_TARGET_NOUNS,
} from '@/shared/moderation/reports';
import { REFUSALS } from '@/shared/refusals';

interface ReportSheetProps extends ReportTarget {
  isOpen: boolean;
  onClose: () => void;
}

interface ReportValues extends ReportTarget {
  category: ReportCategory | null;
  reason: string;
}

/** Asks for a category and then for details, or shows the member's open report. Closing keeps what was typed. */
export function ReportSheet({ targetType, targetId, isOpen, onClose }: ReportSheetProps): ReactElement {
  const memberId = useMemberId();
  const [openReport] = useLiveList(isOpen ? buildMyOpenReportQuery(memberId, targetId) : null).items;
  const command = useCommand('submitReport');
  const defaultValues: ReportValues = { targetType, targetId, category: null, reason: '' };
  const form = useSchemaForm({ schema: moderationCommands.submitReport.input, defaultValues });
  const { value: category, onChange: setCategory } = useController({
    control: form.control,
    name: 'category',
  }).field;
  const title = `Report this ${REPORT_TARGET_NOUNS[targetType]}`;

  const submitReport = form.handleSubmit(async (input) => {
    if (!(await command.run(input))) return;
    onClose();
    form.reset();
    showToast('Report sent. We will tell you what we decide', 'success');
  });

  if (openReport && !command.isPending) {
    return (
      <Sheet isOpen={isOpen} onClose={onClose} title={title}>
        <Text tone="secondary">{REFUSALS.alreadyReported}</Text>
        <OwnReportCard report={openReport} />
      </Sheet>
    );
  }

  if (!category) {
    return (
      <Sheet isOpen={isOpen} onClose={onClose} title={title}>
        <Text tone="secondary">Only our moderators read it. We never say who reported.</Text>
        <RowGroup title="What is wrong?">
          {REPORT_CATEGORIES_BY_TARGET[targetType].map((option) => (
            <ListRow
              key={option}
              title={REPORT_CATEGORY_LABELS[option]}
              onPress={() => setCategory(option)}
            />
          ))}
        </RowGroup>
      </Sheet>
    );
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      footer={<CommandButton label="Send report" command={command} onPress={() => void submitReport()} />}
    >
      <RowGroup>
        <ListRow title={REPORT_CATEGORY_LABELS[category]} value="Change" onPress={() => setCategory(null)} />
      </RowGroup>
      <FormTextField
        control={form.control}
        name="reason"
        label={category === 'other' ? 'Details' : 'Details (optional)'}
        hint="Moderators cannot read your chats, so quote what matters."
        characterLimit={LIMITS.reasonLength}
        multiline
      />
      {targetType === 'deal' && (
        <Notice message="A report does not pause the deal or move its money. For that, cancel or open a dispute." />
      )}
    </Sheet>
  );
}
