import * as z from 'zod';

import { localTimeSchema } from '../calendar/day';
import { type CommandTable, emptySchema } from '../commands/definition';
import { LIMITS } from '../limits';
import { currencySchema } from '../money/currency';
import { createPriceSchema, findPriceCapMessage, quantitySchema } from '../money/price';
import { idSchema } from '../store/id';
import { normalizeDigits } from '../text/digits';
import { createOptionalTextSchema, createRequiredTextSchema } from '../text/schemas';

export const HANDOVER_CODE_LENGTH = 6;

const CODE_MESSAGE = `Enter the ${HANDOVER_CODE_LENGTH} digits from the buyer’s screen`;
const STARS_MESSAGE = 'Choose from 1 to 5 stars';
const PRICE_LABELS = { itemPrice: 'Item price', reward: 'Reward' };
const MAX_SECRET_LENGTH = 100;

const termsSchema = z.object({
  itemPrice: createPriceSchema(PRICE_LABELS.itemPrice),
  reward: createPriceSchema(PRICE_LABELS.reward),
  handoverPlace: createRequiredTextSchema('Handover place', LIMITS.handoverPlaceLength),
  handoverLocalTime: localTimeSchema,
});
export type TermsInput = z.infer<typeof termsSchema>;

/** Adds the price cap, which depends on the currency of the listing and so cannot be in a command's schema. */
export function createTermsSchema(currency: string): typeof termsSchema {
  return termsSchema.superRefine((terms, context) => {
    for (const field of ['itemPrice', 'reward'] as const) {
      const message = findPriceCapMessage(PRICE_LABELS[field], terms[field], currency);
      if (message) context.addIssue({ code: 'custom', path: [field], message });
    }
  });
}

/** Accepts the digits of any script, grouped by spaces or dashes. */
export const handoverCodeSchema = z
  .string(CODE_MESSAGE)
  .max(MAX_SECRET_LENGTH, CODE_MESSAGE)
  .transform((text) => normalizeDigits(text).replace(/[\s\p{Pd}]/gu, ''))
  .pipe(z.string().length(HANDOVER_CODE_LENGTH, CODE_MESSAGE).regex(/^\d+$/, CODE_MESSAGE));

export const ratingSchema = z.object({
  stars: z.int(STARS_MESSAGE).min(1, STARS_MESSAGE).max(5, STARS_MESSAGE),
  text: createOptionalTextSchema('Your review', LIMITS.ratingTextLength).default(''),
});

/** `expectedItem` is what the member priced. The deal is refused if the listing has since been edited to differ. */
const openingTermsSchema = termsSchema.extend({
  expectedItem: z.object({ currency: currencySchema, quantity: quantitySchema }).nullable().default(null),
});
const dealIdSchema = z.object({ dealId: idSchema });
const proposalAnswerSchema = dealIdSchema.extend({ proposalId: idSchema });
const meetingSchema = dealIdSchema.extend({ localTime: localTimeSchema });
/** `proposalId` is null when the member already had an active deal on the listing, which is left as it is. */
const openedDealSchema = dealIdSchema.extend({ proposalId: idSchema.nullable() });

export const dealCommands = {
  makeOffer: {
    access: 'activeMember',
    input: openingTermsSchema.extend({ requestId: idSchema, tripId: idSchema.nullable().default(null) }),
    result: openedDealSchema,
    rateLimit: 'conversations',
  },
  buyItem: {
    access: 'activeMember',
    input: openingTermsSchema.extend({ offerId: idSchema, quantity: quantitySchema }),
    result: openedDealSchema,
    rateLimit: 'conversations',
  },
  /** `dealId` is a cancelled deal, whose parties and listing the new deal has. */
  repeatDeal: {
    access: 'activeMember',
    input: openingTermsSchema.extend(dealIdSchema.shape),
    result: openedDealSchema,
    rateLimit: 'conversations',
  },
  proposeTerms: {
    access: 'activeMember',
    input: termsSchema.extend(dealIdSchema.shape),
    result: z.object({ proposalId: idSchema }),
  },
  acceptTerms: { access: 'activeMember', input: proposalAnswerSchema, result: emptySchema },
  rejectTerms: { access: 'member', input: proposalAnswerSchema, result: emptySchema },
  /** `confirmsRefund` says that the member saw a funded deal when they confirmed. */
  cancelDeal: {
    access: 'member',
    input: dealIdSchema.extend({ confirmsRefund: z.boolean().default(false) }),
    result: emptySchema,
  },
  uploadProof: { access: 'member', input: dealIdSchema.extend({ photoId: idSchema }), result: emptySchema },
  markInTransit: { access: 'member', input: dealIdSchema, result: emptySchema },
  proposeMeeting: { access: 'member', input: meetingSchema, result: emptySchema },
  /** `localTime` is the proposed time that the member saw. */
  answerMeeting: {
    access: 'member',
    input: meetingSchema.extend({ isAccepted: z.boolean() }),
    result: emptySchema,
  },
  issueHandoverCode: {
    access: 'member',
    input: dealIdSchema,
    result: z.object({ token: z.string(), code: z.string() }),
    skipsReceipt: true,
  },
  allowHandoverCodes: { access: 'member', input: dealIdSchema, result: emptySchema },
  confirmHandoverByToken: {
    access: 'member',
    input: dealIdSchema.extend({ token: z.string().max(MAX_SECRET_LENGTH) }),
    result: emptySchema,
  },
  confirmHandoverByCode: {
    access: 'member',
    input: dealIdSchema.extend({ code: handoverCodeSchema }),
    result: emptySchema,
  },
  rateDeal: { access: 'member', input: ratingSchema.extend(dealIdSchema.shape), result: emptySchema },
} satisfies CommandTable;
