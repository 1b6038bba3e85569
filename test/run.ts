import { PROJECT_ID } from '@/dev/stack/addresses';
import { startBackend } from '@/dev/stack/backend';
import { checkPrerequisites } from '@/dev/stack/prerequisites';
import { runProgram } from '@/scripts/runProgram';
import { runScript, ScriptError } from '@/scripts/runScript';
import { selectNames } from '@/scripts/selectNames';
import { findChromium } from '@/test/browser/support/chromium';
import { clearEmulatorProject } from '@/test/support/firestoreEmulator';
import { serveWebExport } from '@/test/support/webExport';

interface Suite {
  /** Starts before the first suite and runs in the background until this suite's turn. */
  prepare?: () => Promise<void>;
  run: () => Promise<void>;
}

async function runBrowserTests(): Promise<void> {
  await clearEmulatorProject(PROJECT_ID);
  await runProgram('playwright', ['test']);
}

/** Loads the whole app and runs no test, so that Jest transforms it while the other suites leave a core idle. */
function warmUpJestCache(): Promise<void> {
  return runProgram('jest', ['test/native/routes/routes.test.tsx', '--testNamePattern', '^$'], {
    isBackground: true,
  });
}

const SUITES: Record<string, Suite> = {
  unit: { run: () => runProgram('vitest', ['run', '--project', 'unit']) },
  functions: { run: () => runProgram('vitest', ['run', '--project', 'functions']) },
  rules: { run: () => runProgram('vitest', ['run', '--project', 'rules']) },
  browser: { prepare: serveWebExport, run: runBrowserTests },
  native: { prepare: warmUpJestCache, run: () => runProgram('jest', []) },
};

// `npm test -- rules browser` runs only the named suites.
void runScript(async (resources) => {
  const suiteNames = selectNames(Object.keys(SUITES));
  if (suiteNames.includes('browser')) findChromium();
  await checkPrerequisites();
  const suites = suiteNames.map((name) => ({ name, preparation: SUITES[name]?.prepare?.() }));
  // This handles an early rejection, which would otherwise end the process before the loop reports it.
  void Promise.allSettled(suites.map((suite) => suite.preparation));
  console.log('Starting the emulators…');
  await startBackend(resources);

  const failedSuiteNames: string[] = [];
  for (const { name, preparation } of suites) {
    console.log(`\nRunning the ${name} tests…`);
    try {
      await preparation;
      await SUITES[name]?.run();
    } catch (error) {
      console.error(String(error));
      failedSuiteNames.push(name);
    }
  }
  if (failedSuiteNames.length > 0) throw new ScriptError(`Failed suites: ${failedSuiteNames.join(', ')}.`);
  console.log('\nAll suites passed.');
});
