import type { Page } from '@playwright/test';

import { buildQuery } from '@/functions/src/store/read';
import { buildTravelerTripsQuery } from '@/shared/trips/queries';
import { disconnectBackend, goOffline, restoreConnection } from '@/test/browser/support/connection';
import { type BrowserMember, expect, test } from '@/test/browser/support/fixtures';
import { fillTripEditor } from '@/test/browser/trips/tripEditor';
import { LISBON, TOKYO } from '@/test/scenarios/places';
import { adminFirestore } from '@/test/support/admin';

const QUEUED_DRAFT_LABEL = 'Draft, waiting to publish';

async function countTrips(travelerId: string): Promise<number> {
  return (await buildQuery(adminFirestore, buildTravelerTripsQuery(travelerId)).get()).size;
}

async function createTripOffline(page: Page): Promise<void> {
  const addTripButton = page.getByRole('button', { name: 'Add a trip' });
  await expect(addTripButton).toBeVisible();
  await goOffline(page);
  await addTripButton.click();
  await fillTripEditor(page, TOKYO, LISBON);
  await page.getByRole('button', { name: 'Publish when online' }).click();
  await expect(page.getByText(QUEUED_DRAFT_LABEL)).toBeVisible();
}

async function expectOnePlannedTrip({ id, page }: BrowserMember): Promise<void> {
  await expect(page.getByRole('button', { name: /Tokyo.*Lisbon.*Planned.*7\.5 kg free/ })).toBeVisible();
  await expect(page.getByText(QUEUED_DRAFT_LABEL)).toBeHidden();
  expect(await countTrips(id)).toBe(1);
}

test('Acceptance check 10: a trip created offline is a draft, and is planned after reconnecting', async ({
  openMember,
}) => {
  const traveler = await openMember({ route: '/trips' });
  await createTripOffline(traveler.page);
  expect(await countTrips(traveler.id)).toBe(0);

  await restoreConnection(traveler.page);

  await expectOnePlannedTrip(traveler);
});

test('Acceptance check 10: the draft survives a reload before reconnecting', async ({ openMember }) => {
  const traveler = await openMember({ route: '/trips' });
  await createTripOffline(traveler.page);

  await traveler.page.reload();
  await expect(traveler.page.getByText(QUEUED_DRAFT_LABEL)).toBeVisible();
  await restoreConnection(traveler.page);

  await expectOnePlannedTrip(traveler);
});

test('Acceptance check 10: a lost reply still gives exactly one trip', async ({ openMember }) => {
  const traveler = await openMember({ route: '/trips/new' });
  const { page } = traveler;
  await fillTripEditor(page, TOKYO, LISBON);
  await page.route(
    '**/command',
    async (route) => {
      await route.fetch();
      await disconnectBackend(page);
      await route.abort('internetdisconnected');
    },
    { times: 1 },
  );

  await page.getByRole('button', { name: 'Publish trip' }).click();
  await expect(page.getByText(QUEUED_DRAFT_LABEL)).toBeVisible();
  expect(await countTrips(traveler.id)).toBe(1);
  await restoreConnection(page);

  await expectOnePlannedTrip(traveler);
});
