import type { Page } from '@playwright/test';

import { addDays, getUtcDay } from '@/shared/calendar/day';
import type { Place } from '@/shared/places/place';
import { selectCity, selectDay } from '@/test/browser/support/pickers';

/** Fills the trip editor with a trip that departs and arrives in five days, with "7,5" kg. */
export async function fillTripEditor(page: Page, from: Place, to: Place): Promise<void> {
  await selectCity(page, 'From', from);
  await selectCity(page, 'To', to);
  await selectDay(page, 'Departure', addDays(getUtcDay(Date.now()), 5));
  await page.getByRole('textbox', { name: 'Luggage space' }).fill('7,5');
}
