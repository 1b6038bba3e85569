import { writeFile } from 'node:fs/promises';

import { format, resolveConfig } from 'prettier';

import { buildIndexFile } from '@/dev/indexes/buildIndexFile';
import { listQuerySpecs } from '@/dev/indexes/querySpecs';
import { runScript } from '@/scripts/runScript';

const INDEX_FILE_PATH = 'firestore.indexes.json';

void runScript(async () => {
  const content = JSON.stringify(buildIndexFile(await listQuerySpecs()));
  const options = { ...(await resolveConfig(INDEX_FILE_PATH)), filepath: INDEX_FILE_PATH };
  await writeFile(INDEX_FILE_PATH, await format(content, options));
});
