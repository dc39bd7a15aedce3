import Table from 'cli-table3';
import type {
  FeedOptions,
  FeedReport,
  SkippedEntry,
  SkipReason,
} from '../../functions/src/portal/feed/readFeed';
import { groupBy } from '../../functions/src/portal/groupBy';
import { foldSessions } from '../../functions/src/timetable/foldSessions';
import { toCampusTime, toInstantInterval } from '../../src/domain/campusTime';
import { formatInterval, formatWeekday } from '../../src/domain/formatTime';
import { expandSessions } from '../../src/domain/occurrences';
import type { CampusDate, DateRange } from '../../src/types/time';
import type { Occurrence } from '../../src/types/timetable';

const SKIP_REASON_LABELS: Record<SkipReason, string> = {
  all_day: 'Lasts a day or longer',
  cancelled: 'Cancelled',
  closure: 'Recurs during a closure',
  invalid_time: 'Start or end is unreadable',
  no_duration: 'Does not end after it starts',
  not_class: 'Matches a notClass pattern',
  out_of_range: 'Outside --from and --to',
  superseded: 'Replaced by a newer revision',
};

/** Longer cells wrap. */
const MAX_CELL_WIDTH = 36;
const CELL_PADDING = 2;

/** Takes the classes through Sessions, as they travel from the server to the app. */
function listOccurrences(report: FeedReport, range: DateRange): Occurrence[] {
  return expandSessions(foldSessions(report.classes), range);
}

function formatTable(head: string[], rows: string[][]): string {
  if (rows.length === 0) return '';
  const colWidths = head.map((_, index) =>
    rows.some((row) => (row[index] ?? '').length > MAX_CELL_WIDTH)
      ? MAX_CELL_WIDTH + CELL_PADDING
      : null,
  );
  const style = { head: [], border: [], compact: true };
  const table = new Table({ head, colWidths, style, wordWrap: true });
  table.push(...rows);
  return table.toString();
}

function formatDateSpan(dates: readonly CampusDate[]): string {
  const [firstDate = '', ...laterDates] = [...new Set(dates)].sort();
  return laterDates.length > 0 ? `${firstDate} to ${laterDates.at(-1)}` : firstDate;
}

function listDetailCells(occurrence: Occurrence): string[] {
  const { date, courseCode, title, kind, room, lecturer } = occurrence;
  const time = `${formatWeekday(date, 'short')} ${formatInterval(occurrence)}`;
  return [time, courseCode, title, kind, room, lecturer ?? ''];
}

/** Classes that differ only in date share a row. */
function formatClassTable(occurrences: readonly Occurrence[]): string {
  const groups = groupBy(occurrences, (occurrence) => listDetailCells(occurrence).join('\n'));
  const rows = [...groups.values()].map((group) => [
    formatDateSpan(group.map(({ date }) => date)),
    String(group.length),
    ...listDetailCells(group[0]),
  ]);
  return formatTable(['Dates', 'Count', 'Time', 'Code', 'Title', 'Kind', 'Room', 'Lecturer'], rows);
}

function formatSkippedTable(skipped: readonly SkippedEntry[], timezone: string): string {
  const groups = groupBy(skipped, ({ reason, summary }) => `${reason} ${summary}`);
  const rows = [...groups.values()].map((group) => {
    const { reason, summary } = group[0];
    const starts = group.flatMap(({ start }) => start ?? []);
    const dates = starts.map((start) => toCampusTime(start, timezone).date);
    return [formatDateSpan(dates), String(group.length), summary, SKIP_REASON_LABELS[reason]];
  });
  return formatTable(['Dates', 'Count', 'Summary', 'Reason'], rows);
}

export function formatTextReport(report: FeedReport, { range, timezone }: FeedOptions): string {
  const occurrences = listOccurrences(report, range);
  const sections = [
    `Classes from ${range.from} to ${range.to}, in ${timezone}: ${occurrences.length}`,
    formatClassTable(occurrences),
    `\nSkipped: ${report.skipped.length}`,
    formatSkippedTable(report.skipped, timezone),
    ...report.unknownTimezones.map(
      (tzid) =>
        `Warning: time zone ${JSON.stringify(tzid)} is unknown and was read as ${timezone}.`,
    ),
  ];
  return sections.filter((section) => section !== '').join('\n');
}

export function formatJsonReport(report: FeedReport, { range, timezone }: FeedOptions): string {
  const classes = listOccurrences(report, range).map((occurrence) => {
    const { start, end } = toInstantInterval(occurrence.date, occurrence, timezone);
    const { courseCode, title, kind, room, lecturer } = occurrence;
    return { start: new Date(start), end: new Date(end), courseCode, title, kind, room, lecturer };
  });
  const skipped = report.skipped.map((entry) => ({
    ...entry,
    start: entry.start === null ? null : new Date(entry.start),
  }));
  return JSON.stringify({ classes, skipped, unknownTimezones: report.unknownTimezones });
}
