import { disconnectBackend, goOffline, restoreConnection } from '@/test/browser/support/connection';
import { expect, test } from '@/test/browser/support/fixtures';

test('a signed-out visitor lands on Welcome', async ({ page }) => {
  await page.goto('/');
  await expect(page).toHaveURL('/welcome');
});

test('a link opens its tab for a signed-in member', async ({ openMember }) => {
  const { page } = await openMember({ route: '/deals' });
  await expect(page.getByRole('tab', { name: 'Deals', selected: true })).toBeVisible();
});

test('the Offline banner follows the connection', async ({ openMember }) => {
  const { page } = await openMember();
  const banner = page.getByRole('alert').getByText('Offline', { exact: true });
  await expect(page.getByRole('tab', { name: 'Explore' })).toBeVisible();

  await goOffline(page);
  await expect(banner).toBeVisible();

  await restoreConnection(page);
  await expect(banner).toBeHidden();
});

test('an unreachable server counts as offline', async ({ openMember }) => {
  const { page } = await openMember();
  await expect(page.getByRole('tab', { name: 'Explore' })).toBeVisible();

  await disconnectBackend(page);

  await expect(page.getByRole('alert').getByText('Offline', { exact: true })).toBeVisible();
});

test('a member stays signed in when the app restarts offline', async ({ openMember }) => {
  const { page } = await openMember();
  await expect(page.getByRole('tab', { name: 'Explore' })).toBeVisible();

  await goOffline(page);
  await page.reload();

  await expect(page.getByRole('tab', { name: 'Explore' })).toBeVisible();
});
