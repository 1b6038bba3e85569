import type { Page } from '@playwright/test';

import type { Place } from '@/shared/places/place';
import { expect } from '@/test/browser/support/fixtures';

export async function selectCity(page: Page, label: string, { city }: Place): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${label}:`) }).click();
  await page.getByRole('searchbox', { name: 'Search cities' }).fill(city);
  await page
    .getByRole('radio', { name: new RegExp(`^${city}`) })
    .first()
    .click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function selectDay(page: Page, label: string, day: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${label}:`) }).click();
  const nextMonthButton = page.getByRole('button', { name: 'Next month' });
  await expect(nextMonthButton).toBeVisible();
  const dayButton = page.getByTestId(`day-${day}`);
  if (!(await dayButton.isVisible())) await nextMonthButton.click();
  await dayButton.click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
