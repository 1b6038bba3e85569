import { createStore } from 'zustand/vanilla';

import type { NotifierRegistration } from '@/shared/inbox/notifier';

/** The signed-in member's registration. It stays null when the entry point hands in no Notifier. */
export const notifierStore = createStore<{ registration: NotifierRegistration | null }>(() => ({
  registration: null,
}));
