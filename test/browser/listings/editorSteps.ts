import type { Page } from '@playwright/test';

import { addDays, getUtcDay } from '@/shared/calendar/day';
import { fillField, pressButton } from '@/test/browser/support/locators';
import { selectCity, selectDay } from '@/test/browser/support/pickers';
import { LISBON } from '@/test/scenarios/places';

export async function continueEditor(page: Page) {
  await pressButton(page, 'Continue');
}

export async function completeItemStep(page: Page, title: string) {
  await fillField(page, 'Title', title);
  await pressButton(page, /^Category:/);
  await page.getByRole('radio', { name: 'Food' }).click();
  await continueEditor(page);
}

export async function completeRequestDeliveryStep(page: Page) {
  await selectCity(page, 'Deliver to', LISBON);
  await selectDay(page, 'Deadline', addDays(getUtcDay(Date.now()), 20));
  await continueEditor(page);
}

export async function fillPrices(page: Page, itemPrice: string, reward: string) {
  await fillField(page, 'Item price', itemPrice);
  await fillField(page, 'Reward', reward);
}
