/**
 * Parses the JSON text that one of our TurboModules resolves to. The fixtures in
 * test/fixtures/native keep the Swift encoders in step with the record types.
 */
export async function parseNativeJson<Value>(
  jsonPromise: Promise<string>,
): Promise<Value> {
  return JSON.parse(await jsonPromise);
}
