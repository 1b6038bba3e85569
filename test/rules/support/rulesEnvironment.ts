import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  type Firestore,
  getDoc,
  getDocs,
  limit,
  query,
  setDoc,
  setLogLevel,
  where,
} from 'firebase/firestore';
import { afterAll, beforeAll } from 'vitest';

import type { CollectionName } from '@/shared/store/collections';
import type { QuerySpec } from '@/shared/store/query';

/** Each actor's uid is its name. `formerModerator` still holds the claim but no longer has the role. */
export const MEMBERS = ['owner', 'otherParty', 'stranger', 'moderator', 'formerModerator'] as const;
const ACTORS = [...MEMBERS, 'signedOut'] as const;

type Actor = (typeof ACTORS)[number];
type Operation = (firestore: Firestore, actor: Actor) => Promise<unknown>;

/** Loads the rules into an emulator project for one test file. RULES_PATH selects a mutated copy. */
export function setUpRulesEnvironment() {
  let environment: RulesTestEnvironment;
  let clients: Record<Actor, Firestore>;

  /** Writes, or with null deletes, a document with the rules disabled. */
  function seedDocument(path: string, fields: object | null) {
    return environment.withSecurityRulesDisabled((context) => {
      const reference = doc(context.firestore(), path);
      return fields ? setDoc(reference, fields) : deleteDoc(reference);
    });
  }

  function createClient(actor: Actor) {
    const claims = actor === 'moderator' || actor === 'formerModerator' ? { moderator: true } : {};
    const context =
      actor === 'signedOut'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(actor, claims);
    return context.firestore();
  }

  async function isAllowed(actor: Actor, operation: Operation) {
    try {
      await operation(clients[actor], actor);
      return true;
    } catch (error) {
      if ((error as { code?: string }).code !== 'permission-denied') throw error;
      return false;
    }
  }

  /** Tries `operation` as every actor, and returns those whom the rules allow. */
  async function findAllowedActors(operation: Operation) {
    const allowedActors: Actor[] = [];
    for (const actor of ACTORS) if (await isAllowed(actor, operation)) allowedActors.push(actor);
    return allowedActors;
  }

  function findQueryReaders<Name extends CollectionName>(spec: QuerySpec<Name>) {
    const constraints = [...spec.where.map((filter) => where(...filter)), limit(spec.limit)];
    return findAllowedActors((firestore) =>
      getDocs(query(collection(firestore, spec.collection), ...constraints)),
    );
  }

  /** Returns who may create, get, update and delete the document at `path`, which exists afterwards. */
  async function findDocumentAccess(path: string, fields: object) {
    async function findAllowedActorsFromState(initialFields: object | null, operation: Operation) {
      await seedDocument(path, initialFields);
      return findAllowedActors(async (firestore, actor) => {
        await operation(firestore, actor);
        await seedDocument(path, initialFields);
      });
    }

    const create = await findAllowedActorsFromState(null, (firestore) =>
      setDoc(doc(firestore, path), fields),
    );
    const update = await findAllowedActorsFromState(fields, (firestore) =>
      setDoc(doc(firestore, path), fields),
    );
    const get = await findAllowedActors((firestore) => getDoc(doc(firestore, path)));
    return {
      create,
      get,
      update,
      delete: await findAllowedActorsFromState(fields, (firestore) => deleteDoc(doc(firestore, path))),
    };
  }

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-${randomBytes(8).toString('hex')}`,
      firestore: { rules: readFileSync(process.env.RULES_PATH ?? 'firestore.rules', 'utf8') },
    });
    clients = Object.fromEntries(ACTORS.map((actor) => [actor, createClient(actor)])) as never;
    for (const id of MEMBERS) {
      const role = id === 'moderator' ? 'moderator' : 'member';
      await seedDocument(`users/${id}`, { id, role, suspended: false, visibility: 'public' });
    }
  });
  afterAll(async () => {
    await environment.clearFirestore();
    await environment.cleanup();
  });

  return { seedDocument, isAllowed, findAllowedActors, findQueryReaders, findDocumentAccess };
}

/** The expected access to a document that only the server writes. */
export function buildReadOnlyAccess(readers: readonly Actor[]) {
  return { get: [...readers], create: [], update: [], delete: [] };
}
