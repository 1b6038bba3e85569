import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { draftStore } from '@/services/drafts/draftStore';
import { LIMITS } from '@/shared/limits';
import { NO_FILTERS } from '@/shared/listings/filters';
import { REFUSALS } from '@/shared/refusals';
import { listSentInputs, pressButton } from '@/test/native/routes/appActions';
import { DATABASE_FIXTURE } from '@/test/native/routes/databaseFixture';
import { finishLoading, startApp, stopApp } from '@/test/native/routes/startApp';
import { callableMock } from '@/test/native/support/fakeFirebase';
import { firestoreState } from '@/test/native/support/fakeFirestore';
import { buildSampleDeal, OPENED_AT } from '@/test/samples/deal';
import { buildOfferDocument } from '@/test/support/listingDocuments';

// In jest-expo's mock, `randomUUID` returns undefined.
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));

const OFFER = buildOfferDocument({ id: 'offer', title: 'Cast iron teapot', currency: 'GBP' });

function replaceCollections(collections: typeof firestoreState.collections) {
  firestoreState.collections = { ...firestoreState.collections, ...collections };
}

async function fillField(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await finishLoading();
}

async function openRoute(url: string) {
  await act(() => router.push(url));
  await finishLoading();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: OPENED_AT });
  await AsyncStorage.clear();
  firestoreState.collections = { ...DATABASE_FIXTURE, offers: [OFFER] };
  callableMock.mockReset().mockResolvedValue({});
});

afterEach(stopApp);

describe('a new listing', () => {
  test('takes its title from a search without matches', async () => {
    await startApp('/', 'buyer');
    await fillField('Search listings', 'Xylophone & mallets, 100%');
    await pressButton('Ask travelers for it');
    expect(screen.getByLabelText('Title').props.value).toBe('Xylophone & mallets, 100%');
  });

  test('starts with the destination and currency of the previous one', async () => {
    callableMock.mockResolvedValue({ offerId: OFFER.id });
    await startApp('/offers/new?sourceId=offer', 'traveler');
    for (const label of ['Continue', 'Continue', 'Continue', 'Publish']) await pressButton(label);

    await openRoute('/offers/new');
    await fillField('Title', 'Tea caddy');
    expect(draftStore.getState().drafts).toMatchObject([
      { values: { currency: 'GBP', destination: { city: OFFER.destCity } } },
    ]);
  });
});

describe('editing a request', () => {
  beforeEach(() => startApp('/requests/request/edit', 'buyer'));

  test('saves a new reward with one press', async () => {
    await fillField('Reward', '25,50');
    await pressButton('Save changes');
    expect(listSentInputs('editRequest')).toMatchObject([{ requestId: 'request', reward: 2550 }]);
  });

  test('sends nothing while a field is invalid', async () => {
    await fillField('Reward', '0');
    await pressButton('Save changes');
    expect(screen.queryAllByText('Reward must be greater than 0')).not.toHaveLength(0);
    expect(listSentInputs('editRequest')).toEqual([]);
  });
});

describe('My listings', () => {
  test.each([
    [2, '2 offers'],
    [7, '5+ offers'],
  ])('labels a request that has %i offers "%s"', async (dealCount, expectedLabel) => {
    const deals = Array.from({ length: dealCount }, (_, index) =>
      buildSampleDeal({ id: `deal${index}`, state: 'negotiating', requestId: 'request' }),
    );
    replaceCollections({ deals });
    await startApp('/listings/mine', 'buyer');
    expect(screen.queryByText(expectedLabel)).not.toBeNull();
  });

  test('shows no load error below a draft while offline', async () => {
    await startApp('/requests/new', 'buyer');
    await fillField('Title', 'Tea caddy');
    await stopApp();
    await startApp('/listings/mine', 'buyer', { isOffline: true });
    expect(screen.queryByText('Tea caddy')).not.toBeNull();
    expect(screen.queryByText(/not saved on your phone yet/)).toBeNull();
  });
});

describe('a chat that is opened from a listing', () => {
  beforeEach(async () => {
    await startApp('/offers/offer', 'buyer');
    await pressButton('Message');
  });

  test('names the listing in the composer', () => {
    expect(screen.queryByDisplayValue('About “Cast iron teapot”: ')).not.toBeNull();
  });

  test('keeps the text that was typed before', async () => {
    await fillField('Message', 'Do you also have');
    await pressButton('Back');
    await pressButton('Message');
    expect(screen.queryByDisplayValue('Do you also have')).not.toBeNull();
  });
});

test.each([
  ['agreed', 'buyer', 'Pay into escrow'],
  ['in_transit', 'buyer', 'Show QR'],
  ['in_transit', 'traveler', 'Scan QR'],
])('the chat of a deal that is %s offers the %s "%s"', async (dealId, memberId, expectedLabel) => {
  await startApp(`/deals/${dealId}/chat`, memberId);
  expect(screen.queryByRole('button', { name: expectedLabel })).not.toBeNull();
});

test('empty suggestions are requested again after a visit to the interests', async () => {
  callableMock.mockResolvedValue({ suggestions: [] });
  await startApp('/people', 'traveler');
  await pressButton('Add interests');
  callableMock.mockResolvedValue({ suggestions: [{ memberId: 'buyer', reasons: ['Also likes tea'] }] });
  await pressButton('Back');
  expect(screen.queryByText('Also likes tea')).not.toBeNull();
});

test('saving a listing beyond the limit is refused', async () => {
  const listingPaths = Array.from({ length: LIMITS.savedListingCount }, (_, index) => `offers/${index}`);
  const savedListings = [{ id: 'buyer', ownerId: 'buyer', listingPaths }];
  replaceCollections({ savedListings });
  await startApp('/offers/offer', 'buyer');
  await pressButton('Save Cast iron teapot');
  expect(screen.queryByText(REFUSALS.savedListingsFull)).not.toBeNull();
});

test('saving a search beyond the limit is refused', async () => {
  const savedSearches = Array.from({ length: LIMITS.savedSearchCount }, (_, index) => ({
    id: `buyer_${index}`,
    ownerId: 'buyer',
    query: `camera ${index}`,
    filters: NO_FILTERS,
  }));
  replaceCollections({ savedSearches });
  await startApp('/', 'buyer');
  await fillField('Search listings', 'teapot');
  await pressButton('Save search');
  expect(screen.queryByText(REFUSALS.savedSearchesFull)).not.toBeNull();
});
