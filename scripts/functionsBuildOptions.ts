import type { BuildOptions } from 'esbuild';

import functionsPackage from '@/functions/package.json';

/** A deploy uploads only functions/, so everything except its package.json's dependencies is bundled. */
export const functionsBuildOptions = {
  bundle: true,
  platform: 'node',
  target: `node${functionsPackage.engines.node}`,
  external: Object.keys(functionsPackage.dependencies),
} satisfies BuildOptions;
