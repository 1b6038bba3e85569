import { expect, test } from 'vitest';

import { buildRequestDocument } from '../../test/support/listingDocuments';
import { MAX_SEEN_LISTING_COUNT, SeenListings, summarizeListing } from './seenListings';

const summary = summarizeListing(buildRequestDocument({ title: 'Matcha' }), 0);

test('an edited listing is found by its new title only', () => {
  const seenListings = new SeenListings();
  seenListings.upsert(summary);
  seenListings.upsert({ ...summary, title: 'Teapot' });

  expect(seenListings.search('matcha')).toEqual([]);
  expect(seenListings.search('teapot')).toHaveLength(1);
});

test('evicts the oldest listings from the list and the index after 5,000 were seen', () => {
  const seenListings = new SeenListings();
  seenListings.upsert(summary);
  for (let index = 0; index < 5000; index += 1)
    seenListings.upsert({ ...summary, id: `id${index}`, title: 'Teapot' });

  expect(seenListings.listAll()).toHaveLength(MAX_SEEN_LISTING_COUNT);
  expect(seenListings.search('matcha')).toEqual([]);
});

test('a summary stays small whatever the length of the description and the link', () => {
  const request = buildRequestDocument({ description: 'x'.repeat(2000), productUrl: 'x'.repeat(2000) });
  expect(JSON.stringify(summarizeListing(request, 0)).length).toBeLessThan(1000);
});
