import {
  collection,
  doc,
  type Firestore,
  getDocs,
  limit,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import { beforeEach, describe, expect, test } from 'vitest';

import { OPTIONAL_TOPICS } from '@/shared/inbox/notifier';
import { LIMITS } from '@/shared/limits';
import { buildReadOnlyAccess, setUpRulesEnvironment } from '@/test/rules/support/rulesEnvironment';

const rules = setUpRulesEnvironment();

describe('an inbox item', () => {
  const path = 'inboxItems/item1';
  const item = { ownerId: 'owner', title: 'New follower', isRead: false };

  function markRead(overrides: object = {}) {
    return (firestore: Firestore) =>
      updateDoc(doc(firestore, path), { isRead: true, changedAt: serverTimestamp(), ...overrides });
  }

  function listItems(pageSize: number) {
    return (firestore: Firestore) =>
      getDocs(query(collection(firestore, 'inboxItems'), where('ownerId', '==', 'owner'), limit(pageSize)));
  }

  beforeEach(() => rules.seedDocument(path, item));

  test('is created, replaced or deleted by no client', async () => {
    expect(await rules.findDocumentAccess(path, item)).toEqual(buildReadOnlyAccess([]));
  });

  test('is listed by its owner only, within the query limit', async () => {
    expect(await rules.findAllowedActors(listItems(20))).toEqual(['owner']);
    expect(await rules.isAllowed('owner', listItems(LIMITS.queryLimit + 1))).toBe(false);
  });

  test('is marked read by its owner only', async () => {
    expect(await rules.findAllowedActors(markRead())).toEqual(['owner']);
  });

  test.each([
    ['changes the title', { title: 'Forged' }],
    ['changes the owner', { ownerId: 'stranger' }],
    ['is not a boolean', { isRead: 'yes' }],
    ['has a client time', { changedAt: Timestamp.now() }],
  ])('denies a read mark that %s', async (_description, overrides) => {
    expect(await rules.isAllowed('owner', markRead(overrides))).toBe(false);
  });
});

describe('settings', () => {
  const settings = { id: 'owner', ownerId: 'owner', mutedTopics: OPTIONAL_TOPICS };

  function writeSettings(overrides: object = {}) {
    return (firestore: Firestore) => setDoc(doc(firestore, 'settings/owner'), { ...settings, ...overrides });
  }

  beforeEach(() => rules.seedDocument('users/owner', { role: 'member', suspended: false }));

  test('are read and written by their owner only', async () => {
    const expectedAccess = { get: ['owner'], create: ['owner'], update: ['owner'], delete: [] };
    expect(await rules.findDocumentAccess('settings/owner', settings)).toEqual(expectedAccess);
  });

  test.each([
    ['another id', { id: 'stranger' }],
    ['another owner', { ownerId: 'stranger' }],
    ['an extra field', { role: 'moderator' }],
    ['the account topic muted', { mutedTopics: ['account'] }],
    ['more entries than there are topics', { mutedTopics: [...OPTIONAL_TOPICS, 'deals'] }],
    ['topics that are not a list', { mutedTopics: 'deals' }],
  ])('with %s are denied', async (_description, overrides) => {
    expect(await rules.isAllowed('owner', writeSettings(overrides))).toBe(false);
  });

  test('cannot be written by a deleted account', async () => {
    await rules.seedDocument('users/owner', null);
    expect(await rules.isAllowed('owner', writeSettings())).toBe(false);
  });
});
