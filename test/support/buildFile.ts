import type { SimulatedFile } from "../../dev/phone/PhoneState";

/** An answer for the document picker. */
export function buildFile(
  overrides: Partial<SimulatedFile> = {},
): SimulatedFile {
  const actualSizeBytes = overrides.sizeBytes ?? 200_000;
  return {
    uri: "file:///Inbox/Birds.mp3",
    name: "Birds.mp3",
    sizeBytes: actualSizeBytes,
    actualSizeBytes,
    durationSec: 12,
    ...overrides,
  };
}
