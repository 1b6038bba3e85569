import { beforeEach, expect, jest, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';

import { TripCapacityNotice } from '@/components/deals/terms/TripCapacityNotice';
import { useLiveDocument } from '@/hooks/data/useLiveDocument';
import { buildTrip } from '@/test/samples/tripDocuments';

jest.mock('expo-router', () => ({}));
jest.mock('@/hooks/data/useLiveDocument', () => ({ useLiveDocument: jest.fn() }));

const TRIP = buildTrip({ capacityKg: 10, reservedGrams: 8000 });

beforeEach(() => {
  jest
    .mocked(useLiveDocument)
    .mockReturnValue({ data: TRIP, isLoading: false, isSynced: true, error: null, retry: jest.fn() });
});

test('an item above the remaining capacity gets a warning with both weights', async () => {
  await render(<TripCapacityNotice tripId={TRIP.id} weightGrams={2500} />);
  expect(screen.queryByText(/about 2\.5\skg, and your trip has 2\skg free/)).not.toBeNull();
});

test('an item that equals the remaining capacity gets no warning', async () => {
  await render(<TripCapacityNotice tripId={TRIP.id} weightGrams={2000} />);
  expect(screen.toJSON()).toBeNull();
});
