/** For native calls that can fail without settling their promise. */
export function rejectAfterTimeout<T>(nativeCall: Promise<T>, timeoutMs: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`native call exceeded timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    nativeCall.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}
