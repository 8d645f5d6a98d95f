import type { SoundFileStore } from "../../../src/core/platform/SoundFileStore";
import type { AppProcess } from "../AppProcess";
import type { SimulatedFile } from "../PhoneState";

export function createSoundFileStore(process: AppProcess): SoundFileStore {
  const { documentFiles, alertFiles } = process.state;
  let pickedFile: SimulatedFile | null = null;
  return {
    pickFile: () =>
      process.call("soundFileStore.pickFile", async () => {
        pickedFile = await process.device.sheets.filePicker.open(null);
        return (
          pickedFile && {
            uri: pickedFile.uri,
            name: pickedFile.name,
            sizeBytes: pickedFile.sizeBytes,
          }
        );
      }),
    copyFile: ({ uri }, fileUri) =>
      process.call("soundFileStore.copyFile", () => {
        if (pickedFile?.uri !== uri) {
          throw new Error(`uri "${uri}" is not the picked file`);
        }
        documentFiles[fileUri] = pickedFile;
        return pickedFile.actualSizeBytes;
      }),
    transcodeFile: (fileUri, alertFileName) =>
      process.call("soundFileStore.transcodeFile", () => {
        const file = documentFiles[fileUri];
        if (!file || file.durationSec === null) {
          throw new Error(`fileUri "${fileUri}" is not an audio file`);
        }
        alertFiles[alertFileName] = file;
      }),
    deleteFiles: (fileUri, alertFileName) =>
      process.call("soundFileStore.deleteFiles", () => {
        delete documentFiles[fileUri];
        delete alertFiles[alertFileName];
      }),
  };
}
