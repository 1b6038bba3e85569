import { globSync, mkdtempDisposableSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ScriptError } from '@/scripts/runScript';
import type { Mutant } from '@/test/rules/mutation/listMutants';

/** Returns the test files that name `collection`, starting with the one that names it most often. */
function listTestFiles(collection: string) {
  const pattern = new RegExp(`\\b${collection}\\b`, 'g');
  return globSync('test/rules/*.test.ts')
    .map((filePath) => ({ filePath, matchCount: readFileSync(filePath, 'utf8').match(pattern)?.length ?? 0 }))
    .filter(({ matchCount }) => matchCount > 0)
    .sort((first, second) => second.matchCount - first.matchCount)
    .map(({ filePath }) => filePath);
}

/** Returns Vitest arguments, cheapest first: the tests that are named after `collection`, then whole files. */
function listTestFilters(collection: string) {
  const testFiles = listTestFiles(collection);
  const namedTests = testFiles.slice(0, 1).map((testFile) => [testFile, '--testNamePattern', collection]);
  return [...namedTests, ...testFiles.map((testFile) => [testFile])];
}

/** Only a failed assertion kills a mutant. A timeout or a rules file that does not compile proves nothing. */
async function isMutantKilled(mutant: Mutant, rulesPath: string) {
  const { execa } = await import('execa');
  writeFileSync(rulesPath, mutant.rules);
  for (const testFilter of listTestFilters(mutant.collection)) {
    const options = { env: { RULES_PATH: rulesPath }, preferLocal: true, reject: false };
    const { failed, stderr } = await execa(
      'vitest',
      ['run', '--project', 'rules', '--bail', '1', ...testFilter],
      options,
    );
    if (!failed) continue;
    if (stderr.includes('AssertionError')) return true;
    throw new ScriptError(`Vitest failed without an assertion error for ${mutant.description}\n${stderr}`);
  }
  return false;
}

/** Runs the rules tests against each mutant, and returns the mutants that pass them. */
export async function findSurvivors(mutants: Mutant[]) {
  using directory = mkdtempDisposableSync(path.join(tmpdir(), 'valisa-rules-'));
  const survivors: Mutant[] = [];
  for (const mutant of mutants) {
    const isKilled = await isMutantKilled(mutant, path.join(directory.path, 'firestore.rules'));
    console.log(`${isKilled ? 'killed  ' : 'SURVIVED'} ${mutant.description}`);
    if (!isKilled) survivors.push(mutant);
  }
  return survivors;
}
