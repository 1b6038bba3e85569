import { expect, test as baseTest } from 'vitest';

import type { RefusalCode } from '@/shared/refusals';
import { MemoryFirestore } from '@/test/functions/support/memoryFirestore';
import { createTestBackend, type TestBackend } from '@/test/functions/support/testBackend';

interface ServerFixtures {
  /** `memory` is much faster, but runs transactions serially, so a race needs `emulator`. */
  database: 'emulator' | 'memory';
  server: TestBackend;
}

export const test = baseTest.extend<ServerFixtures>({
  database: 'emulator',
  server: async ({ database }, provide) => {
    const server = await createTestBackend(database === 'memory' ? { memory: new MemoryFirestore() } : {});
    await provide(server);
    await server.dispose();
  },
});

export async function expectRefusal(command: Promise<unknown>, code: RefusalCode) {
  await expect(command).rejects.toMatchObject({ refusal: { code } });
}
