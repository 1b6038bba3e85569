import type { ReactElement } from 'react';

import { StatementCard } from '@/components/moderation/disputes/StatementCard';
import { ListStatus, Notice, Section, Text } from '@/components/ui';
import { useLiveList } from '@/hooks/data/useLiveList';
import { listRolesWithoutStatement } from '@/shared/moderation/disputes';
import type { Dispute } from '@/shared/moderation/documents';
import { buildDisputeStatementsQuery } from '@/shared/moderation/queries';

/** The opening reason and every later statement, oldest first. Both parties and the moderator see the same. */
export function DisputeStatements({ dispute }: { dispute: Dispute }): ReactElement {
  const statements = useLiveList(buildDisputeStatementsQuery(dispute.id));
  const { openedBy, reason, evidence, createdAt } = dispute;
  return (
    <Section title="Statements">
      {openedBy ? (
        <StatementCard
          dispute={dispute}
          statement={{ ownerId: openedBy, text: reason, photoIds: evidence, createdAt }}
        />
      ) : (
        <Notice tone="neutral" icon="time-outline" title="Valisa opened this dispute" message={reason} />
      )}
      {statements.items.map((statement) => (
        <StatementCard key={statement.id} dispute={dispute} statement={statement} />
      ))}
      <ListStatus list={statements} />
      {listRolesWithoutStatement(dispute).map((role) => (
        <Text key={role} variant="small" tone="secondary">
          The {role} has given no statement.
        </Text>
      ))}
    </Section>
  );
}
