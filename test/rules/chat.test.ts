import {
  addDoc,
  collection,
  collectionGroup,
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
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import { LIMITS } from '@/shared/limits';
import { buildReadOnlyAccess, setUpRulesEnvironment } from '@/test/rules/support/rulesEnvironment';

const rules = setUpRulesEnvironment();

const MEMBER_IDS = ['owner', 'otherParty'] as const;
const DEAL_PATH = 'deals/deal1';
const DIRECT_PATH = 'threads/otherParty_owner';
const BLOCK_IDS = ['owner_otherParty', 'otherParty_owner'];

function buildText(senderId: string, overrides: object = {}) {
  return { kind: 'text', text: 'Hello', senderId, createdAt: serverTimestamp(), ...overrides };
}

function writeText(threadPath: string, overrides?: object) {
  return (firestore: Firestore, actor: string) =>
    addDoc(collection(firestore, threadPath, 'messages'), buildText(actor, overrides));
}

function listMessages(threadPath: string, pageSize: number) {
  return (firestore: Firestore) =>
    getDocs(query(collection(firestore, threadPath, 'messages'), limit(pageSize)));
}

async function seedBlock(blockId: string) {
  await rules.seedDocument(`blocks/${blockId}`, {});
  onTestFinished(() => rules.seedDocument(`blocks/${blockId}`, null));
}

beforeEach(async () => {
  await rules.seedDocument(DEAL_PATH, { memberIds: MEMBER_IDS, isActive: true });
  await rules.seedDocument(DIRECT_PATH, { memberIds: MEMBER_IDS });
  await rules.seedDocument('users/owner', { role: 'member', suspended: false });
});

describe.each([DEAL_PATH, DIRECT_PATH])('messages under %s', (threadPath) => {
  test('only the two members list them', async () => {
    expect(await rules.findAllowedActors(listMessages(threadPath, 30))).toEqual(MEMBER_IDS);
  });

  test('a list past the query limit is denied', async () => {
    expect(await rules.isAllowed('owner', listMessages(threadPath, LIMITS.queryLimit + 1))).toBe(false);
  });

  test('only the two members write a text', async () => {
    expect(await rules.findAllowedActors(writeText(threadPath))).toEqual(MEMBER_IDS);
  });

  test('a text of the maximum length is allowed in any script', async () => {
    const text = '抹'.repeat(LIMITS.messageLength);
    expect(await rules.isAllowed('owner', writeText(threadPath, { text }))).toBe(true);
  });

  test.each([
    ['another sender', { senderId: 'otherParty' }],
    ['a client time', { createdAt: Timestamp.now() }],
    ['the kind "event"', { kind: 'event' }],
    ['an extra field', { photoId: 'photo1' }],
    ['a blank text', { text: ' \n ' }],
    ['a text that is not a string', { text: ['Hello'] }],
    ['a text past the length limit', { text: 'a'.repeat(LIMITS.messageLength + 1) }],
  ])('a message with %s is denied', async (_description, overrides) => {
    expect(await rules.isAllowed('owner', writeText(threadPath, overrides))).toBe(false);
  });

  test('nobody gets or deletes a single message', async () => {
    const access = await rules.findDocumentAccess(`${threadPath}/messages/stored`, { senderId: 'owner' });
    expect(access).toEqual(buildReadOnlyAccess([]));
  });

  test('the author cannot replace a message', async () => {
    const path = `${threadPath}/messages/stored`;
    await rules.seedDocument(path, buildText('owner'));
    expect(
      await rules.isAllowed('owner', (firestore) => setDoc(doc(firestore, path), buildText('owner'))),
    ).toBe(false);
  });

  test('a deleted account cannot write', async () => {
    await rules.seedDocument('users/owner', null);
    expect(await rules.isAllowed('owner', writeText(threadPath))).toBe(false);
  });

  test('nobody writes before the thread exists', async () => {
    await rules.seedDocument(threadPath, null);
    expect(await rules.findAllowedActors(writeText(threadPath))).toEqual([]);
  });
});

test('nobody lists messages across threads', async () => {
  const listAllMessages = (firestore: Firestore) =>
    getDocs(query(collectionGroup(firestore, 'messages'), limit(30)));
  expect(await rules.findAllowedActors(listAllMessages)).toEqual([]);
});

describe('a direct thread', () => {
  test('is read by its two members and written by no client', async () => {
    expect(await rules.findDocumentAccess(DIRECT_PATH, { memberIds: MEMBER_IDS })).toEqual(
      buildReadOnlyAccess(MEMBER_IDS),
    );
  });

  test('can be listened to before its first message', async () => {
    await rules.seedDocument(DIRECT_PATH, null);
    expect(await rules.findAllowedActors(listMessages(DIRECT_PATH, 30))).toEqual(MEMBER_IDS);
  });

  test.each(BLOCK_IDS)('is closed to both members by the block %s', async (blockId) => {
    await seedBlock(blockId);
    expect(await rules.findAllowedActors(writeText(DIRECT_PATH))).toEqual([]);
  });

  test('takes no message for a deleted account', async () => {
    await rules.seedDocument('users/owner', null);
    expect(await rules.isAllowed('otherParty', writeText(DIRECT_PATH))).toBe(false);
  });
});

describe('a deal thread', () => {
  test('stays open after a block while the deal is active', async () => {
    await seedBlock('owner_otherParty');
    expect(await rules.findAllowedActors(writeText(DEAL_PATH))).toEqual(MEMBER_IDS);
  });

  test('stays open after the deal has ended', async () => {
    await rules.seedDocument(DEAL_PATH, { memberIds: MEMBER_IDS, isActive: false });
    expect(await rules.findAllowedActors(writeText(DEAL_PATH))).toEqual(MEMBER_IDS);
  });

  test.each(BLOCK_IDS)('is closed by the block %s once the deal has ended', async (blockId) => {
    await rules.seedDocument(DEAL_PATH, { memberIds: MEMBER_IDS, isActive: false });
    await seedBlock(blockId);
    expect(await rules.findAllowedActors(writeText(DEAL_PATH))).toEqual([]);
  });
});

describe('a chat summary', () => {
  const path = 'chatSummaries/owner_deals_deal1';
  const summary = {
    ownerId: 'owner',
    lastMessageAt: 2000,
    readAt: 0,
    unreadMessageIds: ['m1'],
    hasUnread: true,
  };

  function markRead(overrides: object = {}) {
    const mark = { readAt: 2000.5, unreadMessageIds: [], hasUnread: false, changedAt: serverTimestamp() };
    return (firestore: Firestore) => updateDoc(doc(firestore, path), { ...mark, ...overrides });
  }

  function listSummaries(pageSize: number) {
    return (firestore: Firestore) =>
      getDocs(
        query(collection(firestore, 'chatSummaries'), where('ownerId', '==', 'owner'), limit(pageSize)),
      );
  }

  beforeEach(() => rules.seedDocument(path, summary));

  test('is read by its owner, and created, replaced or deleted by no client', async () => {
    expect(await rules.findDocumentAccess(path, summary)).toEqual(buildReadOnlyAccess(['owner']));
  });

  test('is listed by its owner only, within the query limit', async () => {
    expect(await rules.findAllowedActors(listSummaries(20))).toEqual(['owner']);
    expect(await rules.isAllowed('owner', listSummaries(LIMITS.queryLimit + 1))).toBe(false);
  });

  test('is marked read by its owner only', async () => {
    expect(await rules.findAllowedActors(markRead())).toEqual(['owner']);
  });

  test.each([
    ['is older than the latest message', { readAt: 1999 }],
    ['changes the preview', { preview: 'Forged' }],
    ['sets unread messages', { unreadMessageIds: ['m2'] }],
    ['leaves the chat unread', { hasUnread: true }],
    ['has a client time', { changedAt: Timestamp.now() }],
  ])('denies a read mark that %s', async (_description, overrides) => {
    expect(await rules.isAllowed('owner', markRead(overrides))).toBe(false);
  });
});
