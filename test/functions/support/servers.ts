import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { callFunction, type SignedInAccount } from '../../../dev/backend/accounts';
import { adminDatabase } from '../../../dev/backend/admin';
import { portalClient } from '../../../dev/backend/students';
import { DEV_CAMPUS } from '../../../dev/campus';
import { createPortalClient } from '../../../dev/portal/portalClient';
import { startPortalServer } from '../../../dev/portal/portalServer';
import { buildPortalSettings, getPortalSecret } from '../../../dev/portal/portalSettings';
import { invokeCallable } from '../../../functions/src/callables';
import type { ServerContext } from '../../../functions/src/context';
import { openDatabase, type Database } from '../../../functions/src/database';
import { createPortal } from '../../../functions/src/portal/portal';
import { parsePortalSettings } from '../../../functions/src/portal/portalSettings';
import { Failure } from '../../../src/domain/failure';
import type { CallableInput, CallableName, CallableOutput } from '../../../src/types/callables';
import type { CampusSettings } from '../../../src/types/campus';
import type { FailureDetails } from '../../../src/types/failures';

export interface TestServer {
  database: Database;
  portal: ReturnType<typeof createPortalClient>;
  /** A refusal rejects with a `Failure`. */
  call<Name extends CallableName>(
    account: SignedInAccount | null,
    name: Name,
    input: CallableInput<Name>,
  ): Promise<CallableOutput<Name>>;
}

/** The Functions emulator, over HTTP. Its clock and database are shared with every other test. */
export const deployedServer: TestServer = {
  database: adminDatabase,
  portal: portalClient,
  call: callFunction,
};

/** A Monday. An in-process server's clock starts at 07:00 on it. */
export const START_DATE = '2027-02-01';
export const START_TIME = Date.parse(`${START_DATE}T07:00:00Z`);

export type InProcessServer = Awaited<ReturnType<typeof startInProcessServer>>;

/**
 * Runs the handlers in this process, with a stopped clock, a portal and an emulator project of
 * their own. No trigger fires in that project.
 */
export async function startInProcessServer(
  campus = DEV_CAMPUS,
  portalMode?: Parameters<typeof buildPortalSettings>[1],
) {
  const portalServer = await startPortalServer(0);
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  const app = initializeApp({ projectId }, projectId);
  const database = openDatabase(getFirestore(app));
  const clock = { now: START_TIME };

  function buildCampusAdapters(settings: CampusSettings) {
    const portalFile = buildPortalSettings(portalServer.url, portalMode);
    const portalSettings = parsePortalSettings(portalFile, settings);
    return { campus: settings, portal: createPortal(settings, portalSettings, getPortalSecret) };
  }

  const context: ServerContext = {
    ...buildCampusAdapters(campus),
    database,
    auth: getAuth(),
    now: () => clock.now,
    getHashKey: () => 'test-hash-key',
  };

  const call: TestServer['call'] = (account, name, input) =>
    invokeCallable(context, name, account?.uid, input).catch((error: unknown) => {
      if (!(error instanceof HttpsError)) throw error;
      const { reason, retryAt } = error.details as FailureDetails;
      throw new Failure(reason, { retryAt, cause: error.toJSON() });
    });

  return {
    database,
    portal: createPortalClient(portalServer.url),
    call,
    context,
    clock,
    /** Equivalent to redeploying with edited campus settings. */
    updateCampus(changes: Partial<CampusSettings>) {
      Object.assign(context, buildCampusAdapters({ ...campus, ...changes }));
    },
    async close() {
      await portalServer.close();
      await database.firestore.terminate();
      await deleteApp(app);
    },
  };
}
