import { stringify } from 'csv-stringify/sync';
import type { Firestore } from 'firebase-admin/firestore';

import { createDownloadLink } from '@/functions/src/services/downloadLinks';
import { iteratePages } from '@/functions/src/store/read';
import type { UnitOfWork } from '@/functions/src/store/unitOfWork';
import type { CommandInput, CommandResult } from '@/shared/commands/table';
import { DAY_MS } from '@/shared/limits';
import { formatDecimal } from '@/shared/money/currency';
import type { LedgerEntry } from '@/shared/money/ledger';
import { buildPeriodEntriesQuery } from '@/shared/money/queries';

export const LEDGER_EXPORT_FUNCTION = 'ledgerExport';

const COLUMNS = [
  'time',
  'entry',
  'kind',
  'account',
  'holder',
  'currency',
  'debit',
  'credit',
  'deal',
  'reference',
  'description',
] as const;

type Period = CommandInput<'createLedgerExport'>;

function buildRows(entry: LedgerEntry): Record<(typeof COLUMNS)[number], string | null>[] {
  const { kind, currency, reference, description } = entry;
  return entry.lines.map(({ type, holderId, amount }) => ({
    time: new Date(entry.createdAt).toISOString(),
    entry: entry.id,
    kind,
    account: type,
    holder: holderId,
    currency,
    debit: amount > 0 ? formatDecimal(amount, currency) : null,
    credit: amount < 0 ? formatDecimal(-amount, currency) : null,
    deal: entry.dealId,
    reference,
    description,
  }));
}

export function createLedgerExport(
  unit: UnitOfWork,
  moderatorId: string,
  period: Period,
): CommandResult<'createLedgerExport'> {
  return {
    url: createDownloadLink(unit, {
      ownerId: moderatorId,
      functionName: LEDGER_EXPORT_FUNCTION,
      parameters: period,
    }),
  };
}

/** Yields the CSV of a period of UTC days a page at a time, with one row per ledger line. */
export async function* generateLedgerCsv(
  firestore: Firestore,
  { firstDay, lastDay }: Period,
): AsyncGenerator<string> {
  yield stringify([[...COLUMNS]], { bom: true });
  const query = buildPeriodEntriesQuery(Date.parse(firstDay), Date.parse(lastDay) + DAY_MS);
  for await (const entries of iteratePages(firestore, query)) {
    yield stringify(entries.flatMap(buildRows), { columns: COLUMNS, escape_formulas: true });
  }
}
