import { millisecondsInSecond } from "date-fns/constants";
import { useStore } from "jotai";
import { useCallback, useEffect, useRef, useState } from "react";

import { isRingingAtom } from "../../../atoms/stateAtoms";
import { PASS_HOLD_MS } from "../../../core/passes/passes";
import type { Unsubscribe } from "../../../core/platform/Clock";
import { useDependencies } from "../../../hooks/useDependencies";

export const HOLD_SECONDS = PASS_HOLD_MS / millisecondsInSecond;

/** "hold" runs while a finger is down. "countdown" runs until it is cancelled. */
export type CountdownMode = "hold" | "countdown";

export interface Countdown {
  mode: CountdownMode;
  remainingSeconds: number;
}

/**
 * Counts timeouts instead of reading the time, so that setting the clock forward
 * does not shorten it. It resets if the app leaves the foreground or Ringing opens.
 */
export function useHoldCountdown() {
  const store = useStore();
  const { appLifecycle, clock } = useDependencies();
  const [countdown, setCountdown] = useState<Countdown>();
  const cancelTimeoutRef = useRef<Unsubscribe>(undefined);

  const cancelCountdown = useCallback(() => {
    cancelTimeoutRef.current?.();
    setCountdown(undefined);
  }, []);

  function startCountdown(mode: CountdownMode, onComplete: () => void) {
    function runTick(remainingSeconds: number) {
      if (!appLifecycle.isInForeground()) {
        cancelCountdown();
      } else if (remainingSeconds === 0) {
        cancelCountdown();
        onComplete();
      } else {
        setCountdown({ mode, remainingSeconds });
        cancelTimeoutRef.current = clock.startTimeout(
          () => runTick(remainingSeconds - 1),
          millisecondsInSecond,
        );
      }
    }
    cancelCountdown();
    runTick(HOLD_SECONDS);
  }

  useEffect(() => {
    // A suspended app runs no tick, so its return has to reset the countdown too.
    const unsubscribeForeground = appLifecycle.onForeground(cancelCountdown);
    const unsubscribeRinging = store.sub(isRingingAtom, cancelCountdown);
    return () => {
      unsubscribeForeground();
      unsubscribeRinging();
      cancelCountdown();
    };
  }, [appLifecycle, cancelCountdown, store]);

  return { countdown, startCountdown, cancelCountdown };
}
