import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { SecretParam } from 'firebase-functions/params';

import type { PayPalClient } from '@/functions/src/services/paypal/types';
import type { BackendSettings } from '@/functions/src/settings';
import type { Notifier } from '@/shared/inbox/notifier';

/** Everything that the services use from outside. An entry point builds it. */
export interface Backend {
  firestore: Firestore;
  auth: Auth;
  paypal: PayPalClient;
  settings: BackendSettings;
  notifier?: Pick<Notifier, 'send'>;
  /** Returns the current time in epoch milliseconds. */
  getTime(): Promise<number>;
}

/** What each callable, HTTP function, trigger and schedule is created from. */
export interface FunctionRuntime {
  secrets: SecretParam[];
  /** Call it inside a handler: secrets have no value while the functions are being discovered. */
  getBackend: () => Backend;
}
