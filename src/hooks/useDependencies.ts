import { useAtomValue } from "jotai";

import { dependenciesAtom } from "../atoms/dependenciesAtom";
import type { AppDependencies } from "../core/platform/AppDependencies";

export function useDependencies(): AppDependencies {
  return useAtomValue(dependenciesAtom);
}
