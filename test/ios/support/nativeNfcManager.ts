import { NativeModules } from "react-native";

// Replaces only the native module of react-native-nfc-manager, following its
// Swift source, so that tests run the library's own JavaScript. Import this file
// before the library.

export const NFC_ERROR_CODES = {
  unsupportedFeature: 1,
  radioDisabled: 6,
  userCancel: 200,
  timeout: 201,
  unexpected: 202,
  systemBusy: 203,
};

class NfcHardware {
  isAvailable = true;
  /** How long the reader stays busy after a session closes. */
  busyDurationMs = 0;
  busyUntilMs = 0;
  /** How long a session stays open after the app cancels it. */
  closeDurationMs = 0;
  session = null;

  connectTag(tag) {
    const { onRequestSettled } = this.session;
    Object.assign(this.session, { tag, onRequestSettled: null });
    onRequestSettled(null, "mifare");
  }

  invalidateSession(errorCode) {
    const { onRequestSettled } = this.session;
    this.session = null;
    this.busyUntilMs = Date.now() + this.busyDurationMs;
    onRequestSettled?.(`NFCError:${errorCode}`);
  }
}

export const nfcHardware = new NfcHardware();

export function resetNfcHardware() {
  Object.assign(nfcHardware, new NfcHardware());
}

NativeModules.NfcManager = {
  addListener() {},
  removeListeners() {},
  isSupported: (_technology, callback) =>
    callback(null, nfcHardware.isAvailable),
  requestTechnology(technologies, options, callback) {
    if (nfcHardware.session) {
      callback("Duplicated registration");
    } else if (Date.now() < nfcHardware.busyUntilMs) {
      callback(`NFCError:${NFC_ERROR_CODES.systemBusy}`);
    } else {
      nfcHardware.session = {
        technologies,
        alertMessage: options.alertMessage,
        onRequestSettled: callback,
      };
    }
  },
  getTag: (_readNdef, callback) => callback(null, nfcHardware.session.tag),
  cancelTechnologyRequest(callback) {
    if (!nfcHardware.session) {
      callback("Not even registered");
      return;
    }
    function closeSession() {
      nfcHardware.invalidateSession(NFC_ERROR_CODES.userCancel);
      callback();
    }
    if (nfcHardware.closeDurationMs > 0) {
      setTimeout(closeSession, nfcHardware.closeDurationMs);
    } else {
      closeSession();
    }
  },
};
