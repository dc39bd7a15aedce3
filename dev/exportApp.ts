// Exports the dev entry in production mode to build/web, which the dev backend serves.

import { runExpo, runScript } from './backend/script';
import { EXPORTED_APP_DIRECTORY } from './paths';

const args = ['export', '--platform=web', `--output-dir=${EXPORTED_APP_DIRECTORY}`];

void runScript((signal) => runExpo([...args, ...process.argv.slice(2)], signal));
