export { expect } from '@playwright/test';
export * from '../../support';
export { expectAccessible } from './accessibility';
export type { Device } from './device';
export { test } from './fixtures';
