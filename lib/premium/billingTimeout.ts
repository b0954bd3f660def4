export const BILLING_TIMEOUT_MS = 10_000;

/** Resolves to `unreachable` if `request` rejects or exceeds `BILLING_TIMEOUT_MS`. */
export async function callWithTimeout<Result>(
  request: () => Promise<Result>,
): Promise<Result | 'unreachable'> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<'unreachable'>((resolve) => {
    timer = setTimeout(() => resolve('unreachable'), BILLING_TIMEOUT_MS);
  });
  try {
    return await Promise.race([request(), timeout]);
  } catch {
    return 'unreachable';
  } finally {
    clearTimeout(timer);
  }
}
