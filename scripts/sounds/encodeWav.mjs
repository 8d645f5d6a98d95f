import { Buffer } from "node:buffer";

const HEADER_SIZE_BYTES = 44;
const FORMAT_CHUNK_SIZE_BYTES = 16;
const PCM_FORMAT_TAG = 1;
const CHANNEL_COUNT = 1;
const SAMPLE_SIZE_BYTES = 2;
const MAX_SAMPLE_VALUE = 32_767;

/** Encodes `samples`, each from -1 to 1, as a 16-bit mono PCM WAV file. */
export function encodeWav(samples, sampleRateHz) {
  const dataSizeBytes = samples.length * SAMPLE_SIZE_BYTES;
  const file = Buffer.alloc(HEADER_SIZE_BYTES + dataSizeBytes);

  file.write("RIFF", 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write("WAVEfmt ", 8);
  file.writeUInt32LE(FORMAT_CHUNK_SIZE_BYTES, 16);
  file.writeUInt16LE(PCM_FORMAT_TAG, 20);
  file.writeUInt16LE(CHANNEL_COUNT, 22);
  file.writeUInt32LE(sampleRateHz, 24);
  file.writeUInt32LE(sampleRateHz * SAMPLE_SIZE_BYTES, 28);
  file.writeUInt16LE(SAMPLE_SIZE_BYTES, 32);
  file.writeUInt16LE(8 * SAMPLE_SIZE_BYTES, 34);
  file.write("data", 36);
  file.writeUInt32LE(dataSizeBytes, 40);

  samples.forEach((sample, index) => {
    file.writeInt16LE(
      Math.round(sample * MAX_SAMPLE_VALUE),
      HEADER_SIZE_BYTES + index * SAMPLE_SIZE_BYTES,
    );
  });
  return file;
}
