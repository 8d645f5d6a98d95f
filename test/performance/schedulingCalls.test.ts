import { createDataSet } from "../../dev/benchmark/dataSets";
import { createTestPhone } from "../support/createTestPhone";
import { launchHeadless } from "../support/launchHeadless";
import { MINUTE_MS, toZonedInstant } from "../support/time";

test.each([
  ["foreground", (phone) => phone.backgroundApp()],
  ["launch", (phone) => phone.closeApp()],
])(
  "at every limit, a %s with nothing changed makes no scheduling call",
  async (_name, leaveApp) => {
    const phone = createTestPhone({
      state: createDataSet("10 years, limits", toZonedInstant("05:00"), 1),
    });
    await launchHeadless(phone);
    const callCount = phone.countSchedulingCalls();
    await leaveApp(phone);
    await phone.advanceBy(10 * MINUTE_MS);

    await phone.openApp();

    expect(callCount).toBeGreaterThan(0);
    expect(phone.countSchedulingCalls()).toBe(callCount);
  },
);
