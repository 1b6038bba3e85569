import { expect, test } from 'vitest';

import { findDevelopmentSources, listSources } from '@/scripts/releaseSources';

test.each(['/dev/logins.ts', 'dev/functions.ts', '/test/samples/members.ts'])('reports %s', (source) => {
  expect(findDevelopmentSources([source])).toEqual([source]);
});

test.each(['/index.tsx', '/services/device/camera.ts', '/node_modules/expo/src/dev/index.ts'])(
  'accepts %s',
  (source) => {
    expect(findDevelopmentSources([source])).toEqual([]);
  },
);

test('lists the sources of each section of an index map', () => {
  const sections = [{ map: { sources: ['/index.tsx'] } }, { map: { sources: ['/dev/logins.ts'] } }];
  expect(listSources({ sections })).toEqual(['/index.tsx', '/dev/logins.ts']);
});
