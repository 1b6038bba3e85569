import { writeSampleIds } from '@/dev/seed/sampleIds';
import { seedAdminQueues } from '@/dev/seed/seedAdminQueues';
import { SeedClock } from '@/dev/seed/seedClock';
import { seedHistory } from '@/dev/seed/seedHistory';
import { seedMarketplace } from '@/dev/seed/seedMarketplace';
import { type SeededMembers, seedMembers } from '@/dev/seed/seedMembers';
import { triggerSweep } from '@/dev/stack/triggerSweep';
import { DAY_MS, HOUR_MS } from '@/shared/limits';
import { sendText } from '@/test/scenarios/chat';
import { SAMPLE_PAYOUT_METHODS } from '@/test/scenarios/money';
import { followMember, requestFollow } from '@/test/scenarios/people';
import { adminFirestore } from '@/test/support/admin';

const HISTORY_LAG_MS = 28 * DAY_MS;
const MARKETPLACE_LAG_MS = 19 * HOUR_MS;
const UNREAD_MAX_AGE_MS = 5 * HOUR_MS;

async function seedPayoutMethods({ kenji, amara }: SeededMembers): Promise<void> {
  await kenji.runCommand('setPayoutMethod', SAMPLE_PAYOUT_METHODS.paypal);
  await amara.runCommand('setPayoutMethod', { method: 'bank', reference: 'GB33BUKB20201555555555' });
}

async function seedFollows({ lucia, kenji, amara, jonas, mateo, tomas }: SeededMembers): Promise<void> {
  await followMember(lucia, kenji);
  await followMember(lucia, tomas);
  await followMember(kenji, lucia);
  await followMember(kenji, amara);
  await followMember(mateo, kenji);
  await followMember(jonas, kenji);
  await requestFollow(mateo, jonas);
}

async function seedDirectChat({ lucia, kenji }: SeededMembers): Promise<void> {
  await sendText(kenji, { recipientId: lucia.id }, 'I have a free Sunday in Buenos Aires. Any record shops?');
  await sendText(lucia, { recipientId: kenji.id }, 'Try the fair at Parque Centenario, and go early.');
}

/** The app writes read marks directly, so no command does this. */
async function markOldInboxItemsRead(): Promise<void> {
  const oldItems = await adminFirestore
    .collection('inboxItems')
    .where('createdAt', '<', Date.now() - UNREAD_MAX_AGE_MS)
    .get();
  const batch = adminFirestore.batch();
  for (const { ref } of oldItems.docs) batch.update(ref, { isRead: true });
  await batch.commit();
}

/** Fills the empty emulators through the same commands that the app sends. */
export async function seedSampleData(): Promise<void> {
  const clock = new SeedClock();
  try {
    await clock.setLag(HISTORY_LAG_MS);
    const members = await seedMembers(clock);
    await seedPayoutMethods(members);
    const pastDealIds = await seedHistory(members, clock);
    await members.kenji.runCommand('withdrawBalance', { currency: 'USD', amount: 10_000 });
    // Completes the past trips.
    await triggerSweep();

    await clock.setLag(MARKETPLACE_LAG_MS);
    await seedFollows(members);
    await seedDirectChat(members);
    const marketplace = await seedMarketplace(members);
    const cases = await seedAdminQueues(members, marketplace);
    await markOldInboxItemsRead();
    writeSampleIds({ ...marketplace, ...cases, pastDealIds });
  } finally {
    await clock.setLag(0);
  }
}
