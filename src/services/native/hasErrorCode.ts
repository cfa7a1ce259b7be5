/** A native module's rejection carries a `code`, and is not always an `Error` instance on iOS. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}
