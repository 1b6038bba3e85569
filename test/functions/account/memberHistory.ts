import { randomUUID } from 'node:crypto';

import { syncFollowerFeed } from '@/functions/src/services/people/feed';
import { deliverMessageTriggers } from '@/test/functions/chat/messageTrigger';
import type { TestBackend } from '@/test/functions/support/testBackend';
import type { TestMember } from '@/test/functions/support/testMember';
import { sendPhoto, sendText } from '@/test/scenarios/chat';
import { playDeal } from '@/test/scenarios/deals';
import { publishOffer, publishRequest } from '@/test/scenarios/listings';
import { openDispute, submitReport } from '@/test/scenarios/moderation';
import { createTransferRef, SAMPLE_PAYOUT_METHODS } from '@/test/scenarios/money';
import { uploadPhoto } from '@/test/scenarios/photos';
import { publishTrip } from '@/test/scenarios/trips';

/** Values that occur nowhere but in the member's personal data. */
export const MARKERS = {
  email: 'marker.email@example.com',
  payoutRef: SAMPLE_PAYOUT_METHODS.bank.reference,
  name: 'Markername',
  bio: 'Markerbio',
  interest: 'Markerinterest',
  search: 'Markersearch',
  handoverPlace: 'Markerplace',
  message: 'Markermessage',
  description: 'Markerdescription',
  rating: 'Markerrating',
  statement: 'Markerstatement',
  report: 'Markerreport',
  transferRef: 'MARKERTRANSFER1',
};

/** Returns the keys of the markers that occur in `data`, in any letter case. */
export function findMarkers(data: unknown) {
  const text = JSON.stringify(data).toLowerCase();
  return Object.entries(MARKERS).flatMap(([key, marker]) =>
    text.includes(marker.toLowerCase()) ? [key] : [],
  );
}

type Actors = Record<'member' | 'otherParty' | 'follower' | 'stranger' | 'moderator', TestMember>;

const terms = { handoverPlace: MARKERS.handoverPlace };

async function createPrivateProfile(server: TestBackend, { member }: Actors) {
  const { id } = member;
  const avatarUrl = await uploadPhoto(member);
  await server.backend.auth.createUser({ uid: id, email: MARKERS.email, password: randomUUID() });
  await member.runCommand('saveProfile', {
    displayName: MARKERS.name,
    country: 'PT',
    avatarUrl,
    bio: MARKERS.bio,
    interests: [MARKERS.interest],
  });
  await member.runCommand('setVisibility', { visibility: 'followers' });
  await member.runCommand('createDataExport', {});
  await server.runUnit((unit) => {
    unit.set('settings', { id, ownerId: id, mutedTopics: ['people'] });
    unit.set('savedListings', { id, ownerId: id, listingPaths: [] });
    const filters = { kind: null, category: null, originCountry: null, destCountry: null, price: null };
    unit.set('savedSearches', {
      id: `${id}_0`,
      ownerId: id,
      query: MARKERS.search,
      filters,
      matchKeys: [],
      createdAt: unit.now,
    });
  });
  return avatarUrl;
}

async function connectMembers(server: TestBackend, { member, follower, stranger }: Actors) {
  await follower.runCommand('followMember', { memberId: member.id });
  await member.runCommand('approveFollower', { memberId: follower.id });
  await member.runCommand('followMember', { memberId: follower.id });
  await publishTrip(follower);
  // This request is never approved.
  await stranger.runCommand('followMember', { memberId: member.id });

  const blockedMember = await server.createMember();
  await member.runCommand('blockMember', { memberId: blockedMember.id });
  await blockedMember.runCommand('blockMember', { memberId: member.id });
}

async function publishListings({ member, otherParty, stranger }: Actors) {
  const photoId = await uploadPhoto(member);
  const requestId = await publishRequest(member, { description: MARKERS.description, photos: [photoId] });
  const offerId = await publishOffer(member, { description: MARKERS.description });
  const tripId = await publishTrip(member, { note: MARKERS.description });
  await member.runCommand('inviteTraveler', { requestId, tripId: await publishTrip(otherParty) });
  await submitReport(stranger, 'request', requestId);
  const caseId = await submitReport(member, 'user', stranger.id, { reason: MARKERS.report });
  return { photoId, ids: { requestId, offerId, tripId, caseId } };
}

/** The member delivers as the traveler, both rate, and the member withdraws to a bank account. */
async function playDeliveredDeal({ member, otherParty }: Actors) {
  const dealId = await playDeal(otherParty, member, 'delivered', { terms });
  await member.runCommand('rateDeal', { dealId, stars: 4, text: MARKERS.rating });
  await otherParty.runCommand('rateDeal', { dealId, stars: 5, text: 'On time' });
  await member.runCommand('setPayoutMethod', SAMPLE_PAYOUT_METHODS.bank);
  const { payoutId } = await member.runCommand('withdrawBalance', { currency: 'EUR' });
  return { dealId, payoutId };
}

/** The member buys, opens a dispute and loses it. */
async function playDisputedDeal({ member, otherParty, moderator }: Actors) {
  const request = { description: MARKERS.description, photos: [await uploadPhoto(member)] };
  const dealId = await playDeal(member, otherParty, 'purchased', { terms, request });
  const photoId = await uploadPhoto(member);
  const disputeId = await openDispute(member, dealId, { reason: MARKERS.statement, evidence: [photoId] });
  await member.runCommand('addDisputeStatement', { disputeId, text: MARKERS.statement });
  await moderator.runCommand('decideDispute', { disputeId, decision: 'release', reason: 'It was bought.' });
  return { disputeId, photoId };
}

/** Leaves an `agreed` deal whose bank transfer, reported by the member, awaits a moderator. */
async function reportBankTransfer({ member, otherParty }: Actors) {
  const dealId = await playDeal(member, otherParty, 'agreed', { terms });
  const { paymentId } = await member.runCommand('startPayment', { dealId, method: 'bank' });
  await member.runCommand('reportTransfer', { paymentId, transferRef: MARKERS.transferRef });
  return paymentId;
}

async function sendMessages({ member, otherParty }: Actors, dealId: string) {
  const photoId = await sendPhoto(member, { dealId });
  await sendText(member, { dealId }, MARKERS.message);
  await sendText(member, { recipientId: otherParty.id }, MARKERS.message);
  return photoId;
}

/** Has one member use every area of the app, with a marker in each piece of their personal data. */
export async function playMemberHistory(server: TestBackend) {
  const actors: Actors = {
    member: await server.createMember(),
    otherParty: await server.createMember(),
    follower: await server.createMember(),
    stranger: await server.createMember(),
    moderator: await server.createMember({ isModerator: true }),
  };
  const avatar = await createPrivateProfile(server, actors);
  await connectMembers(server, actors);
  const listings = await publishListings(actors);
  const { dealId, payoutId } = await playDeliveredDeal(actors);
  const { disputeId, photoId: evidence } = await playDisputedDeal(actors);
  const paymentId = await reportBankTransfer(actors);
  const chat = await sendMessages(actors, dealId);
  await deliverMessageTriggers(server);
  for (const follow of await server.readCollection('follows')) {
    await syncFollowerFeed(server.backend, { before: null, after: follow });
  }

  const receipt = (await server.readDocument('deals', dealId))?.proofUrl ?? '';
  return {
    actors,
    ids: { ...listings.ids, dealId, payoutId, disputeId, paymentId, memberId: actors.member.id },
    photoIds: { avatar, listing: listings.photoId, receipt, chat, evidence },
  };
}

export type MemberHistory = Awaited<ReturnType<typeof playMemberHistory>>;

/** Settles the pending transfer and payout of `playMemberHistory`, and deletes its member's account. */
export async function settleAndDeleteAccount({
  actors: { member, moderator },
  ids: { paymentId, payoutId },
}: MemberHistory) {
  await moderator.runCommand('rejectTransfer', { paymentId, reason: 'Not on the statement.' });
  await moderator.runCommand('claimPayout', { payoutId });
  await moderator.runCommand('markPayoutSent', { payoutId, transferRef: createTransferRef() });
  await member.runCommand('deleteAccount', {});
}
