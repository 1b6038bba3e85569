import { type ReactElement, useState } from 'react';

import { type FieldProps, OptionSheet, SelectField, type SheetOption } from '@/components/ui';
import { useOperatorSettings } from '@/hooks/money/useOperatorSettings';
import { formatMethodList, listUsableMethods } from '@/shared/money/methods';
import type { OperatorSettings } from '@/shared/money/operatorSettings';
import { getCurrencyName, searchCurrencies } from '@/shared/money/searchCurrencies';

interface CurrencyFieldProps extends Partial<FieldProps> {
  value: string | null;
  onChange: (currency: string) => void;
}

/** Lists first the currencies that the most methods carry. */
function buildOptions(query: string, settings: OperatorSettings | null): SheetOption[] {
  return searchCurrencies(query)
    .map((code) => ({ code, methods: settings ? listUsableMethods(settings, code) : [] }))
    .sort((first, second) => second.methods.length - first.methods.length)
    .map(({ code, methods }) => {
      const description =
        methods.length > 0 ? `By ${formatMethodList(methods)}` : 'No payment method carries it';
      return {
        value: code,
        label: `${code} · ${getCurrencyName(code)}`,
        description: settings ? description : undefined,
      };
    });
}

export function CurrencyField({
  label = 'Currency',
  value,
  onChange,
  ...field
}: CurrencyFieldProps): ReactElement {
  const { data: settings } = useOperatorSettings();
  const [isOpen, setIsOpen] = useState(false);
  // Null until the sheet first opens, because naming every currency is slow on a phone.
  const [query, setQuery] = useState<string | null>(null);

  function openSheet(): void {
    setQuery('');
    setIsOpen(true);
  }

  return (
    <>
      <SelectField {...field} label={label} value={value} placeholder="Choose" onPress={openSheet} />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={query === null ? [] : buildOptions(query, settings)}
        selectedValue={value}
        onSelect={(option) => onChange(option.value)}
        search={{ label: 'Search currencies', query: query ?? '', onChange: setQuery }}
        emptyMessage="No currency matches. Try its three-letter code."
      />
    </>
  );
}
