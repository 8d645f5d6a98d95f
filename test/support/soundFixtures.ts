import { Buffer } from "node:buffer";
import { readFileSync } from "node:fs";
import { join } from "node:path";

import { parseBuffer } from "music-metadata";

const FIXTURES_DIRECTORY = join(__dirname, "../fixtures/sounds");
const CAF_SIGNATURE = Buffer.from("caff");

/** Reads a linear PCM file, because music-metadata does not parse CAF. */
function readCafDurationSec(file) {
  const descriptionOffset = file.indexOf("desc") + 12;
  const sampleRateHz = file.readDoubleBE(descriptionOffset);
  const frameSizeBytes = file.readUInt32BE(descriptionOffset + 16);
  // The samples follow the chunk's type, its size and an edit count.
  const dataSizeBytes = file.length - (file.indexOf("data") + 16);
  return dataSizeBytes / frameSizeBytes / sampleRateHz;
}

async function readDurationSec(file, name) {
  if (file.subarray(0, CAF_SIGNATURE.length).equals(CAF_SIGNATURE)) {
    return readCafDurationSec(file);
  }
  return parseBuffer(file, { path: name }, { duration: true }).then(
    ({ format }) => format.duration ?? 0,
    () => 0,
  );
}

/** Measures a file in test/fixtures/sounds. An unknown duration is 0. */
export async function loadSoundFixture(name) {
  const file = readFileSync(join(FIXTURES_DIRECTORY, name));
  const durationSec = await readDurationSec(file, name);
  return { name, sizeBytes: file.length, durationSec };
}
