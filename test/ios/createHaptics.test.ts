import { trigger } from "react-native-haptic-feedback";

import { createHaptics } from "../../src/ios/createHaptics";

jest.mock("react-native-haptic-feedback", () => ({ trigger: jest.fn() }));

test.each([
  ["selection", "selection"],
  ["success", "notificationSuccess"],
  ["error", "notificationError"],
])("%s plays the system feedback %s", (kind, expectedFeedbackType) => {
  createHaptics().trigger(kind);

  expect(trigger).toHaveBeenLastCalledWith(expectedFeedbackType);
});
