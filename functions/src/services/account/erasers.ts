import type { Timestamp } from 'firebase-admin/firestore';

import type { MemberDocument } from '@/functions/src/services/account/dataRule';
import { cancelDeals } from '@/functions/src/services/deals/cancelUnfundedDeals';
import { isEmptyBalance } from '@/functions/src/services/money/ledger/wallets';
import { unblockMember } from '@/functions/src/services/people/blocks';
import { deleteFollow } from '@/functions/src/services/people/followRecords';
import { deletePhotoFiles } from '@/functions/src/services/photos/photoFiles';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import { isMemberMessage, REMOVED_MESSAGE_FIELDS } from '@/shared/chat/message';
import type { Deal } from '@/shared/deals/documents';
import { UNFUNDED_STATES } from '@/shared/deals/states';

const REMOVED_TEXT = 'Removed';

type DealContent = Pick<Deal, 'description' | 'photoId' | 'proofUrl'>;

/** Clears the free text, and the references to photos that are deleted with `memberId`. */
function anonymizeDealContent({ photoId, proofUrl }: DealContent, memberId: string): DealContent {
  const ownPhotoPrefix = `${memberId}_`;
  return {
    description: '',
    photoId: photoId?.startsWith(ownPhotoPrefix) ? null : photoId,
    proofUrl: proofUrl?.startsWith(ownPhotoPrefix) ? null : proofUrl,
  };
}

export async function anonymizeDeal(
  unit: UnitOfWork,
  { memberId, document }: MemberDocument<'deals'>,
): Promise<void> {
  const deal = await unit.require('deals', document.id);
  // Someone may have opened a deal on one of the member's listings before the erasure reached it.
  if (UNFUNDED_STATES.includes(deal.state)) await cancelDeals(unit, [deal], 'memberUnavailable');
  unit.update('deals', deal.id, { ...anonymizeDealContent(deal, memberId), handoverPlace: REMOVED_TEXT });
}

export function anonymizeProposal(unit: UnitOfWork, { document }: MemberDocument<'termProposals'>): void {
  unit.patch('termProposals', document.id, { handoverPlace: REMOVED_TEXT });
}

/** Term cards and events hold no words of the member, so they stay. */
export function anonymizeMessage(unit: UnitOfWork, { document, snapshot }: MemberDocument<'messages'>): void {
  if (!isMemberMessage(document)) return;
  // The stored Timestamp is more precise than `document.createdAt`, and it orders the thread.
  const createdAt = snapshot.get('createdAt') as Timestamp;
  unit.setAtPath(snapshot.ref.path, { ...REMOVED_MESSAGE_FIELDS, createdAt });
}

export function anonymizeChatPreview(unit: UnitOfWork, { document }: MemberDocument<'chatSummaries'>): void {
  unit.patch('chatSummaries', document.id, { preview: REMOVED_MESSAGE_FIELDS.text, lastSenderId: null });
}

export function anonymizeRating(unit: UnitOfWork, { document }: MemberDocument<'ratings'>): void {
  unit.patch('ratings', document.id, { text: '' });
}

export function anonymizeDispute(unit: UnitOfWork, { memberId, document }: MemberDocument<'disputes'>): void {
  const { id, caseFile, openedBy } = document;
  unit.patch('disputes', id, { caseFile: { ...caseFile, ...anonymizeDealContent(caseFile, memberId) } });
  if (openedBy === memberId) unit.patch('disputes', id, { reason: REMOVED_TEXT, evidence: [] });
}

export function anonymizeReport(unit: UnitOfWork, { document }: MemberDocument<'reports'>): void {
  unit.patch('reports', document.id, { reason: '' });
}

export function anonymizeReportCase(
  unit: UnitOfWork,
  { document: { id, content } }: MemberDocument<'reportCases'>,
): void {
  if (content) unit.patch('reportCases', id, { content: { ...content, description: '', photoIds: [] } });
}

/** The document stays, because a moderator needs it to book a transfer that arrives after the deletion. */
export function anonymizeTransfer(unit: UnitOfWork, { document }: MemberDocument<'transfers'>): void {
  unit.patch('transfers', document.id, { reportedRef: null, rejectionReason: null });
}

export function anonymizePayout(unit: UnitOfWork, { document }: MemberDocument<'payouts'>): void {
  unit.patch('payouts', document.id, { maskedRef: REMOVED_TEXT });
}

/** Keeps a wallet in which late money has been booked since the deletion began. */
export async function deleteEmptyWallet(
  unit: UnitOfWork,
  { memberId }: MemberDocument<'wallets'>,
): Promise<void> {
  const wallet = await unit.get('wallets', memberId);
  if (wallet && Object.values(wallet.balances).every(isEmptyBalance)) unit.delete('wallets', memberId);
}

/** Also corrects the other member's counts. */
export function removeFollow(unit: UnitOfWork, { document }: MemberDocument<'follows'>): Promise<void> {
  return deleteFollow(unit, document.followerId, document.followeeId);
}

/** Also removes the member from the blocker's list. */
export async function removeReceivedBlock(
  unit: UnitOfWork,
  { memberId, document }: MemberDocument<'blocks'>,
): Promise<void> {
  await unblockMember(unit, document.ownerId, { memberId });
}

export function deletePhoto(unit: UnitOfWork, { document }: MemberDocument<'photos'>): void {
  unit.delete('photos', document.id);
  deletePhotoFiles(unit, document.id);
}
