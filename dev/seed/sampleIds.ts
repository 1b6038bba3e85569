import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { SeededCases } from '@/dev/seed/seedAdminQueues';
import type { PastDealIds } from '@/dev/seed/seedHistory';
import type { SeededMarketplace } from '@/dev/seed/seedMarketplace';
import { stackDirectory } from '@/dev/stack/directories';

const SAMPLE_IDS_PATH = path.join(stackDirectory, 'sampleIds.json');

/** The ids that the server gave to the sample data. test/screens builds its URLs from them. */
interface SampleIds extends SeededMarketplace, SeededCases {
  pastDealIds: PastDealIds;
}

export function writeSampleIds(sampleIds: SampleIds): void {
  writeFileSync(SAMPLE_IDS_PATH, JSON.stringify(sampleIds));
}

export function readSampleIds(): SampleIds {
  return JSON.parse(readFileSync(SAMPLE_IDS_PATH, 'utf8')) as SampleIds;
}
