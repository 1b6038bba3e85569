import { expect, test } from '@/test/browser/support/fixtures';

test('Acceptance check 1: Home shows both prompts and no listings to a new member', async ({
  openMember,
}) => {
  const { page } = await openMember();

  await expect(page.getByRole('button', { name: 'Post a request' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add a trip' })).toBeVisible();
  await expect(page.getByText('No listings match')).toBeInViewport();
});
