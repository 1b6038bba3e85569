import { startBackend } from '@/dev/stack/backend';
import { checkPrerequisites } from '@/dev/stack/prerequisites';
import { runProgram } from '@/scripts/runProgram';
import { runScript, ScriptError } from '@/scripts/runScript';
import { findChromium } from '@/test/browser/support/chromium';
import { serveWebExport } from '@/test/support/webExport';

const suites: Record<string, () => Promise<void>> = {
  'unit, functions and rules': () => runProgram('vitest', ['run']),
  native: () => runProgram('jest', []),
  browser: async () => {
    await serveWebExport();
    await runProgram('playwright', ['test']);
  },
};

void runScript(async (resources) => {
  findChromium();
  await checkPrerequisites();
  console.log('Starting the emulators…');
  await startBackend(resources);

  const failedSuiteNames: string[] = [];
  for (const [suiteName, runSuite] of Object.entries(suites)) {
    console.log(`\nRunning the ${suiteName} tests…`);
    await runSuite().catch((error: unknown) => {
      console.error(String(error));
      failedSuiteNames.push(suiteName);
    });
  }
  if (failedSuiteNames.length > 0) throw new ScriptError(`Failed suites: ${failedSuiteNames.join('; ')}.`);
  console.log('\nAll suites passed.');
});
