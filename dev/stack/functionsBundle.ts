import { copyFileSync, existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { build, type BuildOptions, type BuildResult, context } from 'esbuild';

import { stackDirectory } from '@/dev/stack/directories';
import functionsPackage from '@/functions/package.json';
import { functionsBuildOptions } from '@/scripts/functionsBuildOptions';

const functionsDirectory = path.join(stackDirectory, 'functions');
const bundlePath = path.join(functionsDirectory, functionsPackage.main);

/** Every write restarts the emulated functions, so a failed or unchanged build writes nothing. */
function writeBundle({ outputFiles }: BuildResult): void {
  const contents = outputFiles?.[0]?.contents;
  if (!contents || (existsSync(bundlePath) && readFileSync(bundlePath).equals(contents))) return;

  // The rename is atomic: a function that starts meanwhile never loads a partial file.
  const temporaryPath = path.join(stackDirectory, 'functions.tmp');
  writeFileSync(temporaryPath, contents);
  renameSync(temporaryPath, bundlePath);
}

const buildOptions: BuildOptions = {
  ...functionsBuildOptions,
  entryPoints: ['dev/functions.ts'],
  outfile: bundlePath,
  write: false,
  plugins: [{ name: 'write-bundle', setup: (pluginBuild) => pluginBuild.onEnd(writeBundle) }],
};

export async function buildFunctions(): Promise<void> {
  mkdirSync(path.dirname(bundlePath), { recursive: true });
  copyFileSync('functions/package.json', path.join(functionsDirectory, 'package.json'));
  await build(buildOptions);
}

export async function watchFunctions(resources: AsyncDisposableStack): Promise<void> {
  const buildContext = await context(buildOptions);
  resources.defer(() => buildContext.dispose());
  await buildContext.watch({ delay: 1000 });
}
