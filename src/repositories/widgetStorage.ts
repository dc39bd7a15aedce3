import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { OVERRIDE_KINDS } from '../types/presence';
import type { WidgetTimelines } from '../types/widget';

// Android only. On iOS, expo-widgets stores the timelines in the App Group.

const STORAGE_KEY = 'quadtime/widgets';

const friendRowSchema = v.object({
  name: v.string(),
  kind: v.picklist([...OVERRIDE_KINDS, 'off_campus', 'unknown', 'hidden']),
  label: v.string(),
  untilText: v.string(),
  untilAndNextText: v.string(),
  accessibilityLabel: v.string(),
  link: v.string(),
});

const classRowSchema = v.object({
  kind: v.picklist(['current', 'next', 'none']),
  heading: v.string(),
  title: v.string(),
  detailText: v.string(),
  accessibilityLabel: v.string(),
});

const entrySchema = v.object({
  startsAt: v.number(),
  content: v.object({
    title: v.string(),
    caption: v.string(),
    link: v.string(),
    body: v.variant('type', [
      v.object({ type: v.literal('message'), message: v.string() }),
      v.object({ type: v.literal('friends'), rows: v.array(friendRowSchema) }),
      v.object({ type: v.literal('classes'), rows: v.array(classRowSchema) }),
    ]),
  }),
});

const timelineSchema = v.tupleWithRest([entrySchema], entrySchema);

const storedTimelinesSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ friends: timelineSchema, nowAndNext: timelineSchema }),
);

/** Resolves to null when the stored value is missing or invalid. The next publish replaces it. */
export async function readWidgetTimelines(): Promise<WidgetTimelines | null> {
  const result = v.safeParse(storedTimelinesSchema, await AsyncStorage.getItem(STORAGE_KEY));
  return result.success ? result.output : null;
}

export function writeWidgetTimelines(timelines: WidgetTimelines): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(timelines));
}
