function isWithinAppUrl(url: URL, appUrl: URL): boolean {
  if (url.protocol !== appUrl.protocol || url.username || url.password) return false;
  // A bare custom scheme, such as "valisa://", belongs to the app whatever follows it.
  if (appUrl.host === '') return true;
  return url.host === appUrl.host && `${url.pathname}/`.startsWith(appUrl.pathname.replace(/\/?$/, '/'));
}

/** Returns `candidate` in normal form if it lies under one of `appUrls`, and null otherwise. */
export function parseAppUrl(candidate: string, appUrls: string[]): string | null {
  const url = URL.parse(candidate);
  return url && appUrls.some((appUrl) => isWithinAppUrl(url, new URL(appUrl))) ? url.href : null;
}
