import { expect, test } from 'vitest';

import { applySnapshot, isDiscontinuous, mergePages, type Page, type Row } from '@/services/liveData/pages';

const OPTIONS = { limit: 3, isDescending: true };

const createRows = (...values: number[]) => values.map((sortValue) => ({ id: `row${sortValue}`, sortValue }));
const createPage = (...values: number[]) => ({ liveRows: createRows(...values), overflowRows: [] });
const listValues = (...pages: Page<Row>[]) => mergePages(pages).map((row) => row.sortValue);

test('a new row leaves no gap between the first page and the second', () => {
  const firstPage = applySnapshot(createPage(9, 8, 7), createRows(10, 9, 8), OPTIONS);
  expect(listValues(firstPage, createPage(6, 5))).toEqual([10, 9, 8, 7, 6, 5]);
});

test('a removed row disappears and the row that replaces it is not doubled', () => {
  const firstPage = applySnapshot(createPage(9, 8, 7), createRows(9, 8, 6), OPTIONS);
  expect(listValues(firstPage, createPage(6, 5))).toEqual([9, 8, 6, 5]);
});

test('a page that is no longer full keeps no old rows', () => {
  expect(listValues(applySnapshot(createPage(9, 8, 7), createRows(9), OPTIONS))).toEqual([9]);
});

test('a full snapshot without a known row is discontinuous', () => {
  expect(isDiscontinuous(createPage(3, 2, 1), createRows(9, 8, 7), OPTIONS)).toBe(true);
  expect(isDiscontinuous(createPage(3, 2, 1), createRows(5, 4, 3), OPTIONS)).toBe(false);
});
