import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from "@react-native-documents/picker";
import {
  DocumentDirectoryPath,
  exists,
  LibraryDirectoryPath,
  mkdir,
  moveFile,
  stat,
  unlink,
} from "react-native-fs";

import type {
  PickedFile,
  SoundFileStore,
} from "../core/platform/SoundFileStore";
import NativeSoundTranscoder from "./specs/NativeSoundTranscoder";

const TEMPORARY_FILE_NAME = "imported-sound";

function getDocumentPath(fileUri: string): string {
  return `${DocumentDirectoryPath}/${fileUri}`;
}

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf("/"));
}

async function deleteIfExists(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

async function pickFile(): Promise<PickedFile | null> {
  try {
    const [{ uri, name, size }] = await pick({ type: types.audio });
    return { uri, name, sizeBytes: size };
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

/**
 * Moves the picker's copy of `file` to a new directory in Library/Caches, under
 * a name that needs no percent-encoding, and resolves to its path.
 */
async function createTemporaryFile(file: PickedFile): Promise<string> {
  const [result] = await keepLocalCopy({
    files: [{ uri: file.uri, fileName: TEMPORARY_FILE_NAME }],
    destination: "cachesDirectory",
  });
  if (result.status === "error") {
    throw new Error(
      `keepLocalCopy failed for ${file.uri}: ${result.copyError}`,
    );
  }
  // react-native-fs does not decode URIs.
  return decodeURIComponent(result.localUri.replace("file://", ""));
}

async function copyFile(file: PickedFile, fileUri: string): Promise<number> {
  const temporaryPath = await createTemporaryFile(file);
  const destinationPath = getDocumentPath(fileUri);
  try {
    await mkdir(getParentPath(destinationPath));
    await moveFile(temporaryPath, destinationPath);
  } finally {
    await unlink(getParentPath(temporaryPath));
  }
  return (await stat(destinationPath)).size;
}

export function createSoundFileStore(): SoundFileStore {
  return {
    pickFile,
    copyFile,
    transcodeFile: (fileUri, alertFileName) =>
      NativeSoundTranscoder.transcodeFile(
        getDocumentPath(fileUri),
        alertFileName,
      ),
    async deleteFiles(fileUri, alertFileName) {
      await Promise.all([
        deleteIfExists(getDocumentPath(fileUri)),
        deleteIfExists(`${LibraryDirectoryPath}/Sounds/${alertFileName}`),
      ]);
    },
  };
}
