import { renderPicture } from '@/dev/seed/renderPictures';
import type { SeededMarketplace } from '@/dev/seed/seedMarketplace';
import type { SeededMembers } from '@/dev/seed/seedMembers';
import { openDispute, submitReport, suspendMember } from '@/test/scenarios/moderation';
import { uploadPhoto } from '@/test/scenarios/photos';

export interface SeededCases {
  disputeId: string;
  reportCaseId: string;
}

async function seedDecidedDispute({ lucia, noor }: SeededMembers, dealId: string): Promise<void> {
  const disputeId = await openDispute(lucia, dealId, {
    reason: 'The workshop says that this frame is no longer made.',
  });
  await noor.runCommand('decideDispute', {
    disputeId,
    decision: 'refund',
    reason: 'The item cannot be bought, and the traveler has spent nothing.',
  });
}

async function seedOpenDispute({ valentina, kenji }: SeededMembers, dealId: string): Promise<string> {
  const disputeId = await openDispute(valentina, dealId, {
    reason: 'I asked for the 38 mm watch, and the receipt does not say which size this is.',
  });
  await kenji.runCommand('addDisputeStatement', {
    disputeId,
    text: 'It is the 38 mm one. Here is a photo from the shop counter.',
    photoIds: [await uploadPhoto(kenji, await renderPicture('watch'))],
  });
  return disputeId;
}

async function seedMoneyQueues({ jonas, amara }: SeededMembers, dealId: string): Promise<void> {
  const { paymentId } = await jonas.runCommand('startPayment', { dealId, method: 'bank' });
  await jonas.runCommand('reportTransfer', { paymentId, transferRef: 'SEPA-2048-7731' });
  await amara.runCommand('withdrawBalance', { currency: 'GBP' });
}

/** Leaves an entry in each segment of the Admin screen. */
export async function seedAdminQueues(
  members: SeededMembers,
  { requests, dealIds }: SeededMarketplace,
): Promise<SeededCases> {
  await seedMoneyQueues(members, dealIds.transferring);
  await seedDecidedDispute(members, dealIds.refunded);
  await suspendMember(members.noor, members.jonas, members.victor.id);
  const disputeId = await seedOpenDispute(members, dealIds.disputed);
  const reportCaseId = await submitReport(members.lucia, 'request', requests.chefKnife.id, {
    category: 'prohibited',
    reason: 'Is a blade this long allowed on Valisa?',
  });
  return { disputeId, reportCaseId };
}
