import { EventEmitter } from 'eventemitter3';
import type { Clock } from '../../src/platform/clock';
import type { Instant } from '../../src/types/time';
import { controlEvents } from './controlEvents';
import { readDevState, writeDevState } from './devStorage';

function readOffset(): number {
  return readDevState('deviceClockOffset') ?? readDevState('serverClockOffset');
}

const events = new EventEmitter<'adjust'>();
let offset = readOffset();

function saveOffset(name: 'serverClockOffset' | 'deviceClockOffset', value: number): void {
  const previousOffset = offset;
  writeDevState(name, value);
  offset = readOffset();
  if (offset !== previousOffset) events.emit('adjust');
}

controlEvents.on('clock', (clock) => saveOffset('serverClockOffset', clock.offset));

/** Detaches this device from the shared clock. Its time keeps running from `now`. */
export function setDeviceTime(now: Instant): void {
  saveOffset('deviceClockOffset', now - Date.now());
}

/** The clock that the server and every browser share. It starts from the last saved offset. */
export const devClock: Required<Clock> = {
  now: () => Date.now() + offset,
  onAdjust(listener) {
    events.on('adjust', listener);
    return () => events.off('adjust', listener);
  },
};
