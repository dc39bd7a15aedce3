// The helpers that Jest, Playwright and the benchmarks use against the running dev backend.

export { callFunction } from '../../dev/backend/accounts';
export { adminDatabase } from '../../dev/backend/admin';
export { getServerTime, setServerTime } from '../../dev/backend/controlClient';
export * from '../../dev/backend/students';
export { FEED_LINK_CAMPUS } from '../../dev/campus';
export { buildFeed } from '../../dev/portal/buildFeed';
export * from './students';
export * from './time';
