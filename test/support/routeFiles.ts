import { readdirSync } from 'node:fs';

/** Converts "(member)/deals/[id]/index.tsx" to a pattern that matches "/deals/abc". */
function buildUrlPattern(routeFile: string): RegExp {
  const path = routeFile
    .replace(/\(\w+\)\//g, '')
    .replace(/\/?(index)?\.tsx$/, '')
    .replace(/\[\w+\]/g, '[^/]+')
    .replace('+not-found', 'no-such-route');
  return new RegExp(`^/${path}$`);
}

/** Returns the route files in app/ that none of `urls` opens. */
export function listUncoveredRouteFiles(urls: string[]): string[] {
  return readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .filter((file) => !urls.some((url) => buildUrlPattern(file).test(url)));
}
