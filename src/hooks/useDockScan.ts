import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ScanError } from "../core/platform/DockReader";
import { useDependencies } from "./useDependencies";

interface ScanResult {
  /** Null if no tag was read. */
  tagUid: string | null;
  isCancelled?: boolean;
  /** A second line for the user if the reader itself is at fault. */
  cause?: string;
}

export function useDockScan() {
  const { t } = useTranslation();
  const { dockReader } = useDependencies();
  const [isScanning, setIsScanning] = useState(false);

  async function scanTag(): Promise<ScanResult> {
    setIsScanning(true);
    try {
      return { tagUid: await dockReader.scan() };
    } catch (error) {
      const failure = error instanceof ScanError ? error.failure : undefined;
      return failure === "busy" || failure === "unsupported"
        ? { tagUid: null, cause: t(`commands.scanFailure.${failure}`) }
        : { tagUid: null, isCancelled: failure === "cancelled" };
    } finally {
      setIsScanning(false);
    }
  }

  return { scanTag, isScanning };
}
