import { isValidBIC } from 'ibantools';
import * as z from 'zod';

import { PAYPAL_CURRENCIES } from '../../data/paypalCurrencies';
import { idSchema } from '../store/id';
import { currencySchema } from './currency';
import { readPayoutRef } from './payoutRef';
import { unwrapParseResult } from './unwrapParseResult';

/** The id of the operator's PayPal account, wherever an account id is expected. */
export const PAYPAL_ACCOUNT_ID = 'paypal';

/** Stands for the operator's own money outside the listed accounts, as a transfer's source or destination. */
export const EXTERNAL_ACCOUNT_ID = 'external';

const RESERVED_ACCOUNT_IDS = [PAYPAL_ACCOUNT_ID, EXTERNAL_ACCOUNT_ID];
const MAX_FEE_BASIS_POINTS = 2000;

const accountIdSchema = idSchema.refine(
  (id) => !RESERVED_ACCOUNT_IDS.includes(id),
  'This account id is reserved',
);
const nameSchema = z.string().trim().min(1).max(70);

const feeSchema = z
  .strictObject({
    basisPoints: z.int().min(0).max(MAX_FEE_BASIS_POINTS).default(0),
    /** Minor units, by currency. */
    fixed: z.record(currencySchema, z.int().min(0)).default({}),
  })
  .prefault({});

const methodFeesSchema = z.strictObject({ payment: feeSchema, payout: feeSchema }).prefault({});

const bankAccountSchema = z.strictObject({
  id: accountIdSchema,
  method: z.literal('bank'),
  currency: currencySchema,
  bankName: nameSchema,
  holder: nameSchema,
  accountNumber: z
    .string()
    .transform((text, context) => unwrapParseResult(readPayoutRef('bank', text), context)),
  bic: z.string().refine(isValidBIC, 'Expected a BIC').nullable().default(null),
});

const cryptoAccountSchema = z.strictObject({
  id: accountIdSchema,
  method: z.literal('crypto'),
  /** The currency that `asset` is pegged to. */
  currency: currencySchema,
  asset: nameSchema,
  network: nameSchema,
  address: z.string().transform((text, context) => unwrapParseResult(readPayoutRef('crypto', text), context)),
});

/** The operator's accounts and fees. Each account both receives payments and sends payouts. */
export const operatorSettingsSchema = z.strictObject({
  paypalCurrencies: z
    .array(currencySchema.refine((code) => PAYPAL_CURRENCIES.has(code), 'Expected a PayPal currency'))
    .default([...PAYPAL_CURRENCIES]),
  accounts: z
    .array(z.discriminatedUnion('method', [bankAccountSchema, cryptoAccountSchema]))
    .refine(
      (accounts) => new Set(accounts.map(({ id }) => id)).size === accounts.length,
      'Account ids must be unique',
    )
    .default([]),
  fees: z
    .strictObject({ paypal: methodFeesSchema, bank: methodFeesSchema, crypto: methodFeesSchema })
    .prefault({}),
});

export type OperatorSettings = z.infer<typeof operatorSettingsSchema>;
export type ReceivingAccount = OperatorSettings['accounts'][number];
