import { daysInWeek } from 'date-fns/constants';
import { addDays } from '../../src/domain/calendar';
import type { CampusDate } from '../../src/types/time';
import type { FeedClass } from '../portal/buildFeed';
import { ELECTIVE, PROGRAMMES, type Course } from './courses';
import type { DemoStudentKey } from './logins';
import { listTeachingDates } from './startTime';

const PAST_WEEK_COUNT = 6;
const FUTURE_WEEK_COUNT = 30;
const REPLACEMENT_ROOM = 'Great Hall';

/** Each slot is a start, an end and a kind. A day has at most one slot for each course. */
const DAY_TEMPLATES = [
  ['09:00 10:00 Lecture', '11:00 12:00 Tutorial', '15:00 17:00 Lab'],
  ['10:00 11:00 Lecture', '11:00 12:00 Lecture', '14:00 15:00 Tutorial'],
  ['09:00 11:00 Lab', '14:00 15:00 Lecture'],
  ['09:00 10:00 Tutorial', '12:00 13:00 Lecture', '16:00 17:00 Lecture'],
  ['10:00 11:30 Lecture', '14:30 16:30 Lab'],
  ['13:00 14:00 Lecture', '15:00 16:00 Tutorial', '16:00 17:00 Lecture'],
  ['08:30 10:00 Lecture', '11:30 12:30 Tutorial', '14:00 15:30 Lecture'],
];

/** `templateIndex` selects the first teaching day's template. Later days take the next ones. */
const ENROLMENTS: Record<DemoStudentKey, { courses: Course[]; templateIndex: number }> = {
  amara: { courses: PROGRAMMES.computing, templateIndex: 0 },
  noor: { courses: PROGRAMMES.biology, templateIndex: 0 },
  ben: { courses: PROGRAMMES.computing, templateIndex: 1 },
  mei: { courses: PROGRAMMES.mathematics, templateIndex: 3 },
  diego: { courses: PROGRAMMES.engineering, templateIndex: 2 },
  priya: { courses: PROGRAMMES.biology, templateIndex: 6 },
  tom: { courses: PROGRAMMES.history, templateIndex: 4 },
  zofia: { courses: PROGRAMMES.economics, templateIndex: 5 },
  kwame: { courses: PROGRAMMES.engineering, templateIndex: 4 },
  hannah: { courses: PROGRAMMES.history, templateIndex: 3 },
  yusuf: { courses: PROGRAMMES.economics, templateIndex: 1 },
  isla: { courses: PROGRAMMES.mathematics, templateIndex: 6 },
  luca: { courses: PROGRAMMES.computing, templateIndex: 5 },
};

function listWeekClasses(key: DemoStudentKey, today: CampusDate): FeedClass[] {
  const { courses, templateIndex } = ENROLMENTS[key];
  return listTeachingDates(today).flatMap((date, dayIndex) => {
    const slots = DAY_TEMPLATES[(templateIndex + dayIndex) % DAY_TEMPLATES.length] ?? [];
    const classes = courses.flatMap((course, courseIndex) => {
      const [start, end, kind] = slots[(courseIndex + dayIndex) % courses.length]?.split(' ') ?? [];
      return start && end ? { ...course, date, start, end, kind } : [];
    });
    const clashingClass = { ...ELECTIVE, date, start: '14:30', end: '15:30', kind: 'Tutorial' };
    return key === 'ben' && dayIndex === 0 ? [...classes, clashingClass] : classes;
  });
}

/** Returns a weekly timetable that is positioned around `today`, whatever its date. */
export function buildDemoTimetable(key: DemoStudentKey, today: CampusDate): FeedClass[] {
  return listWeekClasses(key, today).map((feedClass) => ({
    ...feedClass,
    date: addDays(feedClass.date, -PAST_WEEK_COUNT * daysInWeek),
    lastDate: addDays(feedClass.date, FUTURE_WEEK_COUNT * daysInWeek),
  }));
}

/** Returns `timetable` with one class of the next teaching day in another room. */
export function applyRoomChange(timetable: FeedClass[], today: CampusDate): FeedClass[] {
  const getUpcomingDate = ({ date }: FeedClass): CampusDate =>
    addDays(date, PAST_WEEK_COUNT * daysInWeek);
  const movedClass = timetable.find((feedClass) => getUpcomingDate(feedClass) > today);

  return timetable.flatMap((feedClass) => {
    if (feedClass !== movedClass) return feedClass;
    const date = getUpcomingDate(feedClass);
    return [
      { ...feedClass, excludedDates: [date] },
      { ...feedClass, date, lastDate: undefined, room: REPLACEMENT_ROOM },
    ];
  });
}
