import { useAtomValue } from "jotai";
import { useState } from "react";

import { timerSessionAtom } from "../../../atoms/stateAtoms";
import { useDependencies } from "../../../hooks/useDependencies";
import type { ActiveSession } from "../../../models/Session";
import { getTimerInterval } from "../getTimerInterval";

/** `expiredSession` is a timer that ran to its end while the caller was mounted. */
export function useTimerPhase() {
  const { clock } = useDependencies();
  const runningSession = useAtomValue(timerSessionAtom);
  const [previousSession, setPreviousSession] = useState(runningSession);
  const [expiredSession, setExpiredSession] = useState<ActiveSession>();

  if (runningSession !== previousSession) {
    const hasExpired =
      previousSession !== undefined &&
      getTimerInterval(previousSession).endMs <= clock.getEpochMs();
    setPreviousSession(runningSession);
    setExpiredSession(hasExpired ? previousSession : undefined);
  }

  return {
    runningSession,
    expiredSession,
    clearExpiredSession: () => setExpiredSession(undefined),
  };
}
