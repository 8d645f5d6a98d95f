export interface PickedFile {
  uri: string;
  name: string | null;
  sizeBytes: number | null;
}

/** Every `fileUri` is relative to the documents directory. */
export interface SoundFileStore {
  /** Shows the document picker. Cancel resolves to null. */
  pickFile(): Promise<PickedFile | null>;
  /** Copies `file` to `fileUri`, and resolves to the size of the copy in bytes. */
  copyFile(file: PickedFile, fileUri: string): Promise<number>;
  /** Writes `fileUri` as a PCM file under 30 s to Library/Sounds/`alertFileName`. */
  transcodeFile(fileUri: string, alertFileName: string): Promise<void>;
  /** Deletes both files. A file that does not exist is ignored. */
  deleteFiles(fileUri: string, alertFileName: string): Promise<void>;
}
