/** Applies to the body after decompression. */
export const MAX_RESPONSE_BYTES = 5 * 1024 * 1024;
/** Applies to a whole operation: every redirect, every page and the body. */
export const REQUEST_TIMEOUT_MS = 15_000;
export const MAX_REDIRECTS = 5;

/** Counts the classes inside the requested date range. */
export const MAX_CLASSES = 10_000;

// The remaining limits bound the time and memory that a feed under MAX_RESPONSE_BYTES can use.
export const MAX_COMPONENTS = 50_000;
export const MAX_COMPONENT_DEPTH = 8;
export const MAX_TIMEZONES = 50;
/** Shared by all the recurrence rules of one feed. A weekly class uses one step per week. */
export const MAX_RECURRENCE_STEPS = 100_000;
/** Field patterns see only this many characters of a property. */
export const MAX_SOURCE_TEXT_LENGTH = 2_000;

export const MAX_FIELD_LENGTHS = { courseCode: 40, title: 200, room: 200, lecturer: 120 };
