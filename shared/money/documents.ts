export type PaymentMethod = 'paypal' | 'bank' | 'crypto';
export type PaymentStatus = 'pending' | 'held' | 'released' | 'refunded' | 'failed';

/** One attempt to pay a deal into escrow. */
export interface Payment {
  id: string;
  dealId: string;
  method: PaymentMethod;
  providerRef: string | null;
  amount: number;
  currency: string;
  status: PaymentStatus;
  events: { at: number; type: string }[];
}

export interface MoneyCollections {
  payments: Payment;
}
