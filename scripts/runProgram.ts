import { ScriptError } from '@/scripts/runScript';

interface ProgramOptions {
  cwd?: string;
  /** Keeps the output off the terminal. A failure's message then contains it. */
  isSilent?: boolean;
}

/** Runs a program of node_modules/.bin. Throws if its exit code is not 0. */
export async function runProgram(
  program: string,
  args: string[],
  { cwd, isSilent }: ProgramOptions = {},
): Promise<void> {
  // execa is ESM-only, and tsx runs this project as CommonJS.
  const { execa } = await import('execa');
  const stdio = isSilent ? 'pipe' : 'inherit';
  const result = await execa(program, args, { cwd, preferLocal: true, stdio, reject: false });
  if (result.failed) throw new ScriptError(result.message);
}
