/** Whether `error` is an Admin SDK error with `code`: a gRPC status, or an `auth/` code. */
export function hasErrorCode(error: unknown, code: number | string): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}
