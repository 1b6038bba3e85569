const MINIMUM_NODE_VERSION = 24;
const INTERRUPTED_EXIT_CODE = 130;

/** A failure that the developer can fix. Its message is printed without a stack trace. */
export class ScriptError extends Error {}

function checkNodeVersion(): void {
  if (Number.parseInt(process.versions.node, 10) < MINIMUM_NODE_VERSION) {
    throw new ScriptError(
      `Valisa needs Node.js ${MINIMUM_NODE_VERSION} or later, but this is ${process.version}.`,
    );
  }
}

async function waitForInterrupt(): Promise<void> {
  // The listeners stay registered, so that a second signal cannot cut the cleanup short.
  await new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });
  process.exitCode = INTERRUPTED_EXIT_CODE;
}

/** Runs `main` until it returns, throws or is interrupted, then disposes of its `resources` and exits. */
export async function runScript(main: (resources: AsyncDisposableStack) => Promise<void>): Promise<never> {
  try {
    checkNodeVersion();
    await using resources = new AsyncDisposableStack();
    await Promise.race([main(resources), waitForInterrupt()]);
  } catch (error) {
    console.error(error instanceof ScriptError ? error.message : error);
    process.exitCode = 1;
  }
  process.exit();
}
