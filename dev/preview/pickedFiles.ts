import type { SimulatedFile } from "../phone/PhoneState";

// The Cache API keeps files across reloads that are too large for localStorage.
const CACHE_NAME = "daydock.pickedFiles";

async function decodeDurationSec(file: File): Promise<number | null> {
  const context = new OfflineAudioContext(1, 1, 44_100);
  return context.decodeAudioData(await file.arrayBuffer()).then(
    ({ duration }) => duration,
    () => null,
  );
}

export async function storePickedFile(file: File): Promise<SimulatedFile> {
  const uri = `/picked/${crypto.randomUUID()}`;
  const cache = await caches.open(CACHE_NAME);
  await cache.put(uri, new Response(file));
  return {
    uri,
    name: file.name,
    sizeBytes: file.size,
    actualSizeBytes: file.size,
    durationSec: await decodeDurationSec(file),
  };
}

export async function readPickedFile(uri: string): Promise<Blob | undefined> {
  const response = await caches.match(uri, { cacheName: CACHE_NAME });
  return response?.blob();
}

export async function deletePickedFiles(): Promise<void> {
  await caches.delete(CACHE_NAME);
}
