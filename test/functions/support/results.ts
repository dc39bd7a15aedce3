import { Failure } from '../../../src/domain/failure';

/** Resolves to the reason for which `call` was refused, or to `'ok'` when it succeeded. */
export async function getResultCode(call: Promise<unknown>) {
  try {
    await call;
    return 'ok';
  } catch (error) {
    if (error instanceof Failure) return error.reason;
    throw error;
  }
}
