import { readFileSync } from 'node:fs';
import { rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { stackDirectory } from '@/dev/stack/directories';

/** The offset is a file because each function has its own process, and a request would slow every command. */
const OFFSET_FILE_NAME = 'clock-offset-ms';

export function readClockOffset(directory = stackDirectory): number {
  return Number(readFileSync(path.join(directory, OFFSET_FILE_NAME), 'utf8'));
}

/** The rename is atomic, so a running function never reads a partial file. */
export async function writeClockOffset(offsetMs: number): Promise<void> {
  const offsetPath = path.join(stackDirectory, OFFSET_FILE_NAME);
  const temporaryPath = `${offsetPath}.${process.pid}`;
  await writeFile(temporaryPath, String(offsetMs));
  await rename(temporaryPath, offsetPath);
}

/** Returns the time of the stack whose generated files are in `directory`, in epoch milliseconds. */
export function readDevClock(directory = stackDirectory): number {
  return Date.now() + readClockOffset(directory);
}

export function moveDevClock(offsetMs: number): Promise<void> {
  return writeClockOffset(readClockOffset() + offsetMs);
}
