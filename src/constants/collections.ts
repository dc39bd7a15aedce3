/** Firestore collections that the app can access. Server-only collections are in functions/src. */
export const COLLECTIONS = {
  profiles: 'profiles',
  sessions: 'sessions',
  friendships: 'friendships',
  pins: 'pins',
  groups: 'groups',
  blocks: 'blocks',
  presence: 'presence',
  deviceTokens: 'deviceTokens',
  syncLogs: 'syncLogs',
  deletionRequests: 'deletionRequests',
} as const;
