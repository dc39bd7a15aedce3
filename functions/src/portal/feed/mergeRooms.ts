import type { DatedClass } from '../../../../src/types/timetable';
import { groupBy } from '../groupBy';
import { MAX_FIELD_LENGTHS } from '../portalLimits';
import { formatField, type ClassFields } from './classFields';
import type { DaySegment } from './daySegments';

/** One feed entry on one date. A class in several rooms has one listing per room. */
export interface Listing {
  segment: DaySegment;
  fields: ClassFields;
}

function getClassKey({ segment, fields }: Listing): string {
  return `${segment.date} ${segment.start} ${segment.end} ${fields.identity}`;
}

/** Sorts the values, so that a reordered feed gives the same result. */
function joinField(listings: readonly Listing[], name: 'room' | 'lecturer'): string {
  const values = new Set(listings.flatMap(({ fields }) => fields[name] || []));
  return formatField([...values].sort().join(' / '), MAX_FIELD_LENGTHS[name]);
}

/** Returns one class for each set of listings that differ only in room or lecturer. */
export function mergeRooms(listings: Iterable<Listing>): DatedClass[] {
  return [...groupBy(listings, getClassKey).values()].map((group) => {
    const { date, start, end } = group[0].segment;
    const { courseCode, title, kind, room, lecturer } = group[0].fields;
    const datedClass = { date, start, end, courseCode, title, kind, room, lecturer };
    if (group.length === 1) return datedClass;
    return {
      ...datedClass,
      room: joinField(group, 'room'),
      lecturer: joinField(group, 'lecturer') || null,
    };
  });
}
