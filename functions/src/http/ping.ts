import { type HttpsFunction, onRequest } from 'firebase-functions/https';

/** The app's reachability probe. A captive portal answers 200 or redirects, never 204. */
export function createPingEndpoint(): HttpsFunction {
  return onRequest({ cors: true }, (_request, response) => {
    response.set('Cache-Control', 'no-store').status(204).end();
  });
}
