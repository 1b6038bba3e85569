import type { Page } from '@playwright/test';

import { getEarliestCurrentDay, getUtcDay } from '@/shared/calendar/day';

export async function continueEditor(page: Page) {
  await page.getByRole('button', { name: 'Continue' }).click();
}

/** Opens the sheet of the button named `buttonName`, searches for `optionName` and picks the first match. */
export async function searchOption(page: Page, buttonName: RegExp, optionName: string) {
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByRole('dialog').getByRole('searchbox').fill(optionName);
  await page.getByRole('radio', { name: optionName }).first().click();
}

export async function completeItemStep(page: Page, title: string) {
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('button', { name: /^Category:/ }).click();
  await page.getByRole('radio', { name: 'Food' }).click();
  await continueEditor(page);
}

export async function chooseDeadline(page: Page) {
  const today = new Date(getEarliestCurrentDay(Date.now()));
  const dayNextMonth = getUtcDay(Date.UTC(today.getUTCFullYear(), today.getUTCMonth() + 1, 15));
  await page.getByRole('button', { name: /^Deadline:/ }).click();
  await page.getByRole('button', { name: 'Next month' }).click();
  await page.getByTestId(`day-${dayNextMonth}`).click();
}

export async function completeRequestDeliveryStep(page: Page) {
  await searchOption(page, /^Deliver to:/, 'Lisbon');
  await chooseDeadline(page);
  await continueEditor(page);
}

export async function fillPrices(page: Page, itemPrice: string, reward: string) {
  await page.getByRole('textbox', { name: 'Item price' }).fill(itemPrice);
  await page.getByRole('textbox', { name: 'Reward' }).fill(reward);
}
