/** Resolves null if `call` fails, so that the remaining calls still run. */
export async function attemptCall<Result>(call: () => Promise<Result>): Promise<Result | null> {
  try {
    return await call();
  } catch {
    return null;
  }
}
