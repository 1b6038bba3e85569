import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { CommandButton } from '@/components/commands/CommandButton';
import { FormTextField } from '@/components/commands/FormTextField';
import { OwnReportCard } from '@/components/moderation/reports/OwnReportCard';
import { ChoiceRow, FieldMessage, Notice, RowGroup, Sheet, showToast, Text } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useCommand } from '@/hooks/commands/useCommand';
import { useSchemaForm } from '@/hooks/commands/useSchemaForm';
import { useLiveList } from '@/hooks/data/useLiveList';
import { LIMITS } from '@/shared/limits';
import { moderationCommands } from '@/shared/moderation/commands';
import type { ReportTarget } from '@/shared/moderation/documents';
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

/** The report form, or the member's own report while it is open. Closing the sheet keeps what was typed. */
export function ReportSheet({ targetType, targetId, isOpen, onClose }: ReportSheetProps): ReactElement {
  const memberId = useMemberId();
  const [openReport] = useLiveList(isOpen ? buildMyOpenReportQuery(memberId, targetId) : null).items;
  const command = useCommand('submitReport');
  const form = useSchemaForm({
    schema: moderationCommands.submitReport.input,
    defaultValues: { targetType, targetId, category: '', reason: '' },
  });
  const category = useController({ control: form.control, name: 'category' });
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

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      footer={<CommandButton label="Send report" command={command} onPress={() => void submitReport()} />}
    >
      <Text tone="secondary">Only our moderators read it. We never say who reported.</Text>
      {targetType === 'deal' && (
        <Notice message="A report does not pause the deal or move its money. For that, cancel or open a dispute." />
      )}
      <RowGroup title="What is wrong?" role="radiogroup">
        {REPORT_CATEGORIES_BY_TARGET[targetType].map((value) => (
          <ChoiceRow
            key={value}
            title={REPORT_CATEGORY_LABELS[value]}
            isSelected={category.field.value === value}
            onPress={() => category.field.onChange(value)}
          />
        ))}
      </RowGroup>
      <FieldMessage error={category.fieldState.error?.message} />
      <FormTextField
        control={form.control}
        name="reason"
        label={category.field.value === 'other' ? 'Details' : 'Details (optional)'}
        hint="Moderators cannot read your chats, so quote what matters."
        characterLimit={LIMITS.reasonLength}
        multiline
      />
    </Sheet>
  );
}
