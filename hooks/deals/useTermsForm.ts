import type { UseFormReturn } from 'react-hook-form';

import { useSchemaForm } from '@/hooks/commands/useSchemaForm';
import { useDeviceRegion } from '@/hooks/useDeviceRegion';
import { createTermsSchema } from '@/shared/deals/commands';
import type { TermsDraft } from '@/shared/deals/termsDraft';
import { formatAmountInput, readAmount } from '@/shared/money/amount';
import { quantitySchema } from '@/shared/money/price';
import type { Refusal } from '@/shared/refusals';
import { idSchema } from '@/shared/store/id';

interface TermsValues extends Omit<TermsDraft, 'itemPrice' | 'reward'> {
  itemPrice: string;
  reward: string;
}

export type TermsForm = UseFormReturn<TermsValues, unknown, TermsDraft>;

export function useTermsForm(draft: TermsDraft, currency: string, refusal: Refusal | null): TermsForm {
  const { locale } = useDeviceRegion();
  return useSchemaForm<TermsValues, TermsDraft>({
    schema: createTermsSchema(currency).safeExtend({ quantity: quantitySchema, tripId: idSchema.nullable() }),
    defaultValues: {
      ...draft,
      itemPrice: formatAmountInput(draft.itemPrice, currency, locale),
      reward: formatAmountInput(draft.reward, currency, locale),
    },
    parseFields: ({ itemPrice, reward }) => ({
      itemPrice: readAmount(itemPrice, currency, locale),
      reward: readAmount(reward, currency, locale),
    }),
    refusal,
  });
}
