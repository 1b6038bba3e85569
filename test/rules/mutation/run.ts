import { readFileSync } from 'node:fs';

import { startBackend } from '@/dev/stack/backend';
import { checkPrerequisites } from '@/dev/stack/prerequisites';
import { runProgram } from '@/scripts/runProgram';
import { runScript, ScriptError } from '@/scripts/runScript';
import { selectNames } from '@/scripts/selectNames';
import { findSurvivors } from '@/test/rules/mutation/findSurvivors';
import { listMutants } from '@/test/rules/mutation/listMutants';

// `npm run test:mutate-rules -- deals wallets` mutates only the named collections.
void runScript(async (resources) => {
  const allMutants = listMutants(readFileSync('firestore.rules', 'utf8'));
  const collections = selectNames([...new Set(allMutants.map(({ collection }) => collection))]);
  const mutants = allMutants.filter(({ collection }) => collections.includes(collection));
  await checkPrerequisites();
  await startBackend(resources);

  // A test that fails with the real rules would appear to kill every mutant.
  await runProgram('vitest', ['run', '--project', 'rules']);
  const survivors = await findSurvivors(mutants);
  if (survivors.length > 0)
    throw new ScriptError(`${survivors.length} of ${mutants.length} mutants survived.`);
  console.log(`All ${mutants.length} mutants were killed.`);
});
