import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { CurrencyBooks } from '@/shared/money/booksDocuments';
import { createRefusal, REFUSALS } from '@/shared/refusals';
import { listSentInputs, pressButton } from '@/test/native/routes/appActions';
import { DATABASE_FIXTURE } from '@/test/native/routes/databaseFixture';
import { DEALS } from '@/test/native/routes/dealFixtures';
import { finishLoading, startApp, stopApp } from '@/test/native/routes/startApp';
import { callableMock, CallableRefusalError } from '@/test/native/support/fakeFirebase';
import { firestoreState } from '@/test/native/support/fakeFirestore';
import { buildSampleDeal, OPENED_AT, SAMPLE_TERMS } from '@/test/samples/deal';

jest.mock('expo-camera', () => ({ useCameraPermissions: () => [{ granted: false }] }));

const SECOND_PURCHASED_DEAL = buildSampleDeal({ id: 'secondPurchased', state: 'purchased', tripId: 'trip' });
const EMPTY_BOOKS: CurrencyBooks = { id: 'EUR', totals: [], paidOut: 0, updatedAt: OPENED_AT };

beforeEach(() => {
  jest.useFakeTimers({ now: OPENED_AT });
  firestoreState.collections = { ...DATABASE_FIXTURE, deals: [...DEALS, SECOND_PURCHASED_DEAL] };
  callableMock.mockReset().mockResolvedValue({});
});

afterEach(stopApp);

describe('the trip sheet', () => {
  beforeEach(() => startApp('/trips/trip/sheet', 'traveler'));

  test('opens the receipt form of a funded deal', async () => {
    await pressButton('Add receipt');
    expect(screen.queryByText('Photo of the receipt')).not.toBeNull();
  });

  test('marks every purchased deal in transit', async () => {
    await pressButton('Mark 2 deals in transit');
    await pressButton('Mark in transit');
    expect(listSentInputs('markInTransit')).toEqual([{ dealId: 'purchased' }, { dealId: 'secondPurchased' }]);
  });

  test('shows the refusal of the first deal that cannot be marked', async () => {
    await pressButton('Mark 2 deals in transit');
    callableMock.mockRejectedValueOnce(new CallableRefusalError(createRefusal('dealLockedByChargeback')));
    await pressButton('Mark in transit');
    expect(screen.queryByText(REFUSALS.dealLockedByChargeback)).not.toBeNull();
  });

  test('is shown again after Rating', async () => {
    await act(() => router.push('/deals/delivered/rating'));
    await finishLoading();
    await pressButton('Later');
    expect(screen.queryByText('Who to meet')).not.toBeNull();
  });

  test('opens the handover of a deal in transit', async () => {
    await pressButton('Scan QR');
    expect(screen.queryByText('Confirm handover')).not.toBeNull();
  });
});

describe('Make offer', () => {
  beforeEach(async () => {
    await startApp('/trips/trip/fill-bag', 'traveler');
    await pressButton('Make offer');
  });

  test('offers the handover place of another deal on the trip', async () => {
    await pressButton(SAMPLE_TERMS.handoverPlace);
    expect(screen.queryByDisplayValue(SAMPLE_TERMS.handoverPlace)).not.toBeNull();
  });

  test('names the invalid field beside its button', async () => {
    await pressButton('Send offer');
    expect(screen.queryByText('Check the handover place')).not.toBeNull();
  });
});

test.each([
  { state: 'funded', expectedSection: 'The item' },
  { state: 'in_transit', expectedSection: 'Handover' },
])('the first section of a deal in $state is “$expectedSection”', async ({ state, expectedSection }) => {
  await startApp(`/deals/${state}`, 'traveler');
  expect(screen.getAllByText(/^(The item|Handover|Total)$/)[0]?.children).toEqual([expectedSection]);
});

test('a disputed deal says that a scan does not release the money', async () => {
  await startApp('/deals/disputed', 'traveler');
  expect(screen.queryByText(/No QR or code can release it/)).not.toBeNull();
});

test('an IBAN is shown back in groups of four', async () => {
  await startApp('/wallet/payout-method', 'traveler');
  await fireEvent.press(screen.getByText('Bank transfer'));
  await fireEvent.changeText(screen.getByLabelText(/^IBAN/), 'de89370400440532013000');
  expect(screen.queryByText('DE89 3704 0044 0532 0130 00')).not.toBeNull();
});

test('recording an operator transfer refreshes the books', async () => {
  firestoreState.collections = { ...DATABASE_FIXTURE, books: [EMPTY_BOOKS] };
  await startApp('/admin?segment=books', 'moderator');
  await pressButton('Record a transfer');
  await fireEvent.press(within(screen.getByLabelText('From')).getByText('Operator’s own money'));
  await fireEvent.press(within(screen.getByLabelText('To')).getByText('PayPal'));
  await fireEvent.changeText(screen.getByLabelText(/^Amount that arrived/), '50');
  await fireEvent.changeText(screen.getByLabelText(/^Reason/), 'Starting balance');
  callableMock.mockClear();

  await pressButton('Record it');

  expect(callableMock.mock.calls.map(([{ name }]) => name)).toEqual([
    'recordOperatorTransfer',
    'refreshBooks',
  ]);
});
