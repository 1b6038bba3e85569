import type { AppSettings } from '@/config/settings';

/** No test sends a request to these addresses: each replaces `fetch` and the Firebase SDK's transport. */
export const TEST_APP_SETTINGS: AppSettings = {
  firebase: { apiKey: 'test-api-key', projectId: 'demo-valisa', appId: 'test-app' },
  functionsUrl: 'https://functions.invalid',
  termsUrl: 'https://operator.invalid/terms',
  privacyPolicyUrl: 'https://operator.invalid/privacy',
  contactEmail: 'support@example.com',
};
