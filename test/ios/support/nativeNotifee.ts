import { NativeModules } from "react-native";

// Replaces only Notifee's native module, so that tests run the library's own
// validation and defaults. Import this file before the library.
NativeModules.NotifeeApiModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  cancelDisplayedNotifications: jest.fn(),
  cancelTriggerNotificationsWithIds: jest.fn(),
  createTriggerNotification: jest.fn(async () => {}),
  getNotificationSettings: jest.fn(),
  getTriggerNotificationIds: jest.fn(),
  requestPermission: jest.fn(),
};
