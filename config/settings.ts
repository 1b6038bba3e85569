import * as z from 'zod';

export interface AppSettings {
  firebase: { apiKey: string; projectId: string; appId: string };
  /** The URL under which the functions are served, without a trailing slash. */
  functionsUrl: string;
  termsUrl: string;
  privacyPolicyUrl: string;
  contactEmail: string;
}

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_APP_ID: z.string().min(1),
  EXPO_PUBLIC_FUNCTIONS_URL: z.url(),
  EXPO_PUBLIC_TERMS_URL: z.url(),
  EXPO_PUBLIC_PRIVACY_POLICY_URL: z.url(),
  EXPO_PUBLIC_CONTACT_EMAIL: z.email(),
});

/** Reads the build's settings. Throws an error that names each variable that is missing or invalid. */
export function readAppSettings(): AppSettings {
  // Expo inlines only literal `process.env.EXPO_PUBLIC_*` expressions.
  const { data, error } = environmentSchema.safeParse({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_FUNCTIONS_URL: process.env.EXPO_PUBLIC_FUNCTIONS_URL,
    EXPO_PUBLIC_TERMS_URL: process.env.EXPO_PUBLIC_TERMS_URL,
    EXPO_PUBLIC_PRIVACY_POLICY_URL: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
    EXPO_PUBLIC_CONTACT_EMAIL: process.env.EXPO_PUBLIC_CONTACT_EMAIL,
  });
  if (error) throw new Error(`Invalid app settings:\n${z.prettifyError(error)}`);

  return {
    firebase: {
      apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: data.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    functionsUrl: data.EXPO_PUBLIC_FUNCTIONS_URL.replace(/\/$/, ''),
    termsUrl: data.EXPO_PUBLIC_TERMS_URL,
    privacyPolicyUrl: data.EXPO_PUBLIC_PRIVACY_POLICY_URL,
    contactEmail: data.EXPO_PUBLIC_CONTACT_EMAIL,
  };
}
