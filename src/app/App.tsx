import { useEffect, useState } from "react";

import { createAppStore } from "../atoms/createAppStore";
import type { AppDependencies } from "../core/platform/AppDependencies";
import { AppNavigator } from "../navigation/AppNavigator";
import { ErrorBoundary } from "./ErrorBoundary";
import { Providers } from "./Providers";
import { startRuntime } from "./startRuntime";

export function App({ dependencies }: { dependencies: AppDependencies }) {
  const [store] = useState(() => createAppStore(dependencies));
  const AudioHost = dependencies.audioPlayer.Host;

  useEffect(() => startRuntime(store), [store]);

  return (
    <>
      {/* Outside the boundary, so that a render error never silences an alarm. */}
      <AudioHost />
      <Providers store={store}>
        <ErrorBoundary>
          <AppNavigator />
        </ErrorBoundary>
      </Providers>
    </>
  );
}
