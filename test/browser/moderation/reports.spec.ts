import { randomUUID } from 'node:crypto';

import { readDocument } from '@/functions/src/store/read';
import { setMemberRole } from '@/scripts/moderators/setMemberRole';
import { openQueuedCase, submitDecision, test } from '@/test/browser/moderation/fixtures';
import { expect } from '@/test/browser/support/fixtures';
import { fillField, findText, pressButton } from '@/test/browser/support/locators';
import { publishOffer } from '@/test/scenarios/listings';
import { adminAuth, adminFirestore } from '@/test/support/admin';

test('a member reports a listing, and a newly granted moderator takes it down and suspends its owner', async ({
  buyer,
  traveler,
  openMember,
  openPage,
}) => {
  const title = `Teapot ${randomUUID()}`;
  const offerId = await publishOffer(traveler, { title });
  const otherOfferId = await publishOffer(traveler);
  const { id, email, page } = await openMember({ displayName: 'Mara', route: '/admin' });

  await test.step('report', async () => {
    const buyerPage = await openPage(buyer, { route: `/offers/${offerId}` });
    await pressButton(buyerPage, 'Report');
    await pressButton(buyerPage, 'Scam or fraud');
    await fillField(buyerPage, 'Details', 'He asked me for a wire transfer.');
    await pressButton(buyerPage, 'Send report');
    await expect(buyerPage.getByText('Report sent')).toBeVisible();
  });

  await test.step('grant the role while Admin is open', async () => {
    await expect(findText(page, 'For moderators only')).toBeVisible();
    await adminAuth.updateUser(id, { emailVerified: true });
    await setMemberRole(
      { auth: adminAuth, firestore: adminFirestore },
      { email, role: 'moderator', reason: 'Joined the team.' },
    );
  });

  await test.step('take down', async () => {
    await openQueuedCase(page, title);
    await expect(findText(page, 'He asked me for a wire transfer.')).toBeVisible();
    await submitDecision(page, 'Take down', 'Payments must go through escrow.');
    await expect(findText(page, 'Decided: taken down')).toBeVisible();
    expect(await readDocument(adminFirestore, 'offers', offerId)).toMatchObject({ state: 'removed' });
  });

  await test.step('suspend', async () => {
    await submitDecision(page, 'Suspend the traveler', 'Asked a buyer to pay outside escrow.');
    await expect(findText(page, 'Kenji is suspended.')).toBeVisible();
    await expect
      .poll(() => readDocument(adminFirestore, 'offers', otherOfferId))
      .toMatchObject({ isHidden: true });
  });

  await test.step('read the log', async () => {
    await pressButton(page, 'Back');
    await page.getByRole('tab', { name: 'Log' }).click();
    await expect(findText(page, title)).toBeVisible();
  });
});
