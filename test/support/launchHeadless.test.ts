import { refreshState } from "../../src/core/commands/lifecycleCommands";
import { buildAlarm } from "./builders";
import { createTestPhone } from "./createTestPhone";
import { launchHeadless } from "./launchHeadless";

test("the headless app restarts when the phone launches it again", async () => {
  const phone = createTestPhone({ state: { alarms: [buildAlarm()] } });
  const app = await launchHeadless(phone);
  await phone.closeApp();
  await phone.advanceTo("06:05");

  await phone.openApp();

  expect(app.state.activeState.ringingOccurrences).toHaveLength(1);
  expect(phone.isAudible("app")).toBe(true);
});

test("a headless command resolves when the app crashes during it", async () => {
  const phone = createTestPhone();
  const app = await launchHeadless(phone);
  phone.crashAfterCalls(0);

  await app.runCommand(refreshState());

  expect(phone.appStatus).toBe("closed");
});
