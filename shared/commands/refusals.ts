import { RATE_LIMITS, type RateLimitName } from '../limits';

export const commandRefusals = {
  signInRequired: 'Sign in to continue.',
  recentSignInRequired: 'For your safety, confirm that it is you and try again.',
  profileRequired: 'Finish setting up your profile first.',
  accountSuspended: 'Your account is suspended, so you cannot do this. You can still finish a funded deal.',
  moderatorRequired: 'Only a moderator can do this.',
  notFound: 'We could not find that. It may have been removed.',
  invalidInput: (message: string): string => message,
  unknownCommand: 'Valisa could not understand this request. Update the app and try again.',
  requestTooLarge: 'This is too large to send. Shorten it and try again.',
  rateLimitReached: (name: RateLimitName): string =>
    `You have reached the limit of ${RATE_LIMITS[name].maxCount} ${RATE_LIMITS[name].label} an hour. Try again later.`,
  downloadLinkExpired: 'This link has expired. Ask for a new one in the app.',
  serverBusy: 'This took too long, so nothing was changed. Try again.',
  noReply: 'We got no answer from Valisa. Check your connection and try again. It will not happen twice.',
  offline: 'You are offline. This needs a connection.',
  notSaved: 'We could not save this. Try again.',
  draftNotStored: 'This draft could not be saved, because your phone is out of space. Keep this screen open.',
};
