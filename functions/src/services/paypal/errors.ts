/**
 * The outcome of a PayPal call is unknown: a timeout, a dropped connection, rejected credentials, HTTP 429
 * or 5xx, or an unparsable response. The call may have taken effect, so retry it with the same ids.
 * The message contains no request or response body and is safe to log.
 */
export class PayPalUnavailableError extends Error {
  override name = 'PayPalUnavailableError';
}
