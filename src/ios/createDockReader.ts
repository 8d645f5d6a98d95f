import NfcManager, { NfcError, NfcTech } from "react-native-nfc-manager";

import { i18n } from "../core/i18n/i18n";
import {
  type DockReader,
  SCAN_TIMEOUT_MS,
  ScanError,
  type ScanFailure,
} from "../core/platform/DockReader";

// iOS reports the reader as busy for about 2 s after a session closes.
const BUSY_RETRY_DELAY_MS = 500;
const MAX_BUSY_RETRY_COUNT = 6;

/** The library's errors have empty messages, so only the class identifies one. */
function getScanFailure(error: unknown): ScanFailure {
  if (error instanceof NfcError.UserCancel) {
    return "cancelled";
  }
  if (error instanceof NfcError.Timeout) {
    return "timeout";
  }
  if (error instanceof NfcError.SystemBusy) {
    return "busy";
  }
  if (
    error instanceof NfcError.UnsupportedFeature ||
    error instanceof NfcError.RadioDisabled
  ) {
    return "unsupported";
  }
  return "unreadable";
}

function isSupported(): Promise<boolean> {
  return NfcManager.isSupported(NfcTech.MifareIOS);
}

/** Shows the system sheet until a tag connects. The library has no timeout. */
function connectTag(timeoutMs: number): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new NfcError.Timeout()),
      timeoutMs,
    );
    NfcManager.requestTechnology([NfcTech.MifareIOS, NfcTech.Iso15693IOS], {
      alertMessage: i18n.t("device.scanPrompt"),
    })
      .finally(() => clearTimeout(timeoutId))
      .then(resolve, reject);
  });
}

async function readTagUid(timeoutMs: number): Promise<string> {
  await connectTag(timeoutMs);
  const tag = await NfcManager.getTag({ readNdef: false });
  if (!tag?.id) {
    throw new NfcError.TagNotConnected();
  }
  return tag.id;
}

async function retryWhileBusy(scan: () => Promise<string>): Promise<string> {
  for (let retryCount = 0; ; retryCount++) {
    try {
      return await scan();
    } catch (error) {
      const isBusy = error instanceof NfcError.SystemBusy;
      if (!isBusy || retryCount === MAX_BUSY_RETRY_COUNT) {
        throw error;
      }
    }
    await new Promise<void>((resolve) =>
      setTimeout(resolve, BUSY_RETRY_DELAY_MS),
    );
  }
}

export function createDockReader(): DockReader {
  let isScanning = false;
  let sessionClosePromise: Promise<unknown> = Promise.resolve();

  async function runSession(timeoutMs: number): Promise<string> {
    // The library refuses a new session until the previous one has closed.
    await sessionClosePromise;
    try {
      return await readTagUid(timeoutMs);
    } finally {
      // Not awaited: closing takes about 2 s, during which the alarm would ring on.
      sessionClosePromise = NfcManager.cancelTechnologyRequest();
    }
  }

  return {
    isSupported,
    async scan(timeoutMs = SCAN_TIMEOUT_MS) {
      // An overlapping scan must not reach the library: its clean-up would close
      // the session of the first one.
      if (isScanning) {
        throw new ScanError("busy");
      }
      isScanning = true;
      try {
        if (!(await isSupported())) {
          throw new NfcError.UnsupportedFeature();
        }
        return await retryWhileBusy(() => runSession(timeoutMs));
      } catch (error) {
        throw new ScanError(getScanFailure(error));
      } finally {
        isScanning = false;
      }
    },
  };
}
