import type { TextFieldProps } from '@/components/ui';
import type { PaymentMethod } from '@/shared/money/documents';

export function getTransferRefFieldProps(
  method: PaymentMethod,
): Pick<TextFieldProps, 'label' | 'autoCapitalize' | 'autoCorrect'> {
  const label = method === 'crypto' ? 'Transaction hash' : 'Transaction number';
  return { label, autoCapitalize: 'none', autoCorrect: false };
}
