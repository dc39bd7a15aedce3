import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { EMULATOR_ENVIRONMENT, LOOPBACK_ENVIRONMENT } from './environment';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const INTERRUPTED_EXIT_CODE = 130;

/**
 * Runs a script's `main`, which resolves to an exit code. Ctrl-C aborts `signal` instead of
 * exiting, so that `main` can stop its child processes. An error is printed without its stack.
 */
export async function runScript(main: (signal: AbortSignal) => Promise<number>): Promise<void> {
  const controller = new AbortController();
  for (const signalName of STOP_SIGNALS) process.on(signalName, () => controller.abort());
  try {
    process.exitCode = await main(controller.signal);
  } catch (error) {
    if (!controller.signal.aborted) console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
  if (controller.signal.aborted) process.exitCode = INTERRUPTED_EXIT_CODE;
}

/** Runs `command` with the emulators' environment variables, and resolves to its exit code. */
export async function runCommand(
  command: string,
  args: string[],
  { signal, ...options }: SpawnOptions & { signal: AbortSignal },
): Promise<number> {
  signal.throwIfAborted();
  const env = { ...process.env, ...EMULATOR_ENVIRONMENT, ...LOOPBACK_ENVIRONMENT };
  const child = spawn(command, args, { stdio: 'inherit', env, ...options });
  signal.addEventListener('abort', () => child.kill('SIGINT'));
  await once(child, 'exit');
  return child.exitCode ?? 1;
}
