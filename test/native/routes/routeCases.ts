import { DEAL_STATES } from '@/shared/deals/documents';

/** `expectedText` shows that the route rendered its data from `DATABASE_FIXTURE`. */
export type RouteCase = [url: string, memberId: string | null, expectedText: RegExp];

const REQUEST_TITLE = /Ceremonial matcha set/;
const OFFER_TITLE = /Cast iron teapot/;
const HANDOVER_PLACE = /Rossio station/;
const DISPUTE_REASON = /The receipt shows another tea/;

/** Routes that show stored data, which must also open from the cache. */
export const CACHED_ROUTE_CASES: RouteCase[] = [
  ['/', 'traveler', REQUEST_TITLE],
  ['/trips', 'traveler', /Tokyo/],
  ['/deals', 'buyer', REQUEST_TITLE],
  ['/chats', 'buyer', /Boarding now/],
  ['/profile', 'traveler', /Kenji Sato/],
  ['/inbox', 'buyer', /Kenji Sato made an offer/],
  ['/requests/request', 'buyer', REQUEST_TITLE],
  ['/offers/offer', 'buyer', OFFER_TITLE],
  ['/listings/mine', 'buyer', REQUEST_TITLE],
  ['/listings/saved', 'buyer', OFFER_TITLE],
  ['/trips/trip', 'traveler', REQUEST_TITLE],
  ['/trips/trip/sheet', 'traveler', HANDOVER_PLACE],
  ['/deals/in_transit', 'traveler', HANDOVER_PLACE],
  ['/deals/negotiating/chat', 'buyer', HANDOVER_PLACE],
  ['/deals/transferring/checkout', 'buyer', /DE89/],
  ['/deals/disputed/dispute', 'traveler', DISPUTE_REASON],
  ['/chats/traveler', 'buyer', /Boarding now/],
  ['/wallet', 'traveler', /€480\.00/],
  ['/people', 'buyer', /Tokyo/],
  ['/people', 'moderator', /Likes tea/],
  ['/people/traveler', 'buyer', /^Tea$/],
  ['/people/followers', 'traveler', /Ana Silva/],
  ['/people/following', 'buyer', /Kenji Sato/],
  ['/people/requests', 'buyer', /Kenji Sato/],
  ['/people/blocked', 'buyer', /Sam Spam/],
  ['/people/saved-searches', 'buyer', /teapot/],
  ['/reports', 'traveler', REQUEST_TITLE],
  ['/admin', 'moderator', REQUEST_TITLE],
];

export const OTHER_ROUTE_CASES: RouteCase[] = [
  ['/welcome', null, /Create account/],
  ['/sign-in', null, /Welcome back/],
  ['/sign-up', null, /Join Valisa/],
  ['/help', null, /How escrow works/],
  ['/help/escrow', null, /How escrow works/],
  ['/no-such-route', null, /This page does not exist/],
  ['/requests/new', 'buyer', /Choose photos/],
  ['/requests/request', 'traveler', REQUEST_TITLE],
  ['/requests/request/edit', 'buyer', /Save changes/],
  ['/offers/new', 'traveler', /Choose photos/],
  ['/offers/offer/edit', 'traveler', /Save changes/],
  ['/trips/new', 'traveler', /Publish trip/],
  ['/trips/trip', 'buyer', OFFER_TITLE],
  ['/trips/trip/edit', 'traveler', /Tokyo/],
  ['/trips/trip/fill-bag', 'traveler', /Yuzu marmalade/],
  ...DEAL_STATES.map((state): RouteCase => [`/deals/${state}`, 'buyer', REQUEST_TITLE]),
  ['/deals/funded', 'traveler', HANDOVER_PLACE],
  ['/deals/agreed/checkout', 'buyer', /PayPal/],
  ['/deals/funded/dispute', 'buyer', /Open dispute/],
  ['/deals/in_transit/show-qr', 'buyer', /123 456/],
  ['/deals/in_transit/scan-qr', 'traveler', /Confirm handover/],
  ['/deals/delivered/rating', 'buyer', /How was your deal with Kenji Sato/],
  ['/wallet/payout-method', 'traveler', /k•••@example\.com/],
  ['/settings', 'buyer', /Sign out/],
  ['/settings/delete-account', 'buyer', /Delete my account/],
  ['/settings/email', 'buyer', /buyer@example\.com/],
  ['/settings/export', 'buyer', /Open my data/],
  ['/settings/notifications', 'buyer', /Tell me about/],
  ['/settings/password', 'buyer', /Save new password/],
  ['/settings/profile', 'buyer', /^Tea$/],
  ['/settings/visibility', 'buyer', /Who sees your full profile/],
  ['/admin?segment=disputes', 'moderator', REQUEST_TITLE],
  ['/admin?segment=moneyIn', 'moderator', /SEPA-4711/],
  ['/admin?segment=suspended', 'moderator', /Sam Spam/],
  ['/admin/disputes/dispute', 'moderator', DISPUTE_REASON],
  ['/admin/reports/case', 'moderator', REQUEST_TITLE],
];
