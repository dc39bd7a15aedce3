import { parseCampusSettings } from '../src/domain/campusSettings';
import type { CampusSettings } from '../src/types/campus';

export const EMAIL_DOMAIN = 'student.example.edu';

/** Independent of config/, so that a campus can edit its own settings without breaking a test. */
export const DEV_CAMPUS = parseCampusSettings({
  name: 'Example University',
  // `npm run dev -- --timezone` sets this variable.
  timezone: process.env.EXPO_PUBLIC_DEV_TIMEZONE ?? 'Europe/London',
  emailDomains: [EMAIL_DOMAIN],
  openingHours: { start: '08:00', end: '20:00' },
});

/** The same campus in feed-link mode. Its own region lets one emulator serve both modes. */
export const FEED_LINK_CAMPUS: CampusSettings = {
  ...DEV_CAMPUS,
  feedLinkInstructions: 'In the portal, open My timetable, choose Subscribe and copy the link.',
  functionsRegion: 'europe-west2',
};

export function getCampusEmail(studentId: string): string {
  return `${studentId.toLowerCase()}@${EMAIL_DOMAIN}`;
}
