import {
  CONTROL_PORT,
  EMULATOR_PORTS,
  EXPORTED_APP_PORT,
  getFunctionUrl,
  PORTAL_PORT,
} from '../addresses';
import { DEV_CAMPUS, FEED_LINK_CAMPUS } from '../campus';
import { EMULATOR_LOG_PATH, EXPORTED_APP_DIRECTORY } from '../paths';
import { startPortalServer } from '../portal/portalServer';
import { startControlServer } from './controlServer';
import { bundleDevFunctions, createEmulatorProject } from './emulatorProject';
import { startEmulators } from './emulators';
import { postJson } from './http';
import { serveDirectory, type RunningService } from './listen';
import { requireFreePorts, requireJava } from './prerequisites';

const UNAUTHENTICATED_STATUS = 401;

/** Resolves to an exit code. */
type Task = () => Promise<number>;

async function prepareEmulators(): Promise<void> {
  requireJava();
  // Checked before any file is written, so that a backend that is already running is unaffected.
  await requireFreePorts([
    ...Object.values(EMULATOR_PORTS),
    CONTROL_PORT,
    PORTAL_PORT,
    EXPORTED_APP_PORT,
  ]);
  console.log('Starting the Firebase emulators…');
  await createEmulatorProject();
}

/** The CLI reports that it is ready even when a codebase has failed to load. */
async function requireLoadedFunctions(region: string): Promise<void> {
  const response = await postJson(getFunctionUrl(region, 'verifyStudentId'), { data: null });
  if (response.status !== UNAUTHENTICATED_STATUS) {
    throw new Error(`The functions in ${region} failed to load. See ${EMULATOR_LOG_PATH}.`);
  }
}

/** Runs `task` against the Firestore emulator alone. */
export async function runWithFirestore(task: Task, signal: AbortSignal): Promise<number> {
  await prepareEmulators();
  const emulators = await startEmulators(['firestore'], signal);
  return task().finally(emulators.close);
}

/** Runs `task` against the emulators, stand-in portal, control server and exported app. */
export async function runWithBackend(task: Task, signal: AbortSignal): Promise<number> {
  await prepareEmulators();
  await bundleDevFunctions();
  const services: RunningService[] = [];
  try {
    services.push(await startPortalServer(PORTAL_PORT));
    services.push(await startControlServer());
    services.push(await serveDirectory(EXPORTED_APP_DIRECTORY, EXPORTED_APP_PORT));
    services.push(await startEmulators(['auth', 'firestore', 'functions'], signal));
    await Promise.all(
      [DEV_CAMPUS, FEED_LINK_CAMPUS].map((campus) =>
        requireLoadedFunctions(campus.functionsRegion),
      ),
    );
    return await task();
  } finally {
    for (const service of services.reverse()) await service.close();
  }
}
