import { type ReactElement, useState } from 'react';

import { Button, type FieldProps, OptionSheet, SelectField, type SheetOption } from '@/components/ui';
import { useMemberId } from '@/contexts/MemberIdContext';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import { useLiveList } from '@/hooks/data/useLiveList';
import type { Trip } from '@/shared/trips/documents';
import { formatTripDays, formatTripRoute } from '@/shared/trips/format';
import { buildOpenTripsQuery } from '@/shared/trips/queries';
import { formatWeight, getRemainingGrams } from '@/shared/trips/weight';

interface TripFieldProps extends FieldProps {
  /** The id of the selected trip. */
  value: string | null;
  onChange: (trip: Trip | null) => void;
}

interface TripOption extends SheetOption {
  trip: Trip | null;
}

const NO_TRIP_OPTION: TripOption = { value: 'none', label: 'No trip', trip: null };

function buildTripOption(trip: Trip): TripOption {
  const description = `${formatTripDays(trip)} · ${formatWeight(getRemainingGrams(trip))} free`;
  return { value: trip.id, label: formatTripRoute(trip), description, trip };
}

/** Selects one of the member's planned or active trips, or none. */
export function TripField({ value, onChange, ...field }: TripFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const trips = useLiveList(buildOpenTripsQuery(useMemberId()));
  const { data: selectedTrip } = useLiveDocument('trips', value);
  return (
    <>
      <SelectField
        {...field}
        value={selectedTrip && `${formatTripRoute(selectedTrip)}, ${formatTripDays(selectedTrip)}`}
        placeholder={NO_TRIP_OPTION.label}
        icon="airplane-outline"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={field.label}
        options={[...trips.items.map(buildTripOption), NO_TRIP_OPTION]}
        selectedValue={value ?? NO_TRIP_OPTION.value}
        onSelect={({ trip }) => onChange(trip)}
        footer={
          trips.hasMore ? <Button label="Show more" variant="quiet" onPress={trips.loadMore} /> : undefined
        }
      />
    </>
  );
}
