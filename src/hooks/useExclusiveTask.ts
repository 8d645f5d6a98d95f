import { useRef, useState } from "react";

/** Runs one task at a time, so that a double tap does not run it twice. */
export function useExclusiveTask() {
  // The state updates too late for a second tap in the same frame.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  /** Resolves to undefined, without running `task`, while another one runs. */
  async function runTask<Result>(
    task: () => Promise<Result>,
  ): Promise<Result | undefined> {
    if (isRunningRef.current) {
      return undefined;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      return await task();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runTask, isRunning };
}
