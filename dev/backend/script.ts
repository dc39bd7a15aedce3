import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { DEV_DIRECTORY } from '../paths';
import { EMULATOR_ENVIRONMENT, LOOPBACK_ENVIRONMENT } from './environment';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const INTERRUPTED_EXIT_CODE = 130;

interface CommandOptions {
  signal: AbortSignal;
  cwd?: string;
  env?: Record<string, string>;
}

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
  { signal, cwd, env }: CommandOptions,
): Promise<number> {
  signal.throwIfAborted();
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...EMULATOR_ENVIRONMENT, ...LOOPBACK_ENVIRONMENT, ...env },
    stdio: 'inherit',
  });
  signal.addEventListener('abort', () => child.kill('SIGINT'));
  await once(child, 'exit');
  return child.exitCode ?? 1;
}

/** Runs the Expo CLI on the dev entry. */
export function runExpo(args: string[], signal: AbortSignal): Promise<number> {
  const cliPath = require.resolve('expo/bin/cli');
  // Expo would otherwise generate a dev/tsconfig.json that shadows the project's.
  const env = { EXPO_NO_TYPESCRIPT_SETUP: '1' };
  return runCommand(process.execPath, [cliPath, ...args], { cwd: DEV_DIRECTORY, env, signal });
}
