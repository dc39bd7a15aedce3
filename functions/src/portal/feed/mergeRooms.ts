import type { DatedClass } from '../../../../src/types/timetable';
import { groupBy } from '../groupBy';
import { MAX_FIELD_LENGTHS } from '../portalLimits';
import type { ClassFields } from './classFields';
import { listRoomsOn } from './datedRooms';
import type { DaySegment } from './daySegments';
import { formatField, VALUE_SEPARATOR } from './fieldText';

/** One feed entry on one date. A class in several rooms has one listing per room. */
export interface Listing {
  segment: DaySegment;
  fields: ClassFields;
}

function getTimeKey({ segment }: Listing): string {
  return `${segment.date} ${segment.start} ${segment.end}`;
}

function listRooms({ segment, fields }: Listing): string[] {
  const rooms = listRoomsOn(fields.datedRooms, segment.date);
  return rooms.length > 0 ? rooms : [fields.room];
}

/** Sorts the values, so that a reordered feed gives the same result. */
function joinValues(values: string[], maxLength: number): string {
  const distinctValues = [...new Set(values)].filter((value) => value !== '').sort();
  return formatField(distinctValues.join(VALUE_SEPARATOR), maxLength);
}

function toDatedClass(listings: [Listing, ...Listing[]]): DatedClass {
  const { date, start, end } = listings[0].segment;
  const { courseCode, title, kind, room, lecturer, datedRooms } = listings[0].fields;
  const datedClass = { date, start, end, courseCode, title, kind, room, lecturer };
  if (listings.length === 1 && datedRooms.length === 0) return datedClass;

  const lecturers = listings.map(({ fields }) => fields.lecturer ?? '');
  return {
    ...datedClass,
    room: joinValues(listings.flatMap(listRooms), MAX_FIELD_LENGTHS.room),
    lecturer: joinValues(lecturers, MAX_FIELD_LENGTHS.lecturer) || null,
  };
}

/** Returns one class for each set of listings that differ only in room or lecturer. */
export function mergeRooms(listings: readonly Listing[]): DatedClass[] {
  return [...groupBy(listings, ({ fields }) => fields.identity).values()]
    .flatMap((sameClassListings) => [...groupBy(sameClassListings, getTimeKey).values()])
    .map(toDatedClass);
}
