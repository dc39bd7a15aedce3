// Usage: npm run dev [-- --feed FILE.ics --time 'YYYY-MM-DD HH:mm' --timezone AREA/CITY]
//   --feed      serves the file as the timetable of the account that has not onboarded
//   --time      starts the clock at this campus time
//   --timezone  sets the campus time zone

import { parseArgs } from 'node:util';
import { isTimezone } from '../src/domain/campusTime';
import { runScript } from './backend/script';

void runScript(async (signal) => {
  const { timezone, ...options } = parseArgs({
    options: { feed: { type: 'string' }, time: { type: 'string' }, timezone: { type: 'string' } },
  }).values;
  if (timezone !== undefined) {
    if (!isTimezone(timezone)) throw new Error(`--timezone ${timezone} is not an IANA time zone.`);
    process.env.EXPO_PUBLIC_DEV_TIMEZONE = timezone;
  }
  // Imported last, because campus.ts reads the time zone when it loads.
  const { runDemo } = await import('./demo/runDemo');
  return runDemo(options, signal);
});
