import { deleteField, doc, Timestamp, writeBatch } from 'firebase/firestore';
import { DEFAULT_PROFILE_SETTINGS } from '../../src/constants/defaults';
import {
  MAX_GAP_SETTING_MINUTES,
  MAX_NAME_LENGTH,
  MIN_GAP_SETTING_MINUTES,
  MIN_NAME_LENGTH,
} from '../../src/constants/limits';
import { OVERRIDE_KINDS } from '../../src/types/presence';
import { buildProfile, NOW } from './documents';
import { getVerdict, setUpRulesEnvironment } from './environment';

const SETTINGS_FIELDS = ['displayName', ...Object.keys(DEFAULT_PROFILE_SETTINGS)];
const NOTIFICATION_FIELDS = SETTINGS_FIELDS.filter((field) => field.startsWith('notify'));
const SERVER_PROFILE_FIELDS = Object.keys(buildProfile('owner')).filter(
  (field) => !SETTINGS_FIELDS.includes(field),
);

/** Updates the owner's document in each given collection, in one batch. */
function updateAsOwner(changesByCollection: { profiles?: object; presence?: object }) {
  return getVerdict('owner', (client) => {
    const batch = writeBatch(client);
    for (const [name, changes] of Object.entries(changesByCollection)) {
      batch.update(doc(client, name, 'owner'), changes);
    }
    return batch.commit();
  });
}

setUpRulesEnvironment();

describe.each([
  ...SERVER_PROFILE_FIELDS.map((field) => ['profiles', field]),
  ['presence', 'profileId'],
  ['presence', 'outlook'],
])('the server-only field %s.%s', (name, field) => {
  test('cannot be changed', async () => {
    expect(await updateAsOwner({ [name]: { [field]: 'changed' } })).toBe('denied');
  });

  test('cannot be deleted', async () => {
    expect(await updateAsOwner({ [name]: { [field]: deleteField() } })).toBe('denied');
  });
});

test.each(['profiles', 'presence'])('an unknown field in %s is denied', async (name) => {
  expect(await updateAsOwner({ [name]: { isAdmin: true } })).toBe('denied');
});

test.each([
  ...SETTINGS_FIELDS.map((field) => ['profiles', field]),
  ...['status', 'until', 'source', 'updatedAt', 'override'].map((field) => ['presence', field]),
])('the writable field %s.%s cannot be deleted', async (name, field) => {
  expect(await updateAsOwner({ [name]: { [field]: deleteField() } })).toBe('denied');
});

describe('displayName', () => {
  describe.each(['a', 'é', '明', '😀'])('made of %s', (character) => {
    test.each([
      [MIN_NAME_LENGTH - 1, 'denied'],
      [MIN_NAME_LENGTH, 'allowed'],
      [MAX_NAME_LENGTH, 'allowed'],
      [MAX_NAME_LENGTH + 1, 'denied'],
    ])('with %d code points is %s', async (length, expected) => {
      const displayName = character.repeat(length);
      expect(await updateAsOwner({ profiles: { displayName } })).toBe(expected);
    });
  });

  test.each([
    ["<b>Zoë O'Neil</b>", 'allowed'],
    ['مريم 👩\u200d🔬', 'allowed'],
    ['Two\nlines', 'denied'],
    ['   ', 'denied'],
    ['\u200b\u200b', 'denied'],
    [42, 'denied'],
    [null, 'denied'],
    [['a', 'b'], 'denied'],
  ])('%j is %s', async (displayName, expected) => {
    expect(await updateAsOwner({ profiles: { displayName } })).toBe(expected);
  });
});

describe.each(NOTIFICATION_FIELDS)('%s', (field) => {
  test('can be toggled', async () => {
    const changes = { [field]: !DEFAULT_PROFILE_SETTINGS[field] };
    expect(await updateAsOwner({ profiles: changes })).toBe('allowed');
  });

  test('must be a boolean', async () => {
    expect(await updateAsOwner({ profiles: { [field]: 'true' } })).toBe('denied');
  });
});

describe('fields mirrored in profile and presence', () => {
  test.each([
    [{ sharingOn: false }, 'allowed'],
    [{ sharingOn: 'false' }, 'denied'],
    [{ lunchStart: 0, lunchEnd: 1440 }, 'allowed'],
    [{ lunchStart: -1 }, 'denied'],
    [{ lunchEnd: 1441 }, 'denied'],
    [{ lunchStart: 720, lunchEnd: 720 }, 'denied'],
    [{ lunchStart: 720.5 }, 'denied'],
    [{ lunchEnd: '13:30' }, 'denied'],
    [{ minGapMinutes: MIN_GAP_SETTING_MINUTES - 1 }, 'denied'],
    [{ minGapMinutes: MIN_GAP_SETTING_MINUTES }, 'allowed'],
    [{ minGapMinutes: MAX_GAP_SETTING_MINUTES }, 'allowed'],
    [{ minGapMinutes: MAX_GAP_SETTING_MINUTES + 1 }, 'denied'],
    [{ minGapMinutes: 30.5 }, 'denied'],
  ])('writing %j to both is %s', async (changes, expected) => {
    expect(await updateAsOwner({ profiles: changes, presence: changes })).toBe(expected);
  });

  describe.each(['profiles', 'presence'])('in %s alone', (name) => {
    test.each([
      { sharingOn: false },
      { lunchStart: 720 },
      { lunchEnd: 840 },
      { minGapMinutes: 45 },
    ])('writing %j is denied', async (changes) => {
      expect(await updateAsOwner({ [name]: changes })).toBe('denied');
    });
  });

  test('a batch that writes different values is denied', async () => {
    const changes = { profiles: { minGapMinutes: 45 }, presence: { minGapMinutes: 60 } };
    expect(await updateAsOwner(changes)).toBe('denied');
  });

  test('replaying a batch is allowed', async () => {
    const changes = { profiles: { sharingOn: false }, presence: { sharingOn: false } };
    await updateAsOwner(changes);
    expect(await updateAsOwner(changes)).toBe('allowed');
  });
});

describe('the published status', () => {
  test.each([...OVERRIDE_KINDS, 'off_campus', null])('can be %s', async (status) => {
    const presence = { status, until: NOW + 60_000, source: 'manual', updatedAt: NOW + 1 };
    expect(await updateAsOwner({ presence })).toBe('allowed');
  });

  test.each([
    { status: 'hidden' },
    { status: 1 },
    { until: '10:00' },
    { until: NOW + 0.5 },
    { source: 'server' },
    { updatedAt: null },
    { updatedAt: -1 },
    { updatedAt: Timestamp.fromMillis(NOW) },
  ])('cannot hold %j', async (presence) => {
    expect(await updateAsOwner({ presence })).toBe('denied');
  });
});

describe('the override', () => {
  test.each(OVERRIDE_KINDS)('can be %s', async (status) => {
    const override = { status, expiresAt: NOW };
    expect(await updateAsOwner({ presence: { override } })).toBe('allowed');
  });

  test('can be cleared', async () => {
    await updateAsOwner({ presence: { override: { status: 'free', expiresAt: NOW } } });
    expect(await updateAsOwner({ presence: { override: null } })).toBe('allowed');
  });

  test.each([
    'lunch',
    { status: 'off_campus', expiresAt: NOW },
    { status: 'free' },
    { expiresAt: NOW },
    { status: 'free', expiresAt: 'never' },
    { status: 'free', expiresAt: Number.MAX_SAFE_INTEGER },
    { status: 'free', expiresAt: NOW, note: 'extra' },
  ])('cannot be %j', async (override) => {
    expect(await updateAsOwner({ presence: { override } })).toBe('denied');
  });
});
