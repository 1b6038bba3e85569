import type { AppSettings } from '@/config/settings';
import { firebaseOptions, functionsUrl, origins } from '@/dev/stack/addresses';

export const devAppSettings: AppSettings = {
  firebase: firebaseOptions,
  functionsUrl,
  termsUrl: `${origins.standIns}/legal/terms`,
  privacyPolicyUrl: `${origins.standIns}/legal/privacy`,
  contactEmail: 'support@example.com',
};
