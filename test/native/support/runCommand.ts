import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { BUILD_VARIABLES } from './buildVariables';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');

/** Keeps the Expo CLI off the network, and away from the developer's own .env. */
const OFFLINE_VARIABLES = {
  CI: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  npm_config_offline: 'true',
};

/** Runs a build command with `BUILD_VARIABLES`. It rejects with the command's stderr. */
export async function runCommand(
  [command, ...commandArguments]: string[],
  { cwd = PROJECT_DIRECTORY, variables = {} } = {},
) {
  // Jest's variables would select Babel's test configuration.
  const inheritedVariables = { ...process.env, NODE_ENV: undefined, JEST_WORKER_ID: undefined };
  const env = { ...inheritedVariables, ...OFFLINE_VARIABLES, ...BUILD_VARIABLES, ...variables };
  const { stdout } = await promisify(execFile)(command, commandArguments, { cwd, env });
  return stdout;
}
