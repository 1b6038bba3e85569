import { origins } from '@/dev/stack/addresses';

/** Sends a GET to the stand-in server, or a POST if there is a `body`. Returns the JSON response. */
export async function requestStandIn(path: string, body?: object): Promise<unknown> {
  const init = body && { method: 'POST', body: JSON.stringify(body) };
  const response = await fetch(`${origins.standIns}${path}`, init);
  if (!response.ok) throw new Error(`The stand-in server answered ${path} with status ${response.status}`);
  return response.json();
}
