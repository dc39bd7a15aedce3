import { groupBy } from '../groupBy';
import type { FieldReader } from './classFields';
import type { FeedEntry } from './feedEntry';

/** The entries that share a UID. */
export interface Series {
  /** Entries without a RECURRENCE-ID. There can be several, because some producers reuse UIDs. */
  masters: FeedEntry[];
  overrides: FeedEntry[];
  /** Entries for which the feed also contains a revision with a higher SEQUENCE. */
  superseded: FeedEntry[];
}

/** Some producers write only the changed properties in an override. */
function inheritFromMaster(
  override: FeedEntry,
  master: FeedEntry,
  fieldReader: FieldReader,
): FeedEntry {
  const duration = override.duration ?? master.duration;
  if (override.fields.summary !== '') return { ...override, duration };
  return {
    ...override,
    duration,
    fields: fieldReader.inheritFields(override.fields, master.fields),
  };
}

function buildSeries(entries: FeedEntry[], fieldReader: FieldReader): Series {
  if (entries.length === 1 && !entries[0]?.recurrenceId) {
    return { masters: entries, overrides: [], superseded: [] };
  }

  const series: Series = { masters: [], overrides: [], superseded: [] };
  for (const revisions of groupBy(entries, (entry) => entry.recurrenceId?.instant).values()) {
    const maxSequence = revisions.reduce((max, { sequence }) => Math.max(max, sequence), -Infinity);
    for (const entry of revisions) {
      if (entry.sequence < maxSequence) series.superseded.push(entry);
      else if (entry.recurrenceId) series.overrides.push(entry);
      else series.masters.push(entry);
    }
  }

  const [master] = series.masters;
  if (master) {
    series.overrides = series.overrides.map((entry) =>
      inheritFromMaster(entry, master, fieldReader),
    );
  }
  return series;
}

/** Groups `entries` by UID. An entry without a UID is a series of its own. */
export function* iterateSeries(
  entries: readonly FeedEntry[],
  fieldReader: FieldReader,
): Generator<Series> {
  for (const group of groupBy(entries, (entry) => entry.uid || entry).values()) {
    yield buildSeries(group, fieldReader);
  }
}
