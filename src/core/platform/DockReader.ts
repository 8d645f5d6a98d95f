export const SCAN_TIMEOUT_MS = 60_000;

export type ScanFailure =
  "cancelled" | "timeout" | "busy" | "unsupported" | "unreadable";

export class ScanError extends Error {
  constructor(readonly failure: ScanFailure) {
    super(`NFC scan failed: ${failure}`);
  }
}

export interface DockReader {
  isSupported(): Promise<boolean>;
  /**
   * Resolves to the tag UID in uppercase hexadecimal. Every failure rejects with
   * a `ScanError`; a scan that overlaps another one fails as "busy".
   * `timeoutMs` defaults to `SCAN_TIMEOUT_MS`.
   */
  scan(timeoutMs?: number): Promise<string>;
}
