/**
 * Waits for every promise, then rejects with the first error. `Promise.all` would
 * reject while the other device calls still run.
 */
export async function settleAll(promises: Promise<unknown>[]): Promise<void> {
  const results = await Promise.allSettled(promises);
  const failure = results.find((result) => result.status === "rejected");
  if (failure) {
    throw failure.reason;
  }
}
