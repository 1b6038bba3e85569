import { globSync } from 'node:fs';
import path from 'node:path';

import type { CollectionName } from '@/shared/store/collections';
import type { QuerySpec } from '@/shared/store/query';
import { listExploreQuerySpecs } from '@/test/support/exploreQuerySpecs';

export type AnyQuerySpec = QuerySpec<CollectionName>;

/** The filters that every Explore query has. */
const EXPLORE_BASE_FIELDS = ['state', 'isHidden'];

/** Calls every function of every `shared/<area>/queries.ts`. An index does not depend on the arguments' values. */
async function listDeclaredQuerySpecs(): Promise<AnyQuerySpec[]> {
  const modules = await Promise.all(
    globSync('shared/*/queries.ts').map((file) => import(path.resolve(file)) as Promise<object>),
  );
  return modules
    .flatMap((queryModule): unknown[] => Object.values(queryModule))
    .filter((value): value is (...args: string[]) => AnyQuerySpec => typeof value === 'function')
    .flatMap((buildSpec) => buildSpec(...Array<string>(buildSpec.length).fill('value')));
}

/** Firestore merges indexes that have the same sort, so Explore needs one per filter instead of one per subset. */
function splitByFilter(spec: AnyQuerySpec): AnyQuerySpec[] {
  const baseFilters = spec.where.filter(([field]) => EXPLORE_BASE_FIELDS.includes(field));
  const optionalFilters = spec.where.filter((filter) => !baseFilters.includes(filter));
  return [baseFilters, ...optionalFilters.map((filter) => [filter])].map((where) => ({ ...spec, where }));
}

/** Returns a query for each shape that the app or the functions can send. */
export async function listQuerySpecs(): Promise<AnyQuerySpec[]> {
  return [
    ...(await listDeclaredQuerySpecs()),
    ...(listExploreQuerySpecs() as AnyQuerySpec[]).flatMap(splitByFilter),
  ];
}
