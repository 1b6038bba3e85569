import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { FillBagScreen } from '@/components/trips/bag/FillBagScreen';
import { useLiveList } from '@/hooks/data/useLiveList';
import { buildRequest, buildTrip } from '@/test/samples/tripDocuments';

const mockBlockedIds = new Set<string>();

jest.mock('expo-router', () => ({}));
jest.mock('@/hooks/data/useLiveList', () => ({ useLiveList: jest.fn() }));
jest.mock('@/hooks/people/useBlockedMemberIds', () => ({ useBlockedMemberIds: () => mockBlockedIds }));
jest.mock('@/hooks/useIsOffline', () => ({ useIsOffline: () => false }));

/** Renders the screen with `candidateCount` loaded requests that exceed the trip's capacity. Returns `loadMore`. */
async function renderWithoutMatches(candidateCount: number) {
  const loadMore = jest.fn();
  jest.mocked(useLiveList).mockReturnValue({
    items: Array.from({ length: candidateCount }, () => buildRequest({ unitWeightGrams: 2000 })),
    hasMore: true,
    loadMore,
    isLoading: false,
    isSynced: true,
    error: null,
    retry: jest.fn(),
  });
  await render(<FillBagScreen trip={buildTrip({ capacityKg: 1 })} />);
  return loadMore;
}

test('another page is read below 500 candidates', async () => {
  expect(await renderWithoutMatches(450)).toHaveBeenCalled();
});

test('the end of the list reads no page after 500 candidates', async () => {
  const loadMore = await renderWithoutMatches(500);
  await fireEvent(screen.getByText('Show more'), 'endReached');
  expect(loadMore).not.toHaveBeenCalled();
});
