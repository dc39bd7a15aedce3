import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret } from 'firebase-functions/params';
import campusFile from '../../config/campus.json';
import portalFile from '../../config/portal.json';
import { parseCampusSettings } from '../../src/domain/campusSettings';
import { createFunctions } from './createFunctions';
import { createPortal } from './portal/portal';
import { listSecretNames, parsePortalSettings } from './portal/portalSettings';

/** Changing this secret's value orphans every ID reservation and block. */
const HASH_KEY_SECRET_NAME = 'STUDENT_ID_HASH_KEY';

const campus = parseCampusSettings(campusFile);
const portalSettings = parsePortalSettings(portalFile, campus);
const secretNames = [HASH_KEY_SECRET_NAME, ...listSecretNames(portalSettings)];
const secrets = secretNames.map((name) => defineSecret(name));

function getSecret(name: string): string {
  const value = secrets.find((secret) => secret.name === name)?.value();
  if (!value) throw new Error(`Secret ${name} is empty. Set it with functions:secrets:set.`);
  return value;
}

initializeApp();
setGlobalOptions({ region: campus.functionsRegion, secrets });

export const {
  verifyStudentId,
  replaceFeedLink,
  syncTimetable,
  sendRequest,
  respondRequest,
  pairByToken,
  regenerateQr,
  removeFriend,
  blockStudent,
  unblockStudent,
  requestDeletion,
  copyDisplayName,
  sendPush,
  deduplicateDeviceToken,
  enqueueSyncs,
  runScheduledSync,
  sweepDeletions,
} = createFunctions({
  campus,
  portal: createPortal(campus, portalSettings, getSecret),
  now: Date.now,
  getHashKey: () => getSecret(HASH_KEY_SECRET_NAME),
});
