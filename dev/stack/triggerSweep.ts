import { functionsUrl } from '@/dev/stack/addresses';

/** Runs the sweep once in the Functions emulator, at the dev clock's time. */
export async function triggerSweep(): Promise<void> {
  const response = await fetch(`${functionsUrl}/manualSweep`, { method: 'POST' });
  if (!response.ok) throw new Error(`The sweep failed with status ${response.status}`);
}
