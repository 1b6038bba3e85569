import { host, ports } from '@/dev/stack/addresses';

/** Vitest's global setup. Without the emulator, each test would wait for its timeout instead. */
export default async function requireEmulator(): Promise<void> {
  await fetch(`http://${host}:${ports.firestore}`).catch((cause: unknown) => {
    throw new Error('The Firestore emulator is not running. Use `npm test`, or start `npm run dev` first.', {
      cause,
    });
  });
}
