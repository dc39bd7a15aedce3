import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildCalendar, buildEvent, MONDAY, readEvents, readText } from './feedFixtures';

const SETUP_GUIDE = readFileSync(join(__dirname, '../../../docs/campus-setup.md'), 'utf8');

/** Each expected value is code, title, kind, room and lecturer. */
const LAYOUTS = {
  Banner: {
    lines: [
      'SUMMARY:Rivers &amp\\; Coasts GEOL 210 AL1',
      'LOCATION:Campus: North Building: Stone Hall Room: 114',
      'DESCRIPTION:CRN: 10442\\nInstructor: Reyes\\, Ana (Primary) \\n',
    ],
    expected: ['GEOL 210', 'Rivers & Coasts', 'lecture', 'Stone Hall 114', 'Reyes, Ana'],
  },
  TimeEdit: {
    lines: [
      'SUMMARY:Emnekode: GE2100. Emnenavn: Elver og kyst',
      'LOCATION:Und.aktivitet: Øving - Bergen \\nUnderviser: Ana Reyes \\nRomnavn: K12 Fjord. Havnegata 4',
    ],
    expected: ['GE2100', 'Elver og kyst', 'tutorial', 'K12 Fjord', 'Ana Reyes'],
  },
  MyTimetable: {
    lines: [
      'SUMMARY:Rivieren',
      'LOCATION:STH 01B14',
      'DESCRIPTION:Group(s): GEO-2\\n\\nType: practical lab\\n\\nStaff member(s): A. Reyes',
    ],
    expected: ['', 'Rivieren', 'lab', 'STH 01B14', 'A. Reyes'],
  },
  'Allocate+': {
    lines: [
      'SUMMARY:Rivers and Coasts\\, Lec1',
      'LOCATION:SH01.02.114',
      'DESCRIPTION:065210_SPR_U_1_S\\, Lec1\\, 01\\nRivers and Coasts\\nStaff: -',
    ],
    expected: ['065210', 'Rivers and Coasts', 'lecture', 'SH01.02.114', null],
  },
  USOS: {
    lines: [
      'SUMMARY:CWI - Rzeki i wybrzeża',
      'LOCATION:Portowa 4\\, Gdańsk',
      'DESCRIPTION:Sala: 114\\nGmach Geologii\\n\\nhttps://portal.example/1',
    ],
    expected: ['', 'Rzeki i wybrzeża', 'tutorial', '114, Gmach Geologii', null],
  },
  CAMPUSonline: {
    lines: ['SUMMARY:Flüsse und Küsten (GE0210) UE\\, Gruppe 2', 'LOCATION:HS 4'],
    expected: ['GE0210', 'Flüsse und Küsten', 'tutorial', 'HS 4', null],
  },
  Hyperplanning: {
    lines: [
      'SUMMARY:S-GEOL-210 - Rivières - <.BAC2> Terrain - TP',
      'DESCRIPTION:Salle : Pi.14\\NEnseignant : Ana Reyes\\NType : TP\\N',
    ],
    expected: ['S-GEOL-210', 'Rivières', 'lab', 'Pi.14', 'Ana Reyes'],
  },
  CINECA: {
    lines: [
      'SUMMARY:FIUMI E COSTE',
      'LOCATION:Aula 4 - Palazzo Nord - Via del Porto - Bari',
      'DESCRIPTION:ANA REYES',
    ],
    expected: ['', 'FIUMI E COSTE', 'other', 'Aula 4 - Palazzo Nord', 'ANA REYES'],
  },
  NUSMods: {
    lines: [
      'SUMMARY:GE2210 Tutorial',
      'LOCATION:AS2-0114',
      'DESCRIPTION:Coastal Systems\\nTutorial Group 4',
    ],
    expected: ['GE2210', 'Coastal Systems', 'tutorial', 'AS2-0114', null],
  },
  'time and room in the summary': {
    lines: [
      'SUMMARY:Coastal Systems 09:00 AM-10:00 AM ROOM: Wave Lab (3.114)',
      'DESCRIPTION:Coastal Systems',
    ],
    expected: ['', 'Coastal Systems', 'other', 'Wave Lab (3.114)', null],
  },
  'code, title and kind in the summary': {
    lines: [
      'SUMMARY:GEO210: Laboratory Safety - Tutorial',
      'ORGANIZER;CN="Reyes, Ana":mailto:ana@example.edu',
    ],
    expected: ['GEO210', 'Laboratory Safety', 'tutorial', '', 'Reyes, Ana'],
  },
  'HTML in the description': {
    lines: ['SUMMARY:Rivers', 'DESCRIPTION:<b>Room:</b>&nbsp\\;114<br/><b>Lecturer:</b> Ana Reyes'],
    expected: ['', 'Rivers', 'other', '114', 'Ana Reyes'],
  },
};

function readClass(lines: string[], patterns = {}) {
  return readText(buildCalendar(buildEvent(...MONDAY, ...lines)), { patterns }).classes[0];
}

function readFields(lines: string[], patterns = {}) {
  const { courseCode, title, kind, room, lecturer } = readClass(lines, patterns);
  return [courseCode, title, kind, room, lecturer];
}

function readGuidePatterns(heading: string) {
  const section = SETUP_GUIDE.split(`### ${heading}\n`)[1];
  return JSON.parse(section.split(/```(?:json)?/)[1]).patterns;
}

describe('layouts', () => {
  test.each(Object.entries(LAYOUTS))('the defaults read %s', (_name, { lines, expected }) => {
    expect(readFields(lines)).toEqual(expected);
  });

  test.each(['Banner', 'TimeEdit', 'MyTimetable', 'Allocate+', 'USOS'])(
    'the settings in the set-up guide read %s',
    (product) => {
      const { lines, expected } = LAYOUTS[product];
      expect(readFields(lines, readGuidePatterns(product))).toEqual(expected);
    },
  );

  test('a location that dates its rooms gives each class its own room', () => {
    const location = 'LOCATION:A1 (20/12-1/3\\, 15/3)\\, B2 (8/3)';
    const { classes } = readEvents(buildEvent(...MONDAY, 'RRULE:FREQ=WEEKLY;COUNT=3', location));
    expect(classes.map(({ room }) => room)).toEqual(['A1', 'B2', 'A1']);
  });

  test('a repeated label gives all of its rooms', () => {
    expect(readClass(['LOCATION:Room: A1\\nRoom: B2']).room).toBe('A1 / B2');
  });

  test('an exam is not a lab, even in a lab course', () => {
    expect(readClass(['SUMMARY:Chemistry Lab Exam']).kind).toBe('other');
  });

  test.each(['Analysis WS 2027', 'ISO 9001 Auditing'])('"%s" has no course code', (title) => {
    expect(readClass([`SUMMARY:${title}`])).toMatchObject({ courseCode: '', title });
  });
});

describe('campus patterns', () => {
  test('patterns that do not match leave the summary and the location', () => {
    const unmatched = [{ sources: ['description'], regex: 'absent' }];
    const datedClass = readClass(['SUMMARY:Rivers', 'LOCATION:114'], {
      title: unmatched,
      room: unmatched,
    });
    expect(datedClass).toMatchObject({ title: 'Rivers', room: '114' });
  });

  test('words for one kind leave the defaults of the other kinds', () => {
    const patterns = { kindWords: { lab: ['fieldwork'] } };
    const kinds = ['Fieldwork', 'Lecture'].map(
      (word) => readClass([`SUMMARY:${word}`], patterns).kind,
    );
    expect(kinds).toEqual(['lab', 'lecture']);
  });

  test('a no-break space in a pattern matches a space', () => {
    const patterns = { room: [{ sources: ['description'], regex: 'Lieu\u00A0: (.+)' }] };
    expect(readClass(['DESCRIPTION:Lieu : A1'], patterns).room).toBe('A1');
  });

  test('a notClass pattern skips matching entries', () => {
    const patterns = { notClass: [{ sources: ['categories'], regex: 'social' }] };
    expect(readClass(['SUMMARY:Quiz night', 'CATEGORIES:Union,Social'], patterns)).toBeUndefined();
  });
});

describe('field text', () => {
  test('an entry without text has a title', () => {
    expect(readClass([]).title).toBe('Class');
  });

  test('line breaks and control characters do not reach a field', () => {
    expect(readClass(['LOCATION:Stone\u001B\tHall \\n\\n 114']).room).toBe('Stone Hall, 114');
  });

  test('text that only resembles HTML is kept', () => {
    expect(readClass(['SUMMARY:R&D <Group A> &copy']).title).toBe('R&D <Group A> &copy');
  });

  test('a long title is truncated between characters', () => {
    expect(readClass([`SUMMARY:${'🌊'.repeat(5000)}`]).title).toBe(`${'🌊'.repeat(99)}…`);
  });
});
