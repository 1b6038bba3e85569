import { LIMITS } from '../limits';
import { unwrapParseResult } from '../money/unwrapParseResult';
import type { ParseResult } from '../text/parseResult';
import { createOptionalTextSchema } from '../text/schemas';

/** A colon before a port number, as in "shop.example:8443", does not end a scheme. */
const SCHEME = /^[a-z][a-z\d+.-]*:(?!\d+(?:[/?#]|$))/i;
/** Shop apps share a sentence around the link. */
const EMBEDDED_WEB_URL = /(?:^|\s)(https?:\/\/\S+)/i;
const PUBLIC_HOSTNAME = /^(?:[^.\s%]+\.)+\p{L}[^.\s%]+\.?$/u;

const MALFORMED_URL = { ok: false, message: 'This does not look like a link to a web page' } as const;

function parseUrl(text: string): URL | null {
  try {
    return new URL(SCHEME.test(text) ? text : `https://${text}`);
  } catch {
    return null;
  }
}

/** Parses a pasted product link into an absolute http(s) URL. Blank `text` gives null. */
export function readProductUrl(text: string): ParseResult<string | null> {
  const visibleText = text.replace(/\p{Cf}/gu, '').trim();
  if (!visibleText) return { ok: true, value: null };

  const url = parseUrl(EMBEDDED_WEB_URL.exec(visibleText)?.[1] ?? visibleText);
  if (!url) return MALFORMED_URL;
  if (url.protocol !== 'https:' && url.protocol !== 'http:') {
    return { ok: false, message: 'Use a link that starts with http or https' };
  }
  if (url.username || url.password || !PUBLIC_HOSTNAME.test(url.hostname)) return MALFORMED_URL;
  // Percent-encoding can make the stored link several times longer than the typed one.
  if (url.href.length > LIMITS.productUrlLength) return { ok: false, message: 'This link is too long' };
  return { ok: true, value: url.href };
}

export const productUrlSchema = createOptionalTextSchema('A link', LIMITS.productUrlLength).transform(
  (text, context) => unwrapParseResult(readProductUrl(text), context),
);

export function getProductHost(productUrl: string): string {
  return new URL(productUrl).hostname.replace(/^www\./, '');
}
