import { defaultExclude, defineConfig } from 'vitest/config';

// Transactions that collide in the Firestore emulator wait about 3 s before each retry.
const EMULATOR_TIMEOUT_MS = 60_000;
const EMULATOR_SUITES = ['functions', 'rules'];

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    silent: 'passed-only',
    // The default leaves one worker on two cores, although the tests mostly wait for the emulator.
    maxWorkers: 3,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['**/*.test.ts'],
          exclude: [...defaultExclude, 'test/{functions,rules,native}/**'],
          testTimeout: 30_000,
        },
      },
      ...EMULATOR_SUITES.map((name) => ({
        extends: true as const,
        test: {
          name,
          include: [`test/${name}/**/*.test.ts`],
          // Each test has a project of its own, so files can share one import of the server and the SDKs.
          isolate: false,
          restoreMocks: true,
          globalSetup: ['test/support/requireEmulator.ts'],
          setupFiles: ['test/support/emulatorEnvironment.ts'],
          testTimeout: EMULATOR_TIMEOUT_MS,
          hookTimeout: EMULATOR_TIMEOUT_MS,
        },
      })),
    ],
  },
});
