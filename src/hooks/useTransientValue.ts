import { useEffect, useState } from "react";

import { useDependencies } from "./useDependencies";

/** A state that resets to undefined `durationMs` after it is set. */
export function useTransientValue<Value>(durationMs: number) {
  const { clock } = useDependencies();
  const [value, setValue] = useState<Value>();

  useEffect(
    () =>
      value === undefined
        ? undefined
        : clock.startTimeout(() => setValue(undefined), durationMs),
    [clock, durationMs, value],
  );

  return [value, setValue] as const;
}
