import { ScriptError } from '@/scripts/runScript';

/** Runs a program of node_modules/.bin on this terminal. Throws if its exit code is not 0. */
export async function runProgram(program: string, args: string[], cwd = process.cwd()): Promise<void> {
  // execa is ESM-only, and tsx runs this project as CommonJS.
  const { execa } = await import('execa');
  const result = await execa(program, args, { cwd, preferLocal: true, stdio: 'inherit', reject: false });
  if (result.failed) throw new ScriptError(result.shortMessage);
}
