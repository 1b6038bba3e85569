import { REFUSALS } from '@/shared/refusals';
import { expect, test } from '@/test/browser/support/fixtures';
import { fillField, findText, pressButton } from '@/test/browser/support/locators';
import { playDeal } from '@/test/scenarios/deals';
import { createMember } from '@/test/support/account';
import { adminFirestore } from '@/test/support/admin';

async function countProposals(proposerId: string) {
  return (await adminFirestore.collection('termProposals').where('proposerId', '==', proposerId).get()).size;
}

test('a command whose reply is lost shows Retry and takes effect once', async ({ openPage }) => {
  const [buyer, traveler] = await Promise.all([createMember(), createMember()]);
  const dealId = await playDeal(buyer, traveler, 'negotiating');
  const page = await openPage(traveler, { route: `/deals/${dealId}` });
  await pressButton(page, 'Propose terms');
  await fillField(page, 'Reward', '25');
  await page.route(
    '**/command',
    async (route) => {
      await route.fetch();
      await route.abort('internetdisconnected');
    },
    { times: 1 },
  );

  await pressButton(page, 'Send proposal');
  await expect(findText(page, REFUSALS.noReply)).toBeVisible();
  expect(await countProposals(traveler.id)).toBe(2);
  await pressButton(page, 'Retry');

  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await countProposals(traveler.id)).toBe(2);
});
