import assert from 'node:assert/strict';

import { EMPTY_BALANCE } from '@/shared/money/documents';
import type { CollectionName } from '@/shared/store/collections';
import type { TestBackend } from '@/test/functions/support/testBackend';
import { playDeal } from '@/test/scenarios/deals';

/** The total of the default deal, in euro cents, and the sample PayPal fee on it. */
export const TOTAL = 12_000;
export const PAYPAL_FEE = 682;

type PlayArguments = Parameters<typeof playDeal>;

export async function setUpDeal(server: TestBackend, state: PlayArguments[2], options?: PlayArguments[3]) {
  const [buyer, traveler, moderator] = await Promise.all([
    server.createMember(),
    server.createMember(),
    server.createMember({ isModerator: true }),
  ]);
  return { buyer, traveler, moderator, dealId: await playDeal(buyer, traveler, state, options) };
}

export async function requireDocument<Name extends CollectionName>(
  server: TestBackend,
  collection: Name,
  id: string | null,
) {
  const document = id && (await server.readDocument(collection, id));
  assert(document, `${collection}/${id} does not exist`);
  return document;
}

/** Reads a deal's state and its current Payment. */
export async function readDealMoney(server: TestBackend, dealId: string) {
  const { state, paymentId } = await requireDocument(server, 'deals', dealId);
  return { state, ...(await requireDocument(server, 'payments', paymentId)) };
}

export async function readBalance(server: TestBackend, member: { id: string }) {
  return (await server.readDocument('wallets', member.id))?.balances.EUR ?? EMPTY_BALANCE;
}

export function getOnlyItem<Item>(items: Item[]) {
  const [item] = items;
  assert(item && items.length === 1, `Expected one item, got ${items.length}`);
  return item;
}

export function openChargeback(server: TestBackend) {
  return server.paypal.openChargeback(getOnlyItem(server.paypal.getRecords().captures).id);
}
