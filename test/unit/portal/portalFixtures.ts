import { randomUUID } from 'node:crypto';
import { DEV_CAMPUS, FEED_LINK_CAMPUS } from '../../../dev/campus';
import { buildFeed } from '../../../dev/portal/buildFeed';
import { createPortalClient } from '../../../dev/portal/portalClient';
import { startPortalServer } from '../../../dev/portal/portalServer';
import { buildPortalSettings, getPortalSecret } from '../../../dev/portal/portalSettings';
import { createPortal } from '../../../functions/src/portal/portal';
import { parsePortalSettings } from '../../../functions/src/portal/portalSettings';

export const OPTICS = {
  courseCode: 'PH210',
  title: 'Optics; Waves, and Light',
  kind: 'lab',
  room: 'Stone Hall, 114',
  lecturer: 'Dr. Ana Reyes',
};

/** Two weekly classes. */
const FEED = buildFeed([
  { ...OPTICS, date: '2027-03-01', lastDate: '2027-03-08', start: '09:00', end: '10:00' },
]);

export function createAdapter(settings, { getSecret = getPortalSecret, closures = [] } = {}) {
  const campus = settings.feed.type === 'feedLink' ? FEED_LINK_CAMPUS : DEV_CAMPUS;
  return createPortal({ ...campus, closures }, parsePortalSettings(settings, campus), getSecret);
}

/** Starts a stand-in portal on a free loopback port. */
export async function startStandIn() {
  const server = await startPortalServer(0);
  const client = createPortalClient(server.url);
  return {
    ...server,
    ...client,
    buildSettings: (mode = {}) => buildPortalSettings(server.url, mode),
    async addStudent({
      studentId = `S${randomUUID().slice(0, 8).toUpperCase()}`,
      fault = null,
    } = {}) {
      await client.setFeed(studentId, FEED);
      await client.setFault(studentId, fault);
      return { studentId, feedLink: await client.issueFeedLink(studentId) };
    },
  };
}
