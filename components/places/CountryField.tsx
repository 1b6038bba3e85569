import { type ReactElement, useState } from 'react';

import { ANYWHERE_OPTION, type CountrySelectionProps, CountrySheet } from '@/components/places/CountrySheet';
import { type FieldProps, SelectField } from '@/components/ui';
import { getCountryName } from '@/shared/places/countries';

export function CountryField({
  value,
  onChange,
  allowsAnywhere = false,
  ...field
}: FieldProps & CountrySelectionProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const emptyValueText = allowsAnywhere ? ANYWHERE_OPTION.label : null;
  return (
    <>
      <SelectField
        {...field}
        value={value ? getCountryName(value) : emptyValueText}
        placeholder="Choose a country"
        onPress={() => setIsOpen(true)}
      />
      <CountrySheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={field.label}
        value={value}
        onChange={onChange}
        allowsAnywhere={allowsAnywhere}
      />
    </>
  );
}
