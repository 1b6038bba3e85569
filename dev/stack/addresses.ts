import firebaseConfig from '@/test/firebase.json';

// Scripts, emulated functions and the dev app all read this module. Metro passes only variables
// with the EXPO_PUBLIC_ prefix to the app.

export const PROJECT_ID = 'demo-valisa';
export const LOOPBACK_HOST = '127.0.0.1';
const TEST_PORT_OFFSET = 10_000;

export const stackName = process.env.EXPO_PUBLIC_STACK_NAME === 'test' ? 'test' : 'dev';

const devHost = process.env.VALISA_DEV_HOST ?? process.env.EXPO_PUBLIC_DEV_HOST ?? LOOPBACK_HOST;
export const host: string = stackName === 'dev' ? devHost : LOOPBACK_HOST;

const portOffset = stackName === 'test' ? TEST_PORT_OFFSET : 0;
const { emulators } = firebaseConfig;

export const ports = {
  app: 8081 + portOffset,
  standIns: 4010 + portOffset,
  auth: emulators.auth.port + portOffset,
  firestore: emulators.firestore.port + portOffset,
  firestoreWebSocket: emulators.firestore.websocketPort + portOffset,
  functions: emulators.functions.port + portOffset,
  hub: emulators.hub.port + portOffset,
  logging: emulators.logging.port + portOffset,
  eventarc: emulators.eventarc.port + portOffset,
  tasks: emulators.tasks.port + portOffset,
};

export const origins = {
  app: `http://${host}:${ports.app}`,
  standIns: `http://${host}:${ports.standIns}`,
  auth: `http://${host}:${ports.auth}`,
};

export const functionsUrl = `http://${host}:${ports.functions}/${PROJECT_ID}/us-central1`;
export const paypalUrl = `${origins.standIns}/paypal`;

/** The emulators accept any API key and app id. */
export const firebaseOptions = { projectId: PROJECT_ID, apiKey: 'demo-api-key', appId: 'demo-app' };
