import fs from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

import { keepLocalCopy, pick } from "@react-native-documents/picker";
import RNFS from "react-native-fs";

import { createSoundFileStore } from "../../src/ios/createSoundFileStore";
import NativeSoundTranscoder from "../../src/ios/specs/NativeSoundTranscoder";

// Like the library, this mock takes paths literally and rejects a missing file.
jest.mock("react-native-fs", () => {
  const { existsSync, promises } = require("node:fs");
  return {
    exists: async (path) => existsSync(path),
    mkdir: (path) => promises.mkdir(path, { recursive: true }),
    moveFile: promises.rename,
    stat: promises.stat,
    unlink: (path) => promises.rm(path, { recursive: true }),
  };
});
jest.mock("@react-native-documents/picker", () => ({
  errorCodes: { OPERATION_CANCELED: "OPERATION_CANCELED" },
  isErrorWithCode: (error) => "code" in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: { audio: "public.audio" },
}));
jest.mock("../../src/ios/specs/NativeSoundTranscoder", () => ({
  transcodeFile: jest.fn(),
}));

const soundFileStore = createSoundFileStore();
let containerPath;

/** The picker moves the file to a new directory, and reports failure per file. */
async function moveToCachesDirectory({ files: [{ uri, fileName }] }) {
  if (!fs.existsSync(fileURLToPath(uri))) {
    return [{ status: "error", copyError: "No such file" }];
  }
  const directoryPath = fs.mkdtempSync(`${containerPath}/Library/Caches/`);
  const localPath = join(directoryPath, fileName);
  fs.renameSync(fileURLToPath(uri), localPath);
  return [{ status: "success", localUri: pathToFileURL(localPath).href }];
}

beforeEach(() => {
  // The space makes every URI differ from its path.
  containerPath = fs.mkdtempSync(join(tmpdir(), "daydock container "));
  for (const path of ["Documents", "Library/Caches", "Library/Sounds", "tmp"]) {
    fs.mkdirSync(join(containerPath, path), { recursive: true });
  }
  RNFS.DocumentDirectoryPath = join(containerPath, "Documents");
  RNFS.LibraryDirectoryPath = join(containerPath, "Library");
  keepLocalCopy.mockImplementation(moveToCachesDirectory);
});

afterEach(() => fs.rmSync(containerPath, { recursive: true }));

function writePickedFile(name) {
  const path = join(containerPath, "tmp", name);
  fs.writeFileSync(path, "audio");
  return { uri: pathToFileURL(path).href, name, sizeBytes: null };
}

function listDirectory(path) {
  return fs.readdirSync(join(containerPath, path));
}

describe("pickFile", () => {
  test("offers audio files and resolves to the chosen one", async () => {
    pick.mockResolvedValue([{ uri: "file:///a.mp3", name: "a.mp3", size: 7 }]);

    const file = await soundFileStore.pickFile();

    expect(pick).toHaveBeenCalledWith({ type: "public.audio" });
    expect(file).toEqual({ uri: "file:///a.mp3", name: "a.mp3", sizeBytes: 7 });
  });

  test("resolves to null if the user cancels", async () => {
    pick.mockRejectedValue({ code: "OPERATION_CANCELED" });

    expect(await soundFileStore.pickFile()).toBeNull();
  });

  test("rejects on any other error", async () => {
    pick.mockRejectedValue({ code: "NULL_PRESENTER" });

    await expect(soundFileStore.pickFile()).rejects.toEqual({
      code: "NULL_PRESENTER",
    });
  });
});

describe("copyFile", () => {
  test("stores a file whose URI is percent-encoded", async () => {
    const file = writePickedFile("Café #1 100%.mp3");

    await soundFileStore.copyFile(file, "sounds/1.mp3");

    expect(listDirectory("Documents/sounds")).toEqual(["1.mp3"]);
  });

  test("resolves to the measured size", async () => {
    const file = writePickedFile("a.mp3");

    expect(await soundFileStore.copyFile(file, "sounds/1.mp3")).toBe(5);
  });

  test("removes its temporary directory", async () => {
    await soundFileStore.copyFile(writePickedFile("a.mp3"), "sounds/1.mp3");

    expect(listDirectory("Library/Caches")).toEqual([]);
  });

  test("removes its temporary directory if the move fails", async () => {
    const file = writePickedFile("a.mp3");
    jest.spyOn(RNFS, "moveFile").mockRejectedValueOnce(new Error("ENOSPC"));

    const copy = soundFileStore.copyFile(file, "sounds/1.mp3");

    await expect(copy).rejects.toThrow("ENOSPC");
    expect(listDirectory("Library/Caches")).toEqual([]);
  });

  test("rejects if keepLocalCopy resolves with an error", async () => {
    const { href: uri } = pathToFileURL(join(containerPath, "missing.mp3"));

    const copy = soundFileStore.copyFile({ uri }, "sounds/1.mp3");

    await expect(copy).rejects.toThrow("No such file");
  });
});

test("transcodeFile passes the absolute source path", async () => {
  await soundFileStore.transcodeFile("sounds/1.mp3", "1.caf");

  expect(NativeSoundTranscoder.transcodeFile).toHaveBeenCalledWith(
    join(containerPath, "Documents/sounds/1.mp3"),
    "1.caf",
  );
});

describe("deleteFiles", () => {
  test("deletes the file and its transcoded copy", async () => {
    await soundFileStore.copyFile(writePickedFile("a.mp3"), "sounds/1.mp3");
    fs.writeFileSync(join(containerPath, "Library/Sounds/1.caf"), "");

    await soundFileStore.deleteFiles("sounds/1.mp3", "1.caf");

    expect(listDirectory("Documents/sounds")).toEqual([]);
    expect(listDirectory("Library/Sounds")).toEqual([]);
  });

  test("ignores files that do not exist", async () => {
    const deletion = soundFileStore.deleteFiles("sounds/1.mp3", "1.caf");

    await expect(deletion).resolves.toBeUndefined();
  });
});
