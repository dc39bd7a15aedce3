import { readFileSync } from 'node:fs';
import type { ServerAdapters } from '../../functions/src/context';
import { createPortal } from '../../functions/src/portal/portal';
import { parsePortalSettings } from '../../functions/src/portal/portalSettings';
import type { CampusSettings } from '../../src/types/campus';
import { PORTAL_URL } from '../addresses';
import { relayPush } from '../backend/controlClient';
import { EMAIL_DOMAIN } from '../campus';
import { buildPortalSettings, getPortalSecret } from '../portal/portalSettings';

function readClockOffset(): number {
  const offsetPath = process.env.CLOCK_OFFSET_PATH;
  if (!offsetPath) throw new Error('CLOCK_OFFSET_PATH is not set.');
  return Number(readFileSync(offsetPath, 'utf8'));
}

/** Connects the production portal adapter to the stand-in portal, and uses the shared clock. */
export function createDevAdapters(campus: CampusSettings): ServerAdapters {
  const portalSettings = buildPortalSettings(PORTAL_URL, {
    feed: campus.feedLinkInstructions === null ? 'protectedUrlTemplate' : 'feedLink',
    emailDomain: EMAIL_DOMAIN,
  });
  return {
    campus,
    portal: createPortal(campus, parsePortalSettings(portalSettings, campus), getPortalSecret),
    now: () => Date.now() + readClockOffset(),
    getHashKey: () => 'dev-hash-key',
    pushSender: { send: (token, title, body) => relayPush({ token, title, body }) },
  };
}
