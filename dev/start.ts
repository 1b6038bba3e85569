import { DEV_LOGINS } from '@/dev/logins';
import { seedSampleData } from '@/dev/seed/seedSampleData';
import { host, LOOPBACK_HOST, origins, paypalUrl, ports } from '@/dev/stack/addresses';
import { startBackend } from '@/dev/stack/backend';
import { watchRules } from '@/dev/stack/emulators';
import { watchFunctions } from '@/dev/stack/functionsBundle';
import { startMetro, warmUpWebBundle } from '@/dev/stack/metro';
import { checkPrerequisites } from '@/dev/stack/prerequisites';
import { triggerSweep } from '@/dev/stack/triggerSweep';
import { warmUpFunctions } from '@/dev/stack/warmUpFunctions';
import { runScript } from '@/scripts/runScript';

const SWEEP_INTERVAL_MS = 60_000;

function printInstructions(): void {
  console.log(`\nValisa is running at ${origins.app}`);
  if (host !== LOOPBACK_HOST) console.log(`On a phone in the same network, open exp://${host}:${ports.app}`);
  console.log('Each browser tab keeps its own sign-in, so two tabs can play both sides of a deal.\n');
  for (const { role, email, password } of DEV_LOGINS) {
    console.log(`  ${role.padEnd(11)}${email.padEnd(20)}${password}`);
  }
  console.log(`\nThe PayPal stand-in lists its payments at ${paypalUrl}`);
  console.log('Press Ctrl-C to stop. The data is not kept.\n');
}

void runScript(async (resources) => {
  await checkPrerequisites();
  console.log('Starting the emulators and Metro…');
  const services = await Promise.all([startBackend(resources), startMetro(resources)]);

  // The stack outlives a failed seed, warm-up or sweep, so that the cause can be debugged against it.
  console.log('Adding sample data and bundling the app…');
  await Promise.all([
    seedSampleData().catch((error: unknown) => console.error('The sample data is incomplete:', error)),
    warmUpFunctions().catch(console.error),
    warmUpWebBundle().catch(console.error),
  ]);
  resources.use(setInterval(() => void triggerSweep().catch(console.error), SWEEP_INTERVAL_MS));

  watchRules();
  await watchFunctions(resources);
  printInstructions();
  await Promise.race(services.map((service) => service.exited));
});
