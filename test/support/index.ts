// The helpers that Jest, Playwright and the benchmarks use against the running dev backend.

export { callFunction, signInAccount, type SignedInAccount } from '../../dev/backend/accounts';
export { adminFirestore } from '../../dev/backend/admin';
export { getServerTime, listSentPushes, setServerTime } from '../../dev/backend/controlClient';
export * from '../../dev/backend/students';
export { DEV_CAMPUS, FEED_LINK_CAMPUS, getCampusEmail } from '../../dev/campus';
export { buildFeed, type FeedClass } from '../../dev/portal/buildFeed';
export * from './students';
export * from './time';
