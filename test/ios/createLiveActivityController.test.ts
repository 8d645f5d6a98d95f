import { createLiveActivityController } from "../../src/ios/createLiveActivityController";
import nativeModule from "../../src/ios/specs/NativeLiveActivityController";
import activities from "../fixtures/native/live-activities.json";

jest.mock("../../src/ios/specs/NativeLiveActivityController", () => ({}));

const controller = createLiveActivityController();
const [activity] = activities;

test("getActivities parses the native JSON", async () => {
  nativeModule.getActivities = async () => JSON.stringify(activities);

  expect(await controller.getActivities()).toEqual(activities);
});

test.each([
  ["startActivity", activity, JSON.stringify(activity)],
  ["updateActivity", activity, JSON.stringify(activity)],
  ["endActivity", activity.id, activity.id],
])("%s passes its argument on", async (method, argument, expected) => {
  nativeModule[method] = jest.fn();

  await controller[method](argument);

  expect(nativeModule[method]).toHaveBeenCalledWith(expected);
});
