import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer, isIPv4 } from 'node:net';

import { host, LOOPBACK_HOST, ports } from '@/dev/stack/addresses';
import { ScriptError } from '@/scripts/runScript';

function checkJava(): void {
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new ScriptError('Java is not on PATH. The Firestore emulator needs Java 17 or later.');
  }
}

async function checkPort(serviceName: string, port: number, address: string): Promise<void> {
  const server = createServer().listen(port, address);
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new ScriptError(
      (error as NodeJS.ErrnoException).code === 'EADDRNOTAVAIL'
        ? `VALISA_DEV_HOST is ${address}, which is not an address of this computer.`
        : `Port ${port} (${serviceName}) is in use. Stop the program that listens on it, then try again.`,
    );
  }
  await server[Symbol.asyncDispose]();
}

export async function checkPrerequisites(): Promise<void> {
  checkJava();
  if (!isIPv4(host)) {
    throw new ScriptError(`VALISA_DEV_HOST is "${host}", which is not an IPv4 address.`);
  }
  for (const address of new Set([host, LOOPBACK_HOST])) {
    for (const [serviceName, port] of Object.entries(ports)) {
      await checkPort(serviceName, port, address);
    }
  }
}
