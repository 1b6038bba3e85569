import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { CommandConfirmSheet } from '@/components/commands/CommandConfirmSheet';
import { ListRow, RowGroup, showToast } from '@/components/ui';
import { useCommand } from '@/hooks/commands/useCommand';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { Deal } from '@/shared/deals/documents';
import { UNFUNDED_STATES } from '@/shared/deals/states';
import { REFUSALS } from '@/shared/refusals';
import { formatCount } from '@/shared/text/formatCount';
import type { Trip } from '@/shared/trips/documents';
import { isTripOpen } from '@/shared/trips/states';

interface TripActionsProps {
  trip: Trip;
  activeDeals: Deal[];
  hasOffers: boolean;
}

function describeConsequences({ activeDeals, hasOffers }: TripActionsProps): string {
  const unfundedCount = activeDeals.filter(({ state }) => UNFUNDED_STATES.includes(state)).length;
  const fundedCount = activeDeals.length - unfundedCount;
  const sentences = [
    unfundedCount > 0 && `This ends ${formatCount(unfundedCount, 'unpaid deal')}.`,
    fundedCount > 0 &&
      `You still have ${formatCount(fundedCount, 'funded deal')} to deliver or refund. We tell each buyer that the trip is off.`,
    hasOffers && 'The items you offer on this trip are removed.',
    'You cannot undo this.',
  ];
  return sentences.filter(Boolean).join(' ');
}

/** Cancel and Delete, each with its confirmation. */
export function TripActions(props: TripActionsProps): ReactElement {
  const { trip, activeDeals } = props;
  const isOffline = useIsOffline();
  const [openSheet, setOpenSheet] = useState<'cancel' | 'delete' | null>(null);
  const cancelCommand = useCommand('cancelTrip');
  const deleteCommand = useCommand('deleteTrip');
  const hasActiveDeal = activeDeals.length > 0;
  const deletionNote = hasActiveDeal ? REFUSALS.tripHasActiveDeal : undefined;

  async function cancelTrip(): Promise<void> {
    if (!(await cancelCommand.run({ tripId: trip.id }))) return;
    setOpenSheet(null);
    showToast('Trip cancelled', 'info');
  }

  async function deleteTrip(): Promise<void> {
    if (!(await deleteCommand.run({ tripId: trip.id }))) return;
    setOpenSheet(null);
    showToast('Trip deleted', 'info');
    router.dismissTo('/trips');
  }

  const sheetProps = {
    message: describeConsequences(props),
    cancelLabel: 'Keep trip',
    isDestructive: true,
    onClose: () => setOpenSheet(null),
  };

  return (
    <>
      <RowGroup footnote={isOffline ? REFUSALS.offline : deletionNote}>
        {isTripOpen(trip) && (
          <ListRow
            title="Cancel trip"
            icon="close-circle-outline"
            isDestructive
            isDisabled={isOffline}
            onPress={() => setOpenSheet('cancel')}
          />
        )}
        <ListRow
          title="Delete trip"
          icon="trash-outline"
          isDestructive
          isDisabled={isOffline || hasActiveDeal}
          onPress={() => setOpenSheet('delete')}
        />
      </RowGroup>
      <CommandConfirmSheet
        {...sheetProps}
        isOpen={openSheet === 'cancel'}
        title="Cancel this trip?"
        confirmLabel="Cancel trip"
        command={cancelCommand}
        onConfirm={() => void cancelTrip()}
      />
      <CommandConfirmSheet
        {...sheetProps}
        isOpen={openSheet === 'delete'}
        title="Delete this trip?"
        confirmLabel="Delete trip"
        command={deleteCommand}
        onConfirm={() => void deleteTrip()}
      />
    </>
  );
}
