import { MAX_NAME_LENGTH } from "../../models/fields";
import { i18n } from "../i18n/i18n";
import type { PickedFile } from "../platform/SoundFileStore";

/** The picker may report no name. Its percent-encoded URI also ends with one. */
function getFileName({ name, uri }: PickedFile): string {
  return name ?? decodeURIComponent(uri.slice(uri.lastIndexOf("/") + 1));
}

function formatDisplayName(baseName: string): string {
  // iOS file names are decomposed, where an accent counts as a character.
  const singleLine = baseName.normalize("NFC").replace(/\s+/g, " ").trim();
  const truncated = [...singleLine].slice(0, MAX_NAME_LENGTH).join("").trim();
  return truncated || i18n.t("device.untitledSound");
}

/** Returns a valid sound name, and the extension in lowercase ("" if none). */
export function parseSoundFileName(file: PickedFile): {
  name: string;
  extension: string;
} {
  const fileName = getFileName(file);
  const dotIndex = fileName.lastIndexOf(".");
  if (dotIndex === -1) {
    return { name: formatDisplayName(fileName), extension: "" };
  }
  return {
    name: formatDisplayName(fileName.slice(0, dotIndex)),
    extension: fileName.slice(dotIndex + 1).toLowerCase(),
  };
}
