import { parseArgs } from 'node:util';
import { readFeed } from '../functions/src/portal/feed/readFeed';
import { assertFeedLimit } from '../functions/src/portal/portalLimits';
import { loadFeedOptions, readInputFile } from './checkPortal/options';
import { formatJsonReport, formatTextReport } from './checkPortal/report';

const HELP = `Shows how Quadtime reads an iCalendar feed, and which entries it skips.

Usage: npm run -s portal:check -- FILE [options]

  FILE               A feed saved from the portal (.ics)
  --campus FILE      Campus settings (default: config/campus.json)
  --settings FILE    Portal settings, or only their "patterns" key (default: config/portal.json)
  --timezone ZONE    IANA time zone (default: the campus's)
  --from YYYY-MM-DD  First date, inclusive (default: two whole months back)
  --to YYYY-MM-DD    Last date, inclusive (default: twelve whole months ahead)
  --json             Print {"classes", "skipped", "unknownTimezones"}, or {"error"}
  -h, --help         Print this help

The exit status is 1 if the feed is refused, or an option or setting is invalid.`;

const OPTIONS = {
  campus: { type: 'string' },
  settings: { type: 'string' },
  timezone: { type: 'string' },
  from: { type: 'string' },
  to: { type: 'string' },
  json: { type: 'boolean' },
  help: { type: 'boolean', short: 'h' },
} as const;

async function checkPortal(): Promise<string> {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (values.help) return HELP;

  const [feedPath] = positionals;
  if (feedPath === undefined || positionals.length > 1) {
    throw new Error(`Expected one FILE argument, received ${positionals.length}. See --help.`);
  }
  if (feedPath.includes('://')) throw new Error('FILE is a URL. Save the feed and pass its path.');

  const options = await loadFeedOptions(values);
  const body = await readInputFile(feedPath);
  assertFeedLimit('bytes', body.length);
  const report = readFeed(body, options);
  return values.json ? formatJsonReport(report, options) : formatTextReport(report, options);
}

function reportError({ message }: Error): void {
  // Reads argv directly, because the error may have come from `parseArgs`.
  if (process.argv.includes('--json')) console.log(JSON.stringify({ error: message }));
  else console.error(`portal:check: ${message}`);
  process.exitCode = 1;
}

checkPortal().then(console.log, reportError);
