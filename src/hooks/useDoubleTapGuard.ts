import { useRef } from "react";

import { useDependencies } from "./useDependencies";

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * For a button whose action turns into its opposite, such as Skip and Undo. Returns a
 * function that wraps each of its handlers, so that a double tap runs only the first.
 */
export function useDoubleTapGuard() {
  const { clock } = useDependencies();
  const isCoolingDownRef = useRef(false);

  return (onPress: () => unknown) => () => {
    if (!isCoolingDownRef.current) {
      isCoolingDownRef.current = true;
      clock.startTimeout(() => {
        isCoolingDownRef.current = false;
      }, DOUBLE_TAP_INTERVAL_MS);
      onPress();
    }
  };
}
