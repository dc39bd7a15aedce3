import { EventEmitter } from 'eventemitter3';
import { CONTROL_URL } from '../addresses';
import type { ControlEvents } from '../controlProtocol';

const RECONNECT_DELAY_MS = 1000;

export const controlEvents = new EventEmitter<{
  [Name in keyof ControlEvents]: [ControlEvents[Name]];
}>();

/** Forwards the control server's events to `controlEvents`. It makes no request while offline. */
export function connectControlEvents(): void {
  if (!navigator.onLine) {
    window.addEventListener('online', connectControlEvents, { once: true });
    return;
  }
  const stream = new EventSource(`${CONTROL_URL}/events`);
  for (const name of ['clock', 'push'] as const) {
    stream.addEventListener(name, ({ data }: MessageEvent<string>) => {
      // A loopback stream can stay open while the browser is offline.
      if (navigator.onLine) controlEvents.emit(name, JSON.parse(data) as never);
    });
  }
  stream.addEventListener('error', () => {
    // EventSource would retry while offline, and the browser logs an error for each attempt.
    stream.close();
    setTimeout(connectControlEvents, RECONNECT_DELAY_MS);
  });
}
