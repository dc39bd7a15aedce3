import { parseCampusSettings } from '../../../src/domain/campusSettings';
import { createStudentIdSchema, displayNameSchema } from '../../../src/domain/inputSchemas';
import { buildLink, parseLink } from '../../../src/domain/links';
import { filterByName, getInitials } from '../../../src/domain/names';
import { CAMPUS, CAMPUS_FILE } from '../support/builders';

describe('a student ID', () => {
  const schema = createStudentIdSchema(CAMPUS);

  test.each(['  s1234567 ', 'S123 4567', 'S1234567\n', '\u200BS1234567', 'Ｓ１２３４５６７'])(
    'typed as %j is S1234567',
    (text) => {
      expect(schema.validate(text)).toEqual({ value: 'S1234567' });
    },
  );

  test.each(['', 'ab', 'S123456789012', 'S123/4567', 'x'.repeat(100)])(
    'typed as %j is refused with the rule',
    (text) => {
      expect(schema.validate(text).error.message).toBe('A student ID is 6–12 letters or digits.');
    },
  );

  test("shows braces in the campus's hint as written", () => {
    const campus = { ...CAMPUS, studentIdHint: 'like {year}1234' };
    expect(createStudentIdSchema(campus).validate('x').error.message).toBe(
      'A student ID is like {year}1234.',
    );
  });
});

describe('a display name', () => {
  test.each(['Zoë O’Neill', '李雷', 'محمد علي', '<b>Ada</b>', '🎓'.repeat(40)])(
    '"%s" is kept as typed',
    (name) => {
      expect(displayNameSchema.validate(name)).toEqual({ value: name });
    },
  );

  test('loses surrounding and repeated whitespace', () => {
    expect(displayNameSchema.validate('  Ada \n Lovelace ').value).toBe('Ada Lovelace');
  });

  test.each(['A', ' A ', '\u200B\u200B', 'x'.repeat(41)])('%j is refused', (name) => {
    expect(displayNameSchema.validate(name).error.message).toBe('Use 2–40 characters.');
  });

  test.each([
    ['Ada King Lovelace', 'AL'],
    ['émile', 'É'],
    ['李雷', '李'],
    ['Sam 🎓', 'S'],
    ['🎓🎓', '🎓'],
  ])('"%s" has the initials %s', (name, expected) => expect(getInitials(name)).toBe(expected));

  test.each(['zoe', ' ONEILL ', "o'neill zo"])('"Zoë O’Neill" is found by %j', (query) => {
    expect(filterByName([{ name: 'Zoë O’Neill' }, { name: 'Ada' }], query)).toEqual([
      { name: 'Zoë O’Neill' },
    ]);
  });
});

describe('a link', () => {
  test.each([
    { type: 'today' },
    { type: 'friends' },
    { type: 'day', date: '2027-01-13' },
    { type: 'friend', friendId: 'aB3' },
    { type: 'pair', token: 'aB3_'.repeat(8) },
  ])('of type $type is parsed as it was built', (link) => {
    expect(parseLink(buildLink(link))).toEqual(link);
  });

  test.each([
    `https://example.com/pair/${'a'.repeat(32)}`,
    'campusapp://pair/short',
    'campusapp://friend/a/b',
    'campusapp://day/2027-02-30',
    'WIFI:S:eduroam;;',
  ])('"%s" is not ours', (url) => expect(parseLink(url)).toBeNull());
});

test.each([
  ['timezone', { timezone: 'London' }],
  ['name', { name: undefined }],
  ['emailDomains.0', { emailDomains: ['@example.edu'] }],
  ['studentIdPattern', { studentIdPattern: '[0-9' }],
  ['openingHours', { openingHours: { start: '20:00', end: '08:00' } }],
  ['closures.0.to', { closures: [{ name: 'Reading week', from: '2027-02-15', to: '19/02/2027' }] }],
  ['timeZone', { timeZone: 'Europe/London' }],
])('a wrong campus setting is named: %s', (path, overrides) => {
  expect(() => parseCampusSettings({ ...CAMPUS_FILE, ...overrides })).toThrow(`\n${path}: `);
});
