import { ports } from '@/dev/stack/addresses';
import { startEmulators } from '@/dev/stack/emulators';
import { buildFunctions } from '@/dev/stack/functionsBundle';
import { startHttpServer } from '@/dev/stack/httpServer';
import type { Service } from '@/dev/stack/service';
import { writeClockOffset } from '@/dev/standIns/clock';
import { createStandInServer } from '@/dev/standIns/server';

/** Starts everything that the app talks to: the stand-in server, and the emulators with the dev functions. */
export async function startBackend(resources: AsyncDisposableStack): Promise<Service> {
  await buildFunctions();
  await writeClockOffset(0);
  await startHttpServer(createStandInServer(), ports.standIns);
  return startEmulators(resources);
}
