import { rmSync } from 'node:fs';

import { seedSampleData } from '@/dev/seed/seedSampleData';
import { startBackend } from '@/dev/stack/backend';
import { checkPrerequisites } from '@/dev/stack/prerequisites';
import { warmUpFunctions } from '@/dev/stack/warmUpFunctions';
import { runProgram } from '@/scripts/runProgram';
import { runScript } from '@/scripts/runScript';
import { findChromium } from '@/test/browser/support/chromium';
import { OUTPUT_DIRECTORY } from '@/test/screens/screenCase';
import { serveWebExport } from '@/test/support/webExport';

// Arguments go to Playwright: `npm run screens -- -g traveler` captures one member's screens.
// Against a freshly started `npm run dev`, run `npx playwright test -c test/screens` instead.
void runScript(async (resources) => {
  findChromium();
  await checkPrerequisites();
  console.log('Starting the emulators…');
  await startBackend(resources);
  await Promise.all([seedSampleData(), warmUpFunctions(), serveWebExport()]);

  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await runProgram('playwright', ['test', '--config', 'test/screens', ...process.argv.slice(2)]);
  console.log(`The captures are in ${OUTPUT_DIRECTORY}/.`);
});
