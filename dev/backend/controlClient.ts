import type { Instant } from '../../src/types/time';
import { CONTROL_URL } from '../addresses';
import type { ControlEvents, SentPush } from '../controlProtocol';
import { postJson, requireSuccess } from './http';

/** Sets the shared clock, which keeps running. Resolves once every outlook covers the new date. */
export async function setServerTime(now: Instant): Promise<void> {
  await postJson(`${CONTROL_URL}/clock`, { now }).then(requireSuccess);
}

export async function getServerTime(): Promise<Instant> {
  const response = await fetch(`${CONTROL_URL}/clock`).then(requireSuccess);
  const { offset } = (await response.json()) as ControlEvents['clock'];
  return Date.now() + offset;
}

export async function relayPush(push: SentPush): Promise<void> {
  await postJson(`${CONTROL_URL}/pushes`, push).then(requireSuccess);
}

/** Returns the pushes that the server has sent to `token`, oldest first. */
export async function listSentPushes(token: string): Promise<SentPush[]> {
  const url = `${CONTROL_URL}/pushes/${encodeURIComponent(token)}`;
  const response = await fetch(url).then(requireSuccess);
  return (await response.json()) as SentPush[];
}
