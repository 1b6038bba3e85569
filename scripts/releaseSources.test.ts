import { expect, test } from 'vitest';

import { findDevelopmentSources } from '@/scripts/releaseSources';

test.each(['/dev/logins.ts', 'dev/functions.ts', '/test/samples/members.ts'])('reports %s', (source) => {
  expect(findDevelopmentSources([source])).toEqual([source]);
});

test.each(['/index.tsx', '/services/device/camera.ts', '/node_modules/expo/src/dev/index.ts'])(
  'accepts %s',
  (source) => {
    expect(findDevelopmentSources([source])).toEqual([]);
  },
);
