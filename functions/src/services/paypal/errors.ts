import { logger } from 'firebase-functions/logger';

/**
 * The outcome of a PayPal call is unknown: a timeout, a dropped connection, rejected credentials, HTTP 429
 * or 5xx, or an unparsable response. The call may have taken effect, so retry it with the same ids.
 * The message contains no request or response body and is safe to log.
 */
export class PayPalUnavailableError extends Error {
  override name = 'PayPalUnavailableError';
}

/** A `catch` handler for work that the sweep or a retry finishes. It logs an outage and rethrows any other error. */
export function ignoreOutage(error: unknown): null {
  if (!(error instanceof PayPalUnavailableError)) throw error;
  logger.warn('PayPal is unavailable', { cause: error.message });
  return null;
}
