import { functionsUrl } from '@/dev/stack/addresses';

/** A browser opens at most this many HTTP/1.1 connections to one host. */
const BROWSER_CONNECTION_COUNT = 6;

/** The functions refuse these empty requests, but their processes stay running. */
async function startProcesses(functionNames: string[]): Promise<void> {
  await Promise.all(functionNames.map((name) => fetch(`${functionsUrl}/${name}`)));
}

/**
 * Starts function processes ahead of their first burst of requests. The emulator starts another process for
 * each request that finds none idle, so cold webhooks or thumbnails can saturate the machine.
 */
export async function warmUpFunctions(): Promise<void> {
  await startProcesses(['paypalWebhook', 'ping']);
  await startProcesses(Array.from({ length: BROWSER_CONNECTION_COUNT }, () => 'photo'));
}
