import { Mutex } from "async-mutex";
import { atom } from "jotai";

// Derived atoms with no dependency, so that each store creates its own mutexes.
// A task that needs both locks `stateMutexAtom` first.

/** Serializes every change to the stored state. */
export const stateMutexAtom = atom(() => new Mutex());

/** Serializes the device syncs. It is separate so that a scan never waits for one. */
export const syncMutexAtom = atom(() => new Mutex());
