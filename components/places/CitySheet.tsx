import { type ReactElement, useMemo, useState } from 'react';

import { Button, FieldMessage, OptionSheet, type SheetOption } from '@/components/ui';
import { type CitySearch, useCitySearch } from '@/hooks/places/useCitySearch';
import { getCountryName } from '@/shared/places/countries';
import { createUnlistedPlace, type Place, placeSchema } from '@/shared/places/place';
import type { CityResult } from '@/shared/places/searchCities';

interface CitySheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  value: Place | null;
  onChange: (place: Place) => void;
}

function getPlaceKey({ city, location }: Place): string {
  return `${city}/${location.latitude}/${location.longitude}`;
}

function buildOption({ place, region }: CityResult): SheetOption & { place: Place } {
  const countryName = getCountryName(place.country);
  const description = region && region !== place.city ? `${region}, ${countryName}` : countryName;
  return { value: getPlaceKey(place), label: place.city, description, place };
}

function getEmptyMessage(
  status: CitySearch['status'],
  hasQuery: boolean,
  unlistedTown: string | null,
): string {
  if (status === 'loading') return 'Loading cities…';
  if (status === 'failed') return 'The list of cities didn’t load. Check your connection and retry.';
  if (unlistedTown === null) {
    return hasQuery
      ? 'No city matches. Try another spelling, or add your town below.'
      : 'Type a city’s name. You can add its country or state, like “Portland, Maine”.';
  }
  return hasQuery
    ? 'No city matches. Try a larger one nearby.'
    : `Search for a larger city near ${unlistedTown}, in the same country. We use it for local time and to match trips.`;
}

/** Picks a listed city, or takes an unlisted town's name and then asks for a listed city nearby. */
export function CitySheet({ isOpen, onClose, title, value, onChange }: CitySheetProps): ReactElement {
  const citySearch = useCitySearch();
  const [query, setQuery] = useState('');
  const [unlistedTown, setUnlistedTown] = useState<string | null>(null);
  const searchCities = citySearch.status === 'ready' ? citySearch.searchCities : null;
  const options = useMemo(() => searchCities?.(query).map(buildOption) ?? [], [searchCities, query]);
  const hasQuery = query.trim() !== '';

  function showStep(nextUnlistedTown: string | null, nextQuery: string): void {
    setUnlistedTown(nextUnlistedTown);
    setQuery(nextQuery);
  }

  function renderFooter(): ReactElement | null {
    if (citySearch.status === 'failed') return <Button label="Retry" onPress={citySearch.retry} />;
    if (unlistedTown !== null) {
      return (
        <Button label="Change the town’s name" variant="quiet" onPress={() => showStep(null, unlistedTown)} />
      );
    }
    if (citySearch.status === 'loading' || !hasQuery) return null;

    const townName = placeSchema.shape.city.safeParse(query);
    if (!townName.success) return <FieldMessage error={townName.error.issues[0]?.message} />;
    return (
      <Button
        label={`Not listed? Add “${townName.data}”`}
        variant="quiet"
        onPress={() => showStep(townName.data, '')}
      />
    );
  }

  return (
    <OptionSheet
      isOpen={isOpen}
      onClose={() => {
        showStep(null, '');
        onClose();
      }}
      title={unlistedTown === null ? title : 'Nearest city'}
      options={options}
      selectedValue={value && getPlaceKey(value)}
      onSelect={({ place }) =>
        onChange(unlistedTown === null ? place : createUnlistedPlace(unlistedTown, place))
      }
      search={{ label: 'Search cities', query, onChange: setQuery }}
      emptyMessage={getEmptyMessage(citySearch.status, hasQuery, unlistedTown)}
      footer={renderFooter()}
    />
  );
}
