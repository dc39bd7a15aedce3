// Usage: tsx dev/runWithBackend.ts [--firestore-only] ['SHELL COMMAND' [ARGUMENT...]]
// Each ARGUMENT is appended to the command verbatim. Without a command, it runs until Ctrl-C.

import { once } from 'node:events';
import { runWithBackend, runWithFirestore } from './backend/lifecycle';
import { runCommand, runScript } from './backend/script';

const scriptArguments = process.argv.slice(2);
const isFirestoreOnly = scriptArguments[0] === '--firestore-only';
const [command, ...commandArguments] = scriptArguments.slice(isFirestoreOnly ? 1 : 0);

async function runTask(signal: AbortSignal): Promise<number> {
  if (command) {
    const script = commandArguments.length > 0 ? `${command} "$@"` : command;
    return runCommand('sh', ['-c', script, 'sh', ...commandArguments], { signal });
  }
  signal.throwIfAborted();
  console.log('The backend is ready. Press Ctrl-C to stop it.');
  await once(signal, 'abort');
  return 0;
}

const runWithServices = isFirestoreOnly ? runWithFirestore : runWithBackend;
void runScript((signal) => runWithServices(() => runTask(signal), signal));
