import { describeFailure, Failure, getFailureReason } from '../domain/failure';
import type { Backend } from '../repositories/backend';
import { createAppStore, type AppStore } from '../store/appStore';
import { selectUid } from '../store/selectors';
import type { CallableInput, CallableName, CallableOutput } from '../types/callables';
import type { Adapters } from './adapters';
import { createPersistence, type Persistence } from './persistence';

/** What every service works with. Its `loadBackend` returns the same Backend on each call. */
export interface ServiceContext extends Adapters {
  store: AppStore;
  persistence: Persistence;
}

export function createServiceContext(adapters: Adapters): ServiceContext {
  const store = createAppStore(adapters.clock.now(), adapters.campus.timezone);
  let backend: Promise<Backend> | null = null;

  function loadBackend(): Promise<Backend> {
    backend ??= adapters.loadBackend().catch((cause: unknown) => {
      backend = null;
      throw new Failure('unexpected', { detail: 'loadBackend rejected', cause });
    });
    return backend;
  }

  return { ...adapters, loadBackend, store, persistence: createPersistence(store) };
}

export function requireUid({ store }: ServiceContext): string {
  const uid = selectUid(store.getState());
  if (uid === null) throw new Failure('signed_out');
  return uid;
}

export function requireNetwork({ store }: ServiceContext): void {
  if (store.getState().connection === 'offline') throw new Failure('offline');
}

/** Resolves once Firebase is loaded and signed in as `uid`. */
export async function loadBackendAs(context: ServiceContext, uid: string): Promise<Backend> {
  const backend = await context.loadBackend();
  if ((await backend.getUid()) !== uid) throw new Failure('signed_out');
  return backend;
}

/** Calls a function for an action that is unavailable offline. */
export async function callServer<Name extends CallableName>(
  context: ServiceContext,
  name: Name,
  input: CallableInput<Name>,
): Promise<CallableOutput<Name>> {
  requireNetwork(context);
  const backend = await loadBackendAs(context, requireUid(context));
  return backend.callFunction(name, input);
}

export function showMessage({ store }: ServiceContext, text: string): void {
  store.setState({ toast: { text, isError: false } });
}

export function showFailure({ store, clock, campus }: ServiceContext, error: unknown): void {
  const text = describeFailure(error, clock.now(), campus.timezone);
  store.setState({ toast: { text, isError: true } });
}

/** Handles the failure of automatic work, which runs again on its next trigger. */
export function logFailure(error: unknown): void {
  const isExpected = ['offline', 'unreachable', 'signed_out'].includes(getFailureReason(error));
  if (!isExpected) console.warn('Automatic task failed', error);
}
