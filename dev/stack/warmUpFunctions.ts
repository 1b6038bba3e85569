import { functionsUrl } from '@/dev/stack/addresses';

/** A browser opens at most this many HTTP/1.1 connections to one host. */
const BROWSER_CONNECTION_COUNT = 6;

/**
 * Starts the processes that the first page needs. The emulator starts one for each concurrent request,
 * and a page of thumbnails that waits for them delays the connection probe until the app reports "Offline".
 */
export async function warmUpFunctions(): Promise<void> {
  await fetch(`${functionsUrl}/ping`);
  await Promise.all(
    Array.from({ length: BROWSER_CONNECTION_COUNT }, () => fetch(`${functionsUrl}/photo/none/thumbnail`)),
  );
}
