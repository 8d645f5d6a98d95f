import {
  type DockReader,
  SCAN_TIMEOUT_MS,
  ScanError,
} from "../../../src/core/platform/DockReader";
import type { AppProcess } from "../AppProcess";

export function createDockReader(process: AppProcess): DockReader {
  const { settings } = process.state;
  const sheet = process.device.sheets.scan;

  async function scanTag(timeoutMs: number): Promise<string> {
    if (!settings.isNfcSupported) {
      throw new ScanError("unsupported");
    }
    if (sheet.isOpen || !process.isInForeground) {
      throw new ScanError("busy");
    }
    const cancelTimeout = process.startTimeout(
      () => sheet.answer({ failure: "timeout" }),
      timeoutMs,
    );
    const result = await sheet.open(null);
    cancelTimeout();
    process.reportActive();
    if ("failure" in result) {
      throw new ScanError(result.failure);
    }
    return result.tagUid.toUpperCase();
  }

  return {
    isSupported: () =>
      process.call("dockReader.isSupported", () => settings.isNfcSupported),
    scan: (timeoutMs = SCAN_TIMEOUT_MS) =>
      process.call("dockReader.scan", () => scanTag(timeoutMs)),
  };
}
