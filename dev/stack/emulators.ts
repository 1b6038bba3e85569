import { copyFileSync, watchFile, writeFileSync } from 'node:fs';
import path from 'node:path';

import { host, LOOPBACK_HOST, ports, PROJECT_ID } from '@/dev/stack/addresses';
import { stackDirectory } from '@/dev/stack/directories';
import { type Service, startService } from '@/dev/stack/service';
import firebaseConfig from '@/test/firebase.json';

const RULES_FILE = firebaseConfig.firestore.rules;
const ROUTINE_OUTPUT = [
  /Beginning execution of|Finished ".*" in|verification passed/,
  /Using node@|function ignored|punycode|trace-deprecation|drop support for Java/,
  /[┌│├└]|Emulator Hub|reserved ports|Issues\? Report/,
];

/** Writes test/firebase.json with this stack's host and ports, which the Firebase CLI has no flags for. */
function writeEmulatorConfig(): void {
  const emulators = {
    ...firebaseConfig.emulators,
    auth: { host, port: ports.auth },
    firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
    functions: { host, port: ports.functions },
    hub: { host: LOOPBACK_HOST, port: ports.hub },
    logging: { host: LOOPBACK_HOST, port: ports.logging },
    eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
    tasks: { host: LOOPBACK_HOST, port: ports.tasks },
  };
  writeFileSync(path.join(stackDirectory, 'firebase.json'), JSON.stringify({ ...firebaseConfig, emulators }));
}

/** The Firebase CLI refuses a rules file outside the directory of its firebase.json. */
function copyRules(): void {
  copyFileSync(RULES_FILE, path.join(stackDirectory, RULES_FILE));
}

export function watchRules(): void {
  watchFile(RULES_FILE, { interval: 500 }, (stats) => {
    if (stats.isFile()) copyRules();
  });
}

/**
 * Returns PATH with npm's node_modules/.bin entries last. A Firebase CLI that the developer installed
 * matches their Java and their downloaded emulators, so it takes precedence over the project's copy.
 */
function buildSearchPath(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const { installed = [], project = [] } = Object.groupBy(directories, (directory) =>
    directory.endsWith(path.join('node_modules', '.bin')) ? 'project' : 'installed',
  );
  return [...installed, ...project].join(path.delimiter);
}

export function startEmulators(resources: AsyncDisposableStack): Promise<Service> {
  writeEmulatorConfig();
  copyRules();
  return startService(resources, {
    program: 'firebase',
    args: ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID],
    cwd: stackDirectory,
    env: {
      PATH: buildSearchPath(),
      METADATA_SERVER_DETECTION: 'none',
      // Discovers functions through a file. The default is a server that listens on every interface.
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      // Each function runs in its own process, and every rebuild restarts them all.
      NODE_COMPILE_CACHE: path.resolve('.cache/node'),
    },
    readyPattern: /All emulators ready/,
    routinePatterns: ROUTINE_OUTPUT,
  });
}
