import { EventEmitter } from 'eventemitter3';
import type { PushChannel } from '../../src/platform/pushChannel';
import type { AlertText } from '../../src/types/alerts';
import { controlEvents } from './controlEvents';
import { readDevState, writeDevState } from './devStorage';

/** Receives the pushes that the control server relays to this install's token. */
export function createDevPushChannel(): PushChannel {
  const events = new EventEmitter<{ message: [AlertText] }>();
  const installToken = readDevState('pushToken') ?? crypto.randomUUID();
  writeDevState('pushToken', installToken);

  controlEvents.on('push', ({ token, ...message }) => {
    if (token !== installToken) return;
    console.info(`[push] ${message.title}: ${message.body}`);
    writeDevState('receivedPushes', [...readDevState('receivedPushes'), message]);
    events.emit('message', message);
  });

  return {
    register: () => Promise.resolve(installToken),
    onReceive(handler) {
      events.on('message', handler);
      return () => events.off('message', handler);
    },
  };
}
