import { atom } from "jotai";

import type { AppDependencies } from "../core/platform/AppDependencies";

/** Set once, when the store is created. Read `dependenciesAtom` instead. */
export const injectedDependenciesAtom = atom<AppDependencies | null>(null);

export const dependenciesAtom = atom((get) => {
  const dependencies = get(injectedDependenciesAtom);
  if (dependencies === null) {
    throw new Error("dependenciesAtom was read outside a createAppStore store");
  }
  return dependencies;
});
