import { expect, test } from 'vitest';

import { getProfileAccess } from './profileAccess';

const USER = { id: 'kenji', suspended: false, visibility: 'public' } as const;
const VIEWER = { id: 'ana', hasBlocked: false, followStatus: null };

test.for([
  { user: {}, viewer: {}, expected: 'full' },
  { user: { suspended: true }, viewer: { id: 'kenji' }, expected: 'own' },
  { user: { visibility: 'followers' }, viewer: {}, expected: 'restricted' },
  { user: { visibility: 'followers' }, viewer: { followStatus: 'pending' }, expected: 'restricted' },
  { user: { visibility: 'followers' }, viewer: { followStatus: 'approved' }, expected: 'full' },
  { user: { suspended: true }, viewer: { followStatus: 'approved' }, expected: 'suspended' },
  { user: { suspended: true }, viewer: { hasBlocked: true }, expected: 'blocked' },
] as const)('access is $expected for user $user and viewer $viewer', ({ user, viewer, expected }) => {
  expect(getProfileAccess({ ...USER, ...user }, { ...VIEWER, ...viewer })).toBe(expected);
});
