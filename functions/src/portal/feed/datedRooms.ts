import type { CampusDate } from '../../../../src/types/time';

// Allocate+ gives every class of a series the same location, which lists all of its rooms with
// their dates as day/month: "B2.104 (19/2-26/2, 19/3), A4.040 (5/3)".

/** A room and one inclusive range of dates, as `MM-DD`. The range can span a new year. */
export interface DatedRoom {
  room: string;
  from: string;
  to: string;
}

const DATE = '(?:[12]\\d|3[01]|0?[1-9])/(?:1[0-2]|0?[1-9])';
const ROOM_WITH_DATES = new RegExp(`(.+?) \\((${DATE}(?:(?:-|, )${DATE})*)\\)(?:, |$)`, 'gy');

function toMonthAndDay(dayAndMonth: string): string {
  const [day = '', month = ''] = dayAndMonth.split('/');
  return `${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** Returns an empty list unless the whole of `text` has the format above. */
export function parseDatedRooms(text: string): DatedRoom[] {
  if (text.replace(ROOM_WITH_DATES, '') !== '') return [];
  return [...text.matchAll(ROOM_WITH_DATES)].flatMap(([, room = '', ranges = '']) =>
    ranges.split(', ').map((range) => {
      const [from = '', to = from] = range.split('-').map(toMonthAndDay);
      return { room, from, to };
    }),
  );
}

export function listRoomsOn(datedRooms: readonly DatedRoom[], date: CampusDate): string[] {
  const day = date.slice('YYYY-'.length);
  return datedRooms
    .filter(({ from, to }) => (from <= to ? from <= day && day <= to : from <= day || day <= to))
    .map(({ room }) => room);
}
