import { constants, setPriority } from 'node:os';

import { ScriptError } from '@/scripts/runScript';

interface ProgramOptions {
  cwd?: string;
  /** Runs at the lowest CPU priority, without printing. A failure's message then contains the output. */
  isBackground?: boolean;
}

/** Runs a program of node_modules/.bin. Throws if its exit code is not 0. */
export async function runProgram(
  program: string,
  args: string[],
  { cwd, isBackground }: ProgramOptions = {},
): Promise<void> {
  // execa is ESM-only, and tsx runs this project as CommonJS.
  const { execa } = await import('execa');
  const stdio = isBackground ? 'pipe' : 'inherit';
  const subprocess = execa(program, args, { cwd, preferLocal: true, stdio, reject: false });
  if (isBackground && subprocess.pid) setPriority(subprocess.pid, constants.priority.PRIORITY_LOW);
  const result = await subprocess;
  if (result.failed) throw new ScriptError(result.message);
}
