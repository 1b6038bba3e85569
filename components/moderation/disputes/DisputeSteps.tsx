import type { ReactElement } from 'react';

import { Section, Timeline, type TimelineEntry } from '@/components/ui';
import { listRolesWithoutStatement } from '@/shared/moderation/disputes';
import type { Dispute } from '@/shared/moderation/documents';

const STEPS = [
  { title: 'The deal pauses', detail: 'The money stays in escrow, and the handover code stops working.' },
  {
    title: 'You both give your side',
    detail: 'The moderator sees the terms, the receipt and your statements, but not your chat.',
  },
  {
    title: 'A moderator decides',
    detail:
      'They refund the buyer or pay the traveler, even if one side stays silent. You both see the reason.',
  },
];

function countFinishedSteps(dispute: Dispute | null): number {
  if (!dispute) return 0;
  return listRolesWithoutStatement(dispute).length > 0 ? 1 : 2;
}

function getStepStatus(index: number, finishedCount: number): TimelineEntry['status'] {
  if (index < finishedCount) return 'done';
  return index === finishedCount ? 'current' : 'upcoming';
}

/** Explains a dispute to its parties. `dispute` is null before it is opened. */
export function DisputeSteps({ dispute }: { dispute: Dispute | null }): ReactElement {
  const finishedCount = countFinishedSteps(dispute);
  return (
    <Section title="What happens next">
      <Timeline
        entries={STEPS.map((step, index) => ({
          ...step,
          key: step.title,
          status: getStepStatus(index, finishedCount),
        }))}
      />
    </Section>
  );
}
