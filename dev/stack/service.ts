import { ScriptError } from '@/scripts/runScript';

const SHUTDOWN_TIMEOUT_MS = 30_000;

interface ServiceOptions {
  program: string;
  args: string[];
  cwd: string;
  env: Record<string, string>;
  /** Matches the output line that reports readiness. Earlier lines are printed only if the start fails. */
  readyPattern: RegExp;
  /** Match the routine output lines, which are not printed. */
  routinePatterns: RegExp[];
}

export interface Service {
  /** Rejects if the program exits before it is disposed of. */
  exited: Promise<void>;
}

/** Starts a long-running program and resolves once it is ready. Disposing of `resources` stops it. */
export async function startService(
  resources: AsyncDisposableStack,
  { program, args, cwd, env, readyPattern, routinePatterns }: ServiceOptions,
): Promise<Service> {
  const { execa } = await import('execa');
  const subprocess = execa(program, args, {
    cwd,
    env,
    stdin: 'ignore',
    all: true,
    buffer: false,
    reject: false,
    // A separate process group does not receive the terminal's Ctrl-C. The Firebase CLI must get exactly
    // one signal: after a second one it exits and leaves the Firestore emulator running.
    killDescendants: true,
    forceKillAfterDelay: SHUTDOWN_TIMEOUT_MS,
  });
  resources.defer(async () => {
    subprocess.kill();
    await subprocess;
  });

  const ready = Promise.withResolvers<undefined>();

  async function readOutput(): Promise<void> {
    const startupLines: string[] = [];
    let isReady = false;
    for await (const line of subprocess.iterable({ from: 'all' })) {
      if (isReady) {
        const isRoutine = !line.trim() || routinePatterns.some((pattern) => pattern.test(line));
        if (!isRoutine && !resources.disposed) console.log(line);
      } else if (readyPattern.test(line)) {
        isReady = true;
        ready.resolve(undefined);
      } else {
        startupLines.push(line);
      }
    }
    if (resources.disposed) return;
    throw new ScriptError(
      isReady ? `${program} exited unexpectedly.` : `${program} failed to start:\n${startupLines.join('\n')}`,
    );
  }

  const exited = readOutput();
  await Promise.race([ready.promise, exited]);
  return { exited };
}
