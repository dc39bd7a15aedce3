import * as v from 'valibot';
import type { WidgetTimelines } from '../../src/types/widget';

// The stand-ins' state. A phone keeps the equivalent in its operating system, outside the app.

const textEntries = { title: v.string(), body: v.string() };
const alertEntries = { ...textEntries, id: v.string(), link: v.string() };

const SCHEMAS = {
  hasPushChannel: v.fallback(v.boolean(), true),
  hasClockControl: v.fallback(v.boolean(), true),
  isFeedLinkMode: v.fallback(v.boolean(), false),
  serverClockOffset: v.fallback(v.number(), 0),
  /** When not null, this device ignores the shared clock. */
  deviceClockOffset: v.fallback(v.nullable(v.number()), null),
  alertPermission: v.fallback(v.picklist(['granted', 'denied', 'undetermined']), 'undetermined'),
  /** The result of the permission prompt. */
  alertPromptResult: v.fallback(v.picklist(['granted', 'denied']), 'granted'),
  scheduledAlerts: v.fallback(v.array(v.object({ ...alertEntries, fireAt: v.number() })), () => []),
  deliveredAlerts: v.fallback(v.array(v.object(alertEntries)), () => []),
  /** The link of an alert that was tapped before the app subscribed to taps. */
  launchAlertLink: v.fallback(v.nullable(v.string()), null),
  pushToken: v.fallback(v.nullable(v.string()), null),
  receivedPushes: v.fallback(v.array(v.object(textEntries)), () => []),
  /** Only tests read it back, so it is not validated. */
  widgetTimelines: v.custom<WidgetTimelines | null>(() => true),
};

export type DevState = { [Name in keyof typeof SCHEMAS]: v.InferOutput<(typeof SCHEMAS)[Name]> };

export const DEV_KEY_PREFIX = 'dev:';

/** Returns the default for a value that is absent or invalid. */
export function parseDevState<Name extends keyof DevState>(
  name: Name,
  json: string | null,
): DevState[Name] {
  const { output } = v.safeParse(v.pipe(v.string(), v.parseJson()), json);
  return v.parse(SCHEMAS[name], output) as DevState[Name];
}

export function readDevState<Name extends keyof DevState>(name: Name): DevState[Name] {
  return parseDevState(name, localStorage.getItem(DEV_KEY_PREFIX + name));
}

export function writeDevState<Name extends keyof DevState>(
  name: Name,
  value: DevState[Name],
): void {
  localStorage.setItem(DEV_KEY_PREFIX + name, JSON.stringify(value));
}
