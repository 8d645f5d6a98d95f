import type { ExtractAtomArgs } from "jotai";

import type { SimulatedPhone } from "../../dev/phone/SimulatedPhone";
import { startRuntime } from "../../src/app/startRuntime";
import { runCommandAtom } from "../../src/atoms/commandAtoms";
import { createAppStore } from "../../src/atoms/createAppStore";
import { storedStateAtom } from "../../src/atoms/stateAtoms";

/** The app's runtime without React. It restarts each time the phone launches the app. */
export class HeadlessApp {
  private currentStore: ReturnType<typeof createAppStore> | null = null;

  constructor(private readonly phone: SimulatedPhone) {
    phone.onLaunchOrExit(() => {
      this.currentStore =
        phone.dependencies && createAppStore(phone.dependencies);
      if (this.currentStore) {
        startRuntime(this.currentStore);
      }
    });
  }

  /** The Jotai store of the current launch. */
  get store() {
    if (!this.currentStore) {
      throw new Error("The app is closed. Call phone.openApp() first.");
    }
    return this.currentStore;
  }

  get state() {
    return this.store.get(storedStateAtom);
  }

  /** Resolves when the app has settled, or to undefined if it crashes first. */
  async runCommand(...parameters: ExtractAtomArgs<typeof runCommandAtom>) {
    let unsubscribe = () => {};
    const exit = new Promise<undefined>((resolve) => {
      unsubscribe = this.phone.onLaunchOrExit(() => resolve(undefined));
    });
    try {
      return await Promise.race([
        this.store.set(runCommandAtom, ...parameters),
        exit,
      ]);
    } finally {
      unsubscribe();
      await this.phone.settle();
    }
  }
}

/** Call it once per phone. `phone.closeApp()` and `phone.openApp()` then relaunch the app. */
export async function launchHeadless(
  phone: SimulatedPhone,
): Promise<HeadlessApp> {
  if (phone.launchCount > 0) {
    throw new Error(
      "The app was launched before. Relaunch it with phone.openApp().",
    );
  }
  const app = new HeadlessApp(phone);
  await phone.openApp();
  return app;
}
