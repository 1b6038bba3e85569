import { type ReactElement, useMemo, useState } from 'react';

import { OptionSheet, type SheetOption } from '@/components/ui';
import { searchCountries } from '@/shared/places/countries';

export interface CountrySelectionProps {
  /** An ISO 3166 alpha-2 code. */
  value: string | null;
  onChange: (countryCode: string | null) => void;
  /** Offers "Anywhere", whose value is `null`. */
  allowsAnywhere?: boolean;
}

interface CountrySheetProps extends CountrySelectionProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
}

export const ANYWHERE_OPTION: SheetOption = { value: 'anywhere', label: 'Anywhere' };

function buildOptions(query: string, allowsAnywhere: boolean): SheetOption[] {
  const countryOptions = searchCountries(query).map(({ code, name }) => ({ value: code, label: name }));
  const matchesAnywhere = ANYWHERE_OPTION.value.startsWith(query.trim().toLowerCase());
  return allowsAnywhere && matchesAnywhere ? [ANYWHERE_OPTION, ...countryOptions] : countryOptions;
}

export function CountrySheet({
  value,
  onChange,
  allowsAnywhere = false,
  onClose,
  ...sheet
}: CountrySheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const options = useMemo(
    () => (sheet.isOpen ? buildOptions(query, allowsAnywhere) : []),
    [sheet.isOpen, query, allowsAnywhere],
  );
  return (
    <OptionSheet
      {...sheet}
      onClose={() => {
        setQuery('');
        onClose();
      }}
      options={options}
      selectedValue={value ?? ANYWHERE_OPTION.value}
      onSelect={(option) => onChange(option === ANYWHERE_OPTION ? null : option.value)}
      search={{ label: 'Search countries', query, onChange: setQuery }}
      emptyMessage="No country matches. Try its English name."
    />
  );
}
