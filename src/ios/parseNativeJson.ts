/**
 * Parses the JSON text that a Daydock TurboModule resolves to. The fixtures in
 * test/fixtures/native keep the Swift encoders consistent with the record types.
 */
export async function parseNativeJson<Value>(
  jsonPromise: Promise<string>,
): Promise<Value> {
  return JSON.parse(await jsonPromise);
}
