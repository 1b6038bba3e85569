import type { ReactElement } from 'react';

import { CommandButton } from '@/components/commands/CommandButton';
import { DiscardChangesGuard } from '@/components/commands/DiscardChangesGuard';
import { TripFields } from '@/components/trips/TripFields';
import { navigateBack, Notice, Screen, showToast } from '@/components/ui';
import { useCommand } from '@/hooks/commands/useCommand';
import { useLiveList } from '@/hooks/data/useLiveList';
import { useTripForm } from '@/hooks/trips/useTripForm';
import { buildTripDealsQuery } from '@/shared/deals/queries';
import { REFUSALS } from '@/shared/refusals';
import type { TripInput } from '@/shared/trips/commands';
import type { Trip } from '@/shared/trips/documents';
import { isTripOpen } from '@/shared/trips/states';

export function EditTripScreen({ trip }: { trip: Trip }): ReactElement {
  const command = useCommand('editTrip');
  const form = useTripForm(trip, command.refusal);
  const deals = useLiveList(buildTripDealsQuery(trip.travelerId, trip.id));

  async function saveTrip(input: TripInput): Promise<void> {
    if (!(await command.run({ ...input, tripId: trip.id }))) return;
    showToast('Trip updated', 'success');
    form.reset(form.getValues());
    navigateBack();
  }

  if (!isTripOpen(trip)) {
    return (
      <Screen title="Edit trip">
        <Notice message={REFUSALS.tripAlreadyEnded} />
      </Screen>
    );
  }

  return (
    <Screen
      title="Edit trip"
      footer={
        <CommandButton
          label="Save changes"
          command={command}
          onPress={() => void form.handleSubmit(saveTrip)()}
        />
      }
    >
      {deals.items.length > 0 && (
        <Notice message="We tell your buyers if the route or the days change. To move a meeting, propose a new time on its deal." />
      )}
      <TripFields form={form} />
      <DiscardChangesGuard hasChanges={form.formState.isDirty} />
    </Screen>
  );
}
