import type { ReactElement } from 'react';

import { CommandButton } from '@/components/commands/CommandButton';
import { Notice } from '@/components/ui';
import { useCommand } from '@/hooks/commands/useCommand';
import type { Deal } from '@/shared/deals/documents';
import { areCodesLocked, isCodeVoided } from '@/shared/deals/guards';
import { formatCount } from '@/shared/text/formatCount';

/** Tells the buyer about the wrong codes that the traveler has typed, and lets them allow codes again. */
export function WrongCodesNotice({ deal }: { deal: Deal }): ReactElement | null {
  const allowCodes = useCommand('allowHandoverCodes');
  const title = `The traveler typed ${formatCount(deal.wrongAttemptsOnDeal, 'wrong code')}`;

  if (areCodesLocked(deal)) {
    return (
      <>
        <Notice
          tone="warning"
          title={title}
          message="Only the QR works now. Allow codes again only if you are together and their camera does not work."
        />
        <CommandButton
          label="Allow codes again"
          variant="secondary"
          command={allowCodes}
          onPress={() => void allowCodes.run({ dealId: deal.id })}
        />
      </>
    );
  }
  if (isCodeVoided(deal))
    return (
      <Notice
        tone="warning"
        message="The typed code stopped working after too many wrong tries. Refresh to get a new one."
      />
    );
  return deal.wrongAttemptsOnDeal > 0 ? <Notice tone="warning" message={`${title}.`} /> : null;
}
