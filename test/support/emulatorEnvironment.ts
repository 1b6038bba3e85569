import '@/dev/stack/disableMetadataLookup';

import { host, ports } from '@/dev/stack/addresses';

// Points firebase-admin and @firebase/rules-unit-testing at the running stack. Import this before them.
process.env.FIRESTORE_EMULATOR_HOST = `${host}:${ports.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${host}:${ports.auth}`;
