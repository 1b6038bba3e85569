import { paypalUrl } from '@/dev/stack/addresses';
import { addDays, getUtcDay } from '@/shared/calendar/day';
import { completeItemStep } from '@/test/browser/listings/editorSteps';
import { expectText, readDealMoney } from '@/test/browser/money/steps';
import { goOffline } from '@/test/browser/support/connection';
import { test as browserTest } from '@/test/browser/support/fixtures';
import { fillField, pressButton } from '@/test/browser/support/locators';
import { sendPhoto, sendText } from '@/test/scenarios/chat';
import { buyItem, playDeal } from '@/test/scenarios/deals';
import { publishOffer, publishRequest } from '@/test/scenarios/listings';
import { payByPayPal, payByTransfer, withdrawBalance } from '@/test/scenarios/money';
import { blockMember } from '@/test/scenarios/people';
import { uploadPhoto } from '@/test/scenarios/photos';
import { AUCKLAND, LIMA } from '@/test/scenarios/places';
import { publishTrip } from '@/test/scenarios/trips';
import { captureScreens } from '@/test/screens/captureScreens';
import { createPressAction, createSegmentAction, LONG_NAME } from '@/test/screens/screenCase';
import { createMember, type Member } from '@/test/support/account';

// Each test builds states that the sample data lacks, with long names and titles.

const LONG_TITLE = 'Hand-hammered Tsubame copper teapot with rattan handle and two cups, 650 ml';
const LONG_DEAL = { request: { title: LONG_TITLE } };

const test = browserTest.extend<{ buyer: Member; traveler: Member; moderator: Member }>({
  buyer: async ({}, provide) => provide(await createMember({ displayName: LONG_NAME })),
  traveler: async ({}, provide) => provide(await createMember({ displayName: LONG_NAME })),
  moderator: async ({}, provide) => provide(await createMember({ isModerator: true })),
});

test('listing states', async ({ buyer, traveler, openPage }) => {
  const photos = [await uploadPhoto(traveler), await uploadPhoto(traveler)];
  const offerId = await publishOffer(traveler, { title: LONG_TITLE, photos });
  const soldOutOfferId = await publishOffer(traveler, { qtyAvailable: 1 });
  const blockedMember = await createMember({ displayName: LONG_NAME });
  await traveler.runCommand('acceptTerms', await buyItem(blockedMember, soldOutOfferId));
  await blockMember(buyer, blockedMember);
  const page = await openPage(buyer);
  await page.getByRole('searchbox').fill('Tsubame copper teapot');
  await page
    .getByRole('button', { name: `Save ${LONG_TITLE}` })
    .first()
    .click();
  await pressButton(page, 'Save search');

  await captureScreens(page, 'listing', [
    ['photos', `/offers/${offerId}`],
    ['no-photo', `/requests/${await publishRequest(traveler)}`],
    ['sold-out', `/offers/${soldOutOfferId}`],
    ['missing', '/offers/missing'],
    ['saved', '/listings/saved'],
    ['saved-searches', '/people/saved-searches'],
    ['blocked-members', '/people/blocked'],
    ['blocked-profile', `/people/${blockedMember.id}`],
  ]);
});

test('checkout states', async ({ buyer, traveler, moderator, openPage }) => {
  async function createCheckoutUrl(startPayment: (dealId: string) => Promise<unknown>) {
    const dealId = await playDeal(buyer, traveler, 'agreed', LONG_DEAL);
    await startPayment(dealId);
    return `/deals/${dealId}/checkout`;
  }

  const urls = {
    bank: await createCheckoutUrl((dealId) => buyer.runCommand('startPayment', { dealId, method: 'bank' })),
    crypto: await createCheckoutUrl((dealId) =>
      buyer.runCommand('startPayment', { dealId, method: 'crypto' }),
    ),
    short: await createCheckoutUrl((dealId) => payByTransfer(buyer, moderator, { dealId, amount: 11_900 })),
    refused: await createCheckoutUrl((dealId) => payByPayPal(buyer, dealId, 'refused')),
    pending: await createCheckoutUrl((dealId) => payByPayPal(buyer, dealId, 'pending')),
    paid: await createCheckoutUrl((dealId) => payByPayPal(buyer, dealId)),
  };

  await captureScreens(await openPage(buyer), 'checkout', Object.entries(urls));
});

test('handover states', async ({ buyer, traveler, openPage }) => {
  const tripId = await publishTrip(traveler);
  const emptyTripUrl = `/trips/${await publishTrip(traveler, { from: LIMA, to: AUCKLAND })}`;
  const purchasedDealId = await playDeal(buyer, traveler, 'purchased', { ...LONG_DEAL, terms: { tripId } });
  const dealId = await playDeal(buyer, traveler, 'in_transit', { ...LONG_DEAL, terms: { tripId } });
  const localTime = `${addDays(getUtcDay(Date.now()), 12)}T09:30`;
  await buyer.runCommand('proposeMeeting', { dealId, localTime });
  const openMeetingSheet = createPressAction('Propose a new time');

  await captureScreens(await openPage(traveler), 'handover', [
    ['new-time', `/deals/${dealId}`],
    ['camera-denied', `/deals/${dealId}/scan-qr`],
    ['empty-trip-sheet', `${emptyTripUrl}/sheet`],
    ['empty-bag', `${emptyTripUrl}/fill-bag`],
    ['meeting-sheet', `/deals/${purchasedDealId}`, openMeetingSheet],
    ['time-sheet', `/deals/${purchasedDealId}`, openMeetingSheet, createPressAction(/^Handover time:/)],
    ['set-off-sheet', `/trips/${tripId}/sheet`, createPressAction(/^Mark .*in transit/)],
    ['delete-trip-sheet', emptyTripUrl, createPressAction(/Delete trip/)],
  ]);
});

test('admin states', async ({ buyer, traveler, moderator, openPage }) => {
  const { captureId } = await readDealMoney(await playDeal(buyer, traveler, 'delivered', LONG_DEAL));
  await moderator.runCommand('claimPayout', { payoutId: await withdrawBalance(traveler, 'crypto') });
  const body = new URLSearchParams({ recordId: String(captureId), label: 'Open chargeback' });
  await fetch(paypalUrl, { method: 'POST', body, redirect: 'manual' });

  await captureScreens(await openPage(moderator), 'admin', [
    ['claimed-payout', '/admin?segment=moneyOut'],
    [
      'chargeback',
      '/admin?segment=books',
      (page) => page.getByText(/^Chargebacks/).click(),
      (page) => expectText(page, LONG_TITLE),
    ],
    ['export-sheet', '/admin?segment=books', createPressAction('Export for the accountant')],
    [
      'operator-transfer-sheet',
      '/admin?segment=books',
      (page) => page.getByText('Record a transfer').first().click(),
    ],
  ]);
});

test('offline states', async ({ buyer, traveler, openPage }) => {
  const dealUrl = `/deals/${await playDeal(buyer, traveler, 'agreed', LONG_DEAL)}`;
  await sendText(traveler, { recipientId: buyer.id }, 'Is this the one?');
  await sendPhoto(traveler, { recipientId: buyer.id });
  const chatUrl = `/chats/${traveler.id}`;
  const page = await openPage(buyer);
  await captureScreens(page, 'online', [
    ['deal', dealUrl],
    ['chat-photo', chatUrl],
    ['photo-sheet', chatUrl, createPressAction('Add photos')],
    ['past-deals', '/deals', createSegmentAction('Past')],
  ]);
  await goOffline(page);

  await captureScreens(page, 'offline', [
    ['deal', dealUrl],
    ['not-saved', '/people/sample-valentina'],
    ['message', chatUrl, (page) => fillField(page, 'Message', 'Yes'), createPressAction('Send message')],
    ['editor', '/requests/new', (page) => completeItemStep(page, LONG_TITLE)],
    ['draft', '/listings/mine'],
    ['resume-sheet', '/requests/new'],
  ]);
});
