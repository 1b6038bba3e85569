import { type ReactElement, useState } from 'react';

import { CitySheet } from '@/components/places/CitySheet';
import { type PickerProps, SelectField } from '@/components/ui';
import { getCountryName } from '@/shared/places/countries';
import type { Place } from '@/shared/places/place';

interface CityFieldProps extends PickerProps {
  value: Place | null;
  onChange: (place: Place) => void;
}

export function CityField({ value, onChange, ...field }: CityFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        {...field}
        value={value && `${value.city}, ${getCountryName(value.country)}`}
        placeholder="Choose a city"
        icon="location-outline"
        onPress={() => setIsOpen(true)}
      />
      <CitySheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={field.label}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
