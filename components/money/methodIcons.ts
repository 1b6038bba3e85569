import type { IconName } from '@/components/ui';
import type { PaymentMethod } from '@/shared/money/documents';

export const METHOD_ICONS: Record<PaymentMethod, IconName> = {
  paypal: 'logo-paypal',
  bank: 'business-outline',
  crypto: 'cube-outline',
};
