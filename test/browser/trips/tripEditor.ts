import type { Page } from '@playwright/test';

import { addDays, getUtcDay } from '@/shared/calendar/day';
import type { Place } from '@/shared/places/place';
import { expect } from '@/test/browser/support/fixtures';

async function selectCity(page: Page, label: string, { city }: Place): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${label}:`) }).click();
  await page.getByRole('searchbox', { name: 'Search cities' }).fill(city);
  await page
    .getByRole('radio', { name: new RegExp(`^${city}`) })
    .first()
    .click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function selectDay(page: Page, label: string, day: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${label}:`) }).click();
  const nextMonthButton = page.getByRole('button', { name: 'Next month' });
  await expect(nextMonthButton).toBeVisible();
  const dayButton = page.getByTestId(`day-${day}`);
  if (!(await dayButton.isVisible())) await nextMonthButton.click();
  await dayButton.click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Fills the trip editor with a trip that departs and arrives in five days, with "7,5" kg. */
export async function fillTripEditor(page: Page, from: Place, to: Place): Promise<void> {
  await selectCity(page, 'From', from);
  await selectCity(page, 'To', to);
  await selectDay(page, 'Departure', addDays(getUtcDay(Date.now()), 5));
  await page.getByRole('textbox', { name: 'Luggage space' }).fill('7,5');
}
