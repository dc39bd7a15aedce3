// firestore.rules repeats the limits on client-written fields; test/rules keeps the two equal.

export const MIN_NAME_LENGTH = 2;
export const MAX_NAME_LENGTH = 40;
export const MAX_STUDENT_ID_LENGTH = 64;
export const MAX_FEED_LINK_LENGTH = 2048;
export const QR_TOKEN_LENGTH = 32;

export const MAX_FRIENDS = 200;
export const MAX_PINS = 8;
export const WIDGET_FRIEND_COUNT = 4;
export const MAX_GROUPS = 10;
export const MAX_GROUP_MEMBERS = 20;
export const MAX_GROUP_NAME_LENGTH = 40;

/** Bounds of the `minGapMinutes` setting. */
export const MIN_GAP_SETTING_MINUTES = 5;
export const MAX_GAP_SETTING_MINUTES = 240;
export const MIN_OVERLAP_MINUTES = 15;
export const MAX_OVERRIDE_MINUTES = 24 * 60;
export const STALE_STATUS_MINUTES = 10;
export const OUTLOOK_DAYS_AHEAD = 14;
export const AUTOMATIC_SYNC_INTERVAL_HOURS = 6;

/** The presence rule reads one friendship per id, and Firestore allows 10 such reads a query. */
export const PRESENCE_QUERY_SIZE = 10;

export const CLASS_ALERT_LEAD_MINUTES = 5;
/** iOS keeps only 64 scheduled notifications per app. */
export const MAX_SCHEDULED_ALERTS = 60;
