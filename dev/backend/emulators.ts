import { spawn } from 'node:child_process';
import { createWriteStream } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { PROJECT_ID } from '../addresses';
import { BACKEND_DIRECTORY, CLOCK_OFFSET_PATH, EMULATOR_LOG_PATH } from '../paths';
import { LOOPBACK_ENVIRONMENT } from './environment';
import type { RunningService } from './listen';

const READY_MESSAGE = 'All emulators ready';
/** The default of 10 s is too short on a busy two-core machine. */
const DISCOVERY_TIMEOUT_SECONDS = 90;
const MISSING_CLI_MESSAGE =
  'The Firebase CLI is not on PATH. Install it with `npm install --global firebase-tools@14`.';

/** Marks the message of the day as fetched, so that the CLI makes no request for it. */
async function writeCliConfig(): Promise<void> {
  const configPath = path.join(BACKEND_DIRECTORY, 'configstore/firebase-tools.json');
  await mkdir(path.dirname(configPath), { recursive: true });
  await writeFile(configPath, JSON.stringify({ usage: false, motd: { fetched: Date.now() } }));
}

/** Starts the named emulators and resolves once they are ready. Their output goes to a log file. */
export async function startEmulators(
  names: readonly string[],
  signal: AbortSignal,
): Promise<RunningService> {
  await writeCliConfig();
  signal.throwIfAborted();
  const args = ['emulators:start', '--only', names.join(','), '--project', PROJECT_ID];
  const cli = spawn('firebase', args, {
    cwd: BACKEND_DIRECTORY,
    env: {
      ...process.env,
      ...LOOPBACK_ENVIRONMENT,
      XDG_CONFIG_HOME: BACKEND_DIRECTORY,
      FUNCTIONS_DISCOVERY_TIMEOUT: String(DISCOVERY_TIMEOUT_SECONDS),
      CLOCK_OFFSET_PATH,
    },
    stdio: ['ignore', 'pipe', 'pipe'],
    // Keeps Ctrl-C from reaching the CLI. On a second signal it exits and leaves Java running.
    detached: true,
  });
  for (const output of [cli.stdout, cli.stderr]) {
    output.pipe(createWriteStream(EMULATOR_LOG_PATH, { flags: 'a' }));
  }

  const closed = new Promise((resolve) => cli.once('close', resolve));
  async function close(): Promise<void> {
    cli.kill('SIGINT');
    await closed;
  }

  try {
    await new Promise<void>((resolve, reject) => {
      createInterface(cli.stdout).on('line', (line) => {
        if (line.includes(READY_MESSAGE)) resolve();
      });
      cli.once('error', (cause) => reject(new Error(MISSING_CLI_MESSAGE, { cause })));
      cli.once('exit', () => {
        reject(new Error(`The emulators exited during start-up. See ${EMULATOR_LOG_PATH}.`));
      });
      signal.addEventListener('abort', () => reject(new Error('Start-up was interrupted.')));
    });
  } catch (error) {
    await close();
    throw error;
  }
  return { close };
}
