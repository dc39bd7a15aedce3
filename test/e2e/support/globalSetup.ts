import { existsSync } from 'node:fs';
import { setServerTime } from '../../../dev/backend/controlClient';
import { EXPORTED_APP_DIRECTORY } from '../../../dev/paths';
import { TEST_TIME } from '../../support/time';
import { findChromium } from './browser';

export default async function prepareTestRun() {
  // Fails once here, instead of once for each test.
  findChromium();
  if (!existsSync(EXPORTED_APP_DIRECTORY)) {
    throw new Error('The app has not been exported. Run `npm run export:dev`.');
  }
  await setServerTime(TEST_TIME).catch((cause) => {
    throw new Error('The backend is not responding. Run `npm run backend`.', { cause });
  });
}
