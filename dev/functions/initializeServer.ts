import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';
import type { ServerAdapters } from '../../functions/src/context';
import type { CampusSettings } from '../../src/types/campus';
import { ADMIN_APP_OPTIONS } from '../backend/environment';
import { createDevAdapters } from './adapters';

export function initializeServer(campus: CampusSettings): ServerAdapters {
  initializeApp(ADMIN_APP_OPTIONS);
  setGlobalOptions({ region: campus.functionsRegion });
  return createDevAdapters(campus);
}
