import { createSelection } from "../../../dev/phone/selections";
import { MINUTE_MS } from "../../support/time";
import { buildGroupPlan, openFakes } from "./phoneFixtures";

const { selectionToken, restrictions } = buildGroupPlan();
const workActivity = {
  kind: "daily",
  name: "work",
  startMinute: 9 * 60,
  endMinute: 17 * 60,
};

function buildBlockPlan(activities) {
  return { groups: [buildGroupPlan()], activities, boundaryToleranceMs: 0 };
}

async function closeWithActivities(activities, faults = {}) {
  const { phone, screenTimeGate } = await openFakes({ faults });
  await screenTimeGate.setBlockPlan(buildBlockPlan(activities));
  await phone.closeApp();
  return phone;
}

test.each([
  [50, true],
  [51, false],
])("a selection of %i apps shields them: %s", async (length, expected) => {
  const { phone, screenTimeGate } = await openFakes();
  const apps = Array.from({ length }, (_, index) => `App ${index}`);

  await screenTimeGate.applyShield(
    "social",
    createSelection({ apps }).token,
    restrictions,
  );

  expect(phone.isAppShielded("App 0")).toBe(expected);
});

test("a category shields its apps", async () => {
  const { phone, screenTimeGate } = await openFakes();

  await screenTimeGate.applyShield(
    "games",
    createSelection({ categories: ["Games"] }).token,
    restrictions,
  );

  expect(["Gem Drop", "Mail"].map((name) => phone.isAppShielded(name))).toEqual(
    [true, false],
  );
});

test("the 21st activity is refused", async () => {
  const activities = Array.from({ length: 21 }, (_, index) => ({
    ...workActivity,
    name: `${index}`,
  }));

  await expect(closeWithActivities(activities)).rejects.toThrow(
    '"20" was refused: excessiveActivities',
  );
});

test("an activity shorter than 15 minutes is refused", async () => {
  await expect(
    closeWithActivities([{ ...workActivity, endMinute: 9 * 60 + 14 }]),
  ).rejects.toThrow("intervalTooShort");
});

test("an activity's callbacks raise and lift the shield with the app closed", async () => {
  const phone = await closeWithActivities([workActivity]);

  await phone.advanceTo("09:00");
  expect(phone.isAppShielded("Chatter")).toBe(true);
  await phone.advanceTo("17:00");
  expect(phone.isAppShielded("Chatter")).toBe(false);
});

test("a plan without an activity changes no shield", async () => {
  const phone = await closeWithActivities([]);

  await phone.advanceTo("12:00");

  expect(phone.isAppShielded("Chatter")).toBe(false);
});

test("a late callback raises the shield late", async () => {
  const phone = await closeWithActivities([workActivity], {
    callbackOffsetMs: MINUTE_MS,
  });

  await phone.advanceTo("09:00:59");
  expect(phone.isAppShielded("Chatter")).toBe(false);
  await phone.advanceTo("09:01");
  expect(phone.isAppShielded("Chatter")).toBe(true);
});

test("an early callback misses the window until it is repeated", async () => {
  const phone = await closeWithActivities([workActivity], {
    callbackOffsetMs: -1000,
    repeatsCallbacks: true,
  });

  await phone.advanceTo("09:00");
  expect(phone.isAppShielded("Chatter")).toBe(false);
  await phone.advanceTo("09:01");
  expect(phone.isAppShielded("Chatter")).toBe(true);
});

test("the status reads notDetermined for a moment after launch", async () => {
  const { phone, screenTimeGate } = await openFakes();

  expect(await screenTimeGate.getAuthorizationStatus()).toBe("notDetermined");
  await phone.advanceBy(1000);
  expect(await screenTimeGate.getAuthorizationStatus()).toBe("granted");
});

test("revocation lifts the shields without an event", async () => {
  const { phone, screenTimeGate } = await openFakes();
  const listener = jest.fn();
  screenTimeGate.onRevoked(listener);
  await screenTimeGate.applyShield("social", selectionToken, restrictions);

  await phone.revokeScreenTime();

  expect([phone.isAppShielded("Chatter"), phone.canRemoveApps()]).toEqual([
    false,
    true,
  ]);
  expect(listener).not.toHaveBeenCalled();
});

test("a token from before a revocation shields nothing", async () => {
  const { phone, screenTimeGate } = await openFakes();
  await phone.revokeScreenTime();
  await screenTimeGate.requestAuthorization();

  await screenTimeGate.applyShield("social", selectionToken, restrictions);

  expect(phone.isAppShielded("Chatter")).toBe(false);
});
