import * as z from 'zod';

import { daySchema } from '../calendar/day';
import { type CommandTable, emptySchema } from '../commands/definition';
import { reasonSchema } from '../moderation/commands';
import { idSchema } from '../store/id';
import { createOptionalTextSchema, createRequiredTextSchema } from '../text/schemas';
import { currencySchema } from './currency';
import { PAYMENT_METHODS } from './documents';
import { readPayoutRef } from './payoutRef';
import { createPriceSchema } from './price';
import { unwrapParseResult } from './unwrapParseResult';

/** Far above any deal's total, and low enough that sums and fees stay exact integers. */
const MAX_MINOR_UNITS = 100_000_000_000;
const MAX_REFERENCE_LENGTH = 200;
const MAX_HOLDER_NAME_LENGTH = 70;
const MAX_URL_LENGTH = 500;

const amountSchema = createPriceSchema('Amount').max(MAX_MINOR_UNITS, 'Amount is too large');
const feeSchema = z.int('Fee is required').min(0).max(MAX_MINOR_UNITS, 'Fee is too large');
/** The fee that the screen showed. The command is refused if the server computes another. */
const shownFeeSchema = feeSchema.nullable().default(null);
const accountIdSchema = z.string('Choose an account').min(1, 'Choose an account').pipe(idSchema);
const methodSchema = z.enum(PAYMENT_METHODS, 'Choose a method');
const referenceSchema = createRequiredTextSchema('The reference', MAX_REFERENCE_LENGTH);
const payoutResultSchema = z.object({ payoutId: z.string() });

const payoutMethodSchema = z
  .object({
    method: methodSchema,
    reference: z.string('Enter where the money should go'),
    /** For a bank account. Empty when it is the member's display name. */
    holderName: createOptionalTextSchema('The name', MAX_HOLDER_NAME_LENGTH).default(''),
    /** For crypto, the operator's account that names the asset and the network. */
    accountId: idSchema.nullable().default(null),
  })
  .refine(({ method, accountId }) => method !== 'crypto' || accountId !== null, {
    path: ['accountId'],
    message: 'Choose a coin and network',
  })
  .transform(({ method, reference, holderName, accountId }, context) => ({
    method,
    reference: unwrapParseResult(readPayoutRef(method, reference), context, ['reference']),
    holderName: method === 'bank' ? holderName.replace(/\s+/g, ' ') : '',
    accountId: method === 'crypto' ? accountId : null,
  }));

export const moneyCommands = {
  publishOperatorSettings: {
    access: 'signedIn',
    input: emptySchema,
    result: emptySchema,
    skipsReceipt: true,
  },

  startPayment: {
    access: 'activeMember',
    input: z.object({
      dealId: idSchema,
      method: methodSchema,
      /** Null selects the method's first account in the deal's currency. */
      accountId: idSchema.nullable().default(null),
      /** The app URL that PayPal returns the buyer to. Null selects the first of the operator's app URLs. */
      returnUrl: z.string().max(MAX_URL_LENGTH).nullable().default(null),
      shownFee: shownFeeSchema,
    }),
    result: z.object({ paymentId: z.string(), approvalUrl: z.string().nullable() }),
  },
  refreshPayment: {
    access: 'member',
    input: z.object({ paymentId: idSchema }),
    result: emptySchema,
    skipsReceipt: true,
  },
  reportTransfer: {
    access: 'activeMember',
    input: z.object({ paymentId: idSchema, transferRef: referenceSchema }),
    result: emptySchema,
  },
  confirmTransfer: {
    access: 'moderator',
    input: z.object({ paymentId: idSchema, amount: amountSchema, transferRef: referenceSchema }),
    result: emptySchema,
  },
  rejectTransfer: {
    access: 'moderator',
    input: z.object({ paymentId: idSchema, reason: reasonSchema }),
    result: emptySchema,
  },

  // Profile setup saves the payout method before the profile exists.
  setPayoutMethod: {
    access: 'signedIn',
    input: payoutMethodSchema,
    result: emptySchema,
    requiresRecentSignIn: true,
  },
  withdrawBalance: {
    access: 'activeMember',
    input: z.object({
      currency: currencySchema,
      /** Includes the fee. Null withdraws everything. */
      amount: amountSchema.nullable().default(null),
      shownFee: shownFeeSchema,
    }),
    result: payoutResultSchema,
  },
  payOutBalance: {
    access: 'moderator',
    input: z.object({ memberId: idSchema, currency: currencySchema, reason: reasonSchema }),
    result: payoutResultSchema,
  },
  claimPayout: {
    access: 'moderator',
    input: z.object({ payoutId: idSchema }),
    /** Null for a PayPal payout, whose destination no moderator reads. */
    result: z.object({ payoutRef: z.string().nullable() }),
    skipsReceipt: true,
  },
  markPayoutSent: {
    access: 'moderator',
    input: z.object({ payoutId: idSchema, transferRef: referenceSchema }),
    result: emptySchema,
  },
  markPayoutFailed: {
    access: 'moderator',
    input: z.object({ payoutId: idSchema, reason: reasonSchema }),
    result: emptySchema,
  },
  markRefundReturned: {
    access: 'moderator',
    input: z.object({ refundId: idSchema, transferRef: referenceSchema }),
    result: emptySchema,
  },

  refreshBooks: { access: 'moderator', input: emptySchema, result: emptySchema, skipsReceipt: true },
  recordOperatorTransfer: {
    access: 'moderator',
    input: z
      .object({
        currency: currencySchema,
        fromAccountId: accountIdSchema,
        toAccountId: accountIdSchema,
        /** What arrived. The source also paid `fee`. */
        amount: amountSchema,
        fee: feeSchema.default(0),
        reason: reasonSchema,
      })
      .refine(({ fromAccountId, toAccountId }) => fromAccountId !== toAccountId, {
        path: ['toAccountId'],
        message: 'Choose two different accounts',
      }),
    result: emptySchema,
  },
  createLedgerExport: {
    access: 'moderator',
    input: z
      .object({ firstDay: daySchema, lastDay: daySchema })
      .refine(({ firstDay, lastDay }) => firstDay <= lastDay, {
        path: ['lastDay'],
        message: 'The last day cannot be before the first',
      }),
    result: z.object({ url: z.string() }),
    skipsReceipt: true,
  },
} satisfies CommandTable;
