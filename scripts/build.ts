import { globSync, readFileSync } from 'node:fs';

import { build } from 'esbuild';

import { functionsBuildOptions } from '@/scripts/functionsBuildOptions';
import { findDevelopmentSources, listSources, type SourceMap } from '@/scripts/releaseSources';
import { runProgram } from '@/scripts/runProgram';
import { runScript, ScriptError } from '@/scripts/runScript';
import { selectNames } from '@/scripts/selectNames';

function checkReleaseSources(bundleName: string, sources: string[]): void {
  const developmentSources = findDevelopmentSources(sources);
  if (developmentSources.length > 0) {
    throw new ScriptError(`${bundleName} contains development code: ${developmentSources.join(', ')}`);
  }
  console.log(`${bundleName}: ${sources.length} sources, none from dev/ or test/`);
}

async function buildFunctions(): Promise<void> {
  const outfile = 'functions/lib/index.js';
  const { metafile } = await build({
    ...functionsBuildOptions,
    entryPoints: ['functions/src/index.ts'],
    outfile,
    sourcemap: true,
    metafile: true,
  });
  checkReleaseSources(outfile, Object.keys(metafile.inputs));
}

async function buildApp(platforms: string[]): Promise<void> {
  const platformArgs = platforms.flatMap((platform) => ['--platform', platform]);
  await runProgram('expo', ['export', ...platformArgs, '--source-maps', '--output-dir', 'dist']);
  const sourceMapPaths = globSync('dist/_expo/static/js/**/*.map');
  if (sourceMapPaths.length === 0) throw new ScriptError('expo export wrote no source maps to dist/.');
  for (const sourceMapPath of sourceMapPaths) {
    const sourceMap = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as SourceMap;
    checkReleaseSources(sourceMapPath, listSources(sourceMap));
  }
}

// `npm run build -- ios web` builds only the named targets. A deploy builds `functions`.
void runScript(async () => {
  const targetNames = selectNames(['functions', 'ios', 'android', 'web']);
  if (targetNames.includes('functions')) await buildFunctions();
  const platforms = targetNames.filter((name) => name !== 'functions');
  if (platforms.length > 0) await buildApp(platforms);
});
