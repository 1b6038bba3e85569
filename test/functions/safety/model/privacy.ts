import assert from 'node:assert/strict';
import { inspect } from 'node:util';

import type { Transition } from '@/test/functions/safety/model/step';
import { getCollectionName } from '@/test/functions/safety/model/storeView';
import { DISPLAY_NAME, type World } from '@/test/functions/safety/model/world';
import { buildTerms } from '@/test/scenarios/deals';
import { SAMPLE_PAYOUT_METHODS } from '@/test/scenarios/money';

/** Each private value, with the only collections that may contain it. */
const PRIVATE_VALUES: [value: string, collections: string[]][] = [
  [DISPLAY_NAME, ['users']],
  [buildTerms().handoverPlace, ['deals', 'termProposals']],
  ...Object.values(SAMPLE_PAYOUT_METHODS).map(({ reference }): [string, string[]] => [reference, []]),
];

function assertNoPrivateValue({ issuedCodes }: World, location: string, text: string) {
  for (const [value, collections] of PRIVATE_VALUES)
    assert(collections.includes(location) || !text.includes(value), `"${value}" appears in ${location}`);
  for (const { token } of issuedCodes)
    assert(!text.includes(token), `A handover token appears in ${location}`);
}

export function assertDocumentsArePrivate(world: World, { after, changedPaths }: Transition) {
  for (const path of changedPaths) {
    const collection = getCollectionName(path);
    const document = after.find(collection, path.slice(path.lastIndexOf('/') + 1));
    if (document) assertNoPrivateValue(world, collection, JSON.stringify(document));
  }
}

export function assertLogIsPrivate(world: World, logArguments: unknown[]) {
  assertNoPrivateValue(world, 'the log', inspect(logArguments, { depth: null }));
}
