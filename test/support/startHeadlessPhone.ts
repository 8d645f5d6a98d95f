import type { Command } from "../../src/core/commands/Command";
import type { Dock } from "../../src/models/Dock";
import type { PhoneOptions } from "./createPhoneSeed";
import { createTestPhone } from "./createTestPhone";
import { launchHeadless } from "./launchHeadless";

/** Launches the runtime without React on a new phone. */
export async function startHeadlessPhone(options: PhoneOptions = {}) {
  const phone = createTestPhone(options);
  const app = await launchHeadless(phone);
  const runWithScan = (command: Command, dock: Pick<Dock, "tagUid">) =>
    app.runCommand(command, { scannedTagUid: dock.tagUid });
  return { phone, app, runWithScan };
}

/** Like `startHeadlessPhone`, followed by a force quit. */
export async function startClosedPhone(options: PhoneOptions = {}) {
  const result = await startHeadlessPhone(options);
  await result.phone.closeApp();
  return result;
}
