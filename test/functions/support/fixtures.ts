import { expect, test as baseTest } from 'vitest';

import type { RefusalCode } from '@/shared/refusals';
import { createTestBackend, type TestBackend } from '@/test/functions/support/testBackend';

export const test = baseTest.extend<{ server: TestBackend }>({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
  server: async ({}, provide) => {
    const server = await createTestBackend();
    await provide(server);
    await server.dispose();
  },
});

export async function expectRefusal(command: Promise<unknown>, code: RefusalCode) {
  await expect(command).rejects.toMatchObject({ refusal: { code } });
}
