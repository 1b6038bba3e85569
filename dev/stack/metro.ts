import { host, LOOPBACK_HOST, origins, ports } from '@/dev/stack/addresses';
import { devAppDirectory } from '@/dev/stack/directories';
import { type Service, startService } from '@/dev/stack/service';

export function startMetro(resources: AsyncDisposableStack): Promise<Service> {
  return startService(resources, {
    program: 'expo',
    args: ['start', '--port', String(ports.app), host === LOOPBACK_HOST ? '--localhost' : '--lan'],
    cwd: devAppDirectory,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      // Metro cannot serve a lazy chunk from outside dev/, which is its server root.
      EXPO_NO_METRO_LAZY: '1',
      EXPO_PUBLIC_DEV_HOST: host,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      // With --localhost, Metro binds the first address of "localhost", which can be ::1.
      NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --dns-result-order=ipv4first`,
    },
    readyPattern: /Waiting on/,
    routinePatterns: [
      /Logs for your project|React DevTools|Running application|NO_COLOR|trace-warnings|\(1 module\)/,
    ],
  });
}

/** Requests the web bundle, which Metro would otherwise build while the first page stays blank. */
export async function warmUpWebBundle(): Promise<void> {
  const html = await (await fetch(origins.app)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The page at ${origins.app} has no script element.`);
  await fetch(new URL(bundlePath, origins.app), { method: 'HEAD' });
}
