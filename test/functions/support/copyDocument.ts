import { requireDocument } from '@/test/functions/money/support';
import type { TestBackend } from '@/test/functions/support/testBackend';

/** Stores `copyCount` copies of a document, with the ids "copy0", "copy1" and so on. */
export async function copyDocument(
  server: TestBackend,
  collection: 'requests' | 'deals',
  id: string,
  copyCount: number,
) {
  const document = await requireDocument(server, collection, id);
  await server.runUnit((unit) => {
    for (let index = 0; index < copyCount; index += 1)
      unit.set(collection, { ...document, id: `copy${index}` });
  });
}
