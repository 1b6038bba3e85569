import { PROJECT_ID } from '@/dev/stack/addresses';
import { startBackend } from '@/dev/stack/backend';
import { checkPrerequisites } from '@/dev/stack/prerequisites';
import { runProgram } from '@/scripts/runProgram';
import { runScript, ScriptError } from '@/scripts/runScript';
import { selectNames } from '@/scripts/selectNames';
import { findChromium } from '@/test/browser/support/chromium';
import { clearEmulatorProject } from '@/test/support/firestoreEmulator';
import { serveWebExport } from '@/test/support/webExport';

const SUITES: Record<string, () => Promise<void>> = {
  unit: () => runProgram('vitest', ['run', '--project', 'unit']),
  functions: () => runProgram('vitest', ['run', '--project', 'functions']),
  rules: () => runProgram('vitest', ['run', '--project', 'rules']),
  native: () => runProgram('jest', []),
  browser: async () => {
    await clearEmulatorProject(PROJECT_ID);
    await serveWebExport();
    await runProgram('playwright', ['test']);
  },
};

// `npm test -- rules browser` runs only the named suites.
void runScript(async (resources) => {
  const suiteNames = selectNames(Object.keys(SUITES));
  if (suiteNames.includes('browser')) findChromium();
  await checkPrerequisites();
  console.log('Starting the emulators…');
  await startBackend(resources);

  const failedSuiteNames: string[] = [];
  for (const suiteName of suiteNames) {
    console.log(`\nRunning the ${suiteName} tests…`);
    await SUITES[suiteName]?.().catch((error: unknown) => {
      console.error(String(error));
      failedSuiteNames.push(suiteName);
    });
  }
  if (failedSuiteNames.length > 0) throw new ScriptError(`Failed suites: ${failedSuiteNames.join(', ')}.`);
  console.log('\nAll suites passed.');
});
