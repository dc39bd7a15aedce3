import AsyncStorage from '@react-native-async-storage/async-storage';
import { ANDROID_WIDGET_MIN_SIZES } from '../../src/domain/widgetDefinitions';
import { buildWidgetTimelines } from '../../src/domain/widgetTimeline';
import { PALETTES } from '../../src/theme/palette';
import { createNativeWidgetHost as createAndroidHost } from '../../src/widget/nativeWidgetHost.android';
import { createNativeWidgetHost as createIosHost } from '../../src/widget/nativeWidgetHost.ios';
import {
  ADA,
  BEN,
  getInstant,
  PUBLISHED_AT,
  SOURCE,
  TIMEZONE,
  TUESDAY,
  WEDNESDAY,
} from '../unit/widget/fixtures';
import { isPropertyListValue } from '../unit/widget/propertyList';
import * as android from './support/androidHomeScreen';
import * as ios from './support/iosHomeScreen';

jest.mock('expo-widgets', () => jest.requireActual('./support/iosHomeScreen'));
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));
jest.mock('react-native', () => jest.requireActual('./support/androidHomeScreen').reactNative);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const RUNTIME_BUILD_TIMEOUT_MS = 5 * 60_000;
const FRIENDS = 'PinnedFriends';
const NOW_AND_NEXT = 'NowAndNext';
const iosHost = createIosHost();
const androidHost = createAndroidHost();

function setTime(instant: number) {
  jest.spyOn(Date, 'now').mockReturnValue(instant);
}

function publishSource(host, source) {
  return host.publish(buildWidgetTimelines(source, PUBLISHED_AT, TIMEZONE));
}

beforeAll(ios.loadWidgetRuntime, RUNTIME_BUILD_TIMEOUT_MS);

beforeEach(async () => {
  setTime(PUBLISHED_AT);
  android.configureDevice();
  await publishSource(iosHost, SOURCE);
  await publishSource(androidHost, SOURCE);
});

describe.each([
  { platform: 'iOS', host: iosHost, homeScreen: ios },
  { platform: 'Android', host: androidHost, homeScreen: android },
])('$platform widgets', ({ host, homeScreen: { renderWidget } }) => {
  test('Acceptance 9: both pinned friends are shown with a status and a link to their detail', async () => {
    const { texts, rowLinks } = await renderWidget(FRIENDS);

    expect(texts).toEqual([
      ...['Pinned friends', 'as of 09:30'],
      ...['Ada', 'In Class', expect.stringContaining('until 10:00')],
      ...['Ben', 'Free', expect.stringContaining('until 11:30')],
    ]);
    expect(rowLinks).toEqual(['campusapp://friend/ada', 'campusapp://friend/ben']);
  });

  test.each([
    [TUESDAY, '09:59', 'In Class'],
    [TUESDAY, '10:00', 'Free'],
    [WEDNESDAY, '08:00', 'Not on campus'],
    [WEDNESDAY, '09:00', 'In Class'],
  ])('without the app running, the status on %s at %s is %s', async (date, time, label) => {
    setTime(getInstant(date, time));

    expect((await renderWidget(FRIENDS)).texts.slice(2, 4)).toEqual(['Ada', label]);
  });

  test('a friend who is unpinned or removed disappears', async () => {
    await publishSource(host, { ...SOURCE, pinnedFriends: [BEN] });

    expect(JSON.stringify(await renderWidget(FRIENDS))).not.toMatch(/ada/i);
  });

  test('a friend who stops sharing is Hidden, with no time', async () => {
    await publishSource(host, { ...SOURCE, pinnedFriends: [{ ...ADA, presence: 'hidden' }] });

    expect((await renderWidget(FRIENDS)).texts.slice(2)).toEqual(['Ada', 'Hidden']);
  });

  test('with no pins, it says "Pin friends in the app" and a tap opens Friends', async () => {
    await publishSource(host, { ...SOURCE, pinnedFriends: [] });

    expect(await renderWidget(FRIENDS)).toMatchObject({
      texts: ['Pinned friends', 'Pin friends in the app'],
      link: 'campusapp://friends',
    });
  });

  test.each([FRIENDS, NOW_AND_NEXT])('signing out clears %s', async (name) => {
    await publishSource(host, null);

    expect((await renderWidget(name)).texts.slice(1)).toEqual(['Sign in to Quadtime']);
  });

  test('Now and Next shows both classes with their rooms, and a tap opens Today', async () => {
    expect(await renderWidget(NOW_AND_NEXT)).toMatchObject({
      texts: [
        'Now and Next',
        ...['Now · until 10:00', 'Algorithms', 'B12'],
        ...['Next · 11:00', 'Databases', 'Lab 3'],
      ],
      link: 'campusapp://today',
    });
  });

  test.each([
    [FRIENDS, 'Ada, In Class, until 10:00, then Free'],
    [NOW_AND_NEXT, 'Next, Databases, 11:00, Lab 3'],
  ])('a screen reader on %s reads "%s"', async (name, expectedLabel) => {
    const { labels } = await renderWidget(name);

    expect(labels).toContainEqual(expect.stringContaining(expectedLabel));
  });

  test.each(['light', 'dark'])("the %s appearance uses the app's palette", async (scheme) => {
    const { card, tones } = PALETTES[scheme];

    expect(await renderWidget(FRIENDS, scheme)).toMatchObject({
      backgroundColor: card,
      chipColors: [tones.brand.tint, tones.free.tint],
    });
  });
});

describe('iOS only', () => {
  test('every stored entry is a property list', () => {
    const entries = [...ios.storedTimelines.values()].flat();

    expect(entries.length).toBeGreaterThan(2);
    expect(entries.filter(({ props }) => !isPropertyListValue(props))).toEqual([]);
  });

  test("WidgetKit's placeholder, which has no props, renders", () => {
    expect(ios.renderProps({}).texts).toEqual(['Open Quadtime']);
  });

  test('chips are translucent on a tinted home screen', () => {
    const [{ props }] = ios.storedTimelines.get(FRIENDS);

    const { chipColors } = ios.renderProps(props, { widgetRenderingMode: 'accented' });

    expect(chipColors).toEqual(['#4F46E533', '#04785733']);
  });
});

describe('Android only', () => {
  /** The height of a TextView's line in Roboto, font padding included, per unit of font size. */
  const LINE_HEIGHT_RATIO = 1.33;

  function estimateHeight({ type, props, children }) {
    const { padding, margin } = props;
    const edges = [padding?.top, padding?.bottom, margin?.top, margin?.bottom];
    const spacing = edges.reduce((sum, edge = 0) => sum + edge, 0);
    if (type === 'TextWidget') return spacing + props.fontSize * LINE_HEIGHT_RATIO;
    const heights = children.map(estimateHeight);
    if (props.orientation === 'HORIZONTAL') return spacing + Math.max(...heights);
    return heights.reduce((sum, height) => sum + height, spacing);
  }

  test('publishing redraws the widget without waiting for the periodic update', async () => {
    await publishSource(androidHost, null);

    expect(android.readWidget(FRIENDS).texts).toContain('Sign in to Quadtime');
  });

  test('a row says what follows, because the next redraw may be late', async () => {
    expect((await android.renderWidget(FRIENDS)).texts).toContain('until 10:00, then Free');
  });

  test.each([
    ['truncated', '{"friends":['],
    ['of another shape', '{"friends":[],"nowAndNext":[]}'],
  ])('stored data that is %s asks to open the app', async (_, storedText) => {
    const [key] = await AsyncStorage.getAllKeys();
    await AsyncStorage.setItem(key, storedText);

    expect((await android.renderWidget(FRIENDS)).texts).toContain('Open Quadtime to refresh');
  });

  test("a widget added before the app's first launch asks to open the app", async () => {
    await AsyncStorage.clear();

    expect((await android.renderWidget(FRIENDS)).texts).toContain('Open Quadtime to refresh');
  });

  test.each([
    [FRIENDS, ANDROID_WIDGET_MIN_SIZES.friends],
    [NOW_AND_NEXT, ANDROID_WIDGET_MIN_SIZES.nowAndNext],
  ])('every row of %s fits its minimum size at the largest font scale', async (name, size) => {
    android.configureDevice({ ...size, fontScale: 2 });
    await publishSource(androidHost, { ...SOURCE, pinnedFriends: [ADA, BEN, ADA, BEN] });

    expect(estimateHeight(android.readWidget(name).root)).toBeLessThanOrEqual(size.height);
  });

  test("an enlarged widget follows the system's font scale", async () => {
    android.configureDevice({ width: 380, height: 340, fontScale: 1.5 });

    expect(Math.min(...(await android.renderWidget(FRIENDS)).fontSizes)).toBe(18);
  });
});
