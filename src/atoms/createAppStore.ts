import { createStore } from "jotai";

import type { AppDependencies } from "../core/platform/AppDependencies";
import { injectedDependenciesAtom } from "./dependenciesAtom";

export type AppStore = ReturnType<typeof createStore>;

export function createAppStore(dependencies: AppDependencies): AppStore {
  const store = createStore();
  store.set(injectedDependenciesAtom, dependencies);
  return store;
}
