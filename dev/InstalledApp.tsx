import { useSyncExternalStore } from "react";

import { App } from "../src/app/App";
import type { SimulatedPhone } from "./phone/SimulatedPhone";

/** Remounts the app at each launch, and renders nothing while it is closed. */
export function InstalledApp({ phone }: { phone: SimulatedPhone }) {
  const dependencies = useSyncExternalStore(
    phone.onLaunchOrExit,
    () => phone.dependencies,
  );
  return (
    dependencies && <App key={phone.launchCount} dependencies={dependencies} />
  );
}
