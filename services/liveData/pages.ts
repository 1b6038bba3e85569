/** A query result with the value of the field that the query is ordered by. */
export interface Row {
  id: string;
  sortValue: string | number;
}

export interface Page<PageRow extends Row> {
  /** The rows that this page's listener currently covers. */
  liveRows: PageRow[];
  /** Rows that newer ones pushed past the page's limit. They stay, so that the list has no gap. */
  overflowRows: PageRow[];
}

export interface PageOptions {
  limit: number;
  isDescending: boolean;
}

function isSortedAfter(row: Row, otherRow: Row, isDescending: boolean): boolean {
  if (row.id === otherRow.id) return false;
  const isGreater =
    row.sortValue === otherRow.sortValue ? row.id > otherRow.id : row.sortValue > otherRow.sortValue;
  return isGreater !== isDescending;
}

/** True when a full snapshot shares no row with the one before, so unread rows may lie between the two. */
export function isDiscontinuous(page: Page<Row>, liveRows: Row[], { limit }: PageOptions): boolean {
  const previousIds = new Set(page.liveRows.map((row) => row.id));
  return (
    previousIds.size > 0 && liveRows.length === limit && !liveRows.some((row) => previousIds.has(row.id))
  );
}

/** Applies a snapshot. A row that left is kept only if it sorts after a full page; otherwise it no longer matches. */
export function applySnapshot<PageRow extends Row>(
  page: Page<PageRow>,
  liveRows: PageRow[],
  { limit, isDescending }: PageOptions,
): Page<PageRow> {
  const lastRow = liveRows[limit - 1];
  const overflowRows = lastRow
    ? [...page.liveRows, ...page.overflowRows].filter(
        (row) => isSortedAfter(row, lastRow, isDescending) && !liveRows.some(({ id }) => id === row.id),
      )
    : [];
  return { liveRows, overflowRows };
}

/** Joins the pages in order. A row that two pages hold appears once, in its live version. */
export function mergePages<PageRow extends Row>(pages: Page<PageRow>[]): PageRow[] {
  const liveRowById = new Map(pages.flatMap((page) => page.liveRows).map((row) => [row.id, row]));
  const rows = pages.flatMap((page) => [...page.liveRows, ...page.overflowRows]);
  return [...new Map(rows.map((row) => [row.id, liveRowById.get(row.id) ?? row])).values()];
}
