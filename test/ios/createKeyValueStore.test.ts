import { TurboModuleRegistry } from "react-native";

const nativeModule = { getValues: jest.fn(), setValues: jest.fn() };

// The library looks up its native module when it is imported.
jest.spyOn(TurboModuleRegistry, "get").mockReturnValue(nativeModule);
const { createKeyValueStore } = require("../../src/ios/createKeyValueStore");

const keyValueStore = createKeyValueStore();

test("setMany is one native transaction on the named database", async () => {
  await keyValueStore.setMany({ alarms: "[]", docks: "[1]" });

  expect(nativeModule.setValues.mock.calls).toEqual([
    [
      "daydock",
      [
        { key: "alarms", value: "[]" },
        { key: "docks", value: "[1]" },
      ],
    ],
  ]);
});

test("getItem resolves to the stored value", async () => {
  nativeModule.getValues.mockResolvedValue([{ key: "alarms", value: "[]" }]);

  expect(await keyValueStore.getItem("alarms")).toBe("[]");
});

test("a key without a value reads as null", async () => {
  nativeModule.getValues.mockResolvedValue([]);

  expect(await keyValueStore.getItem("alarms")).toBeNull();
});

test("a failed read rejects instead of reading as null", async () => {
  nativeModule.getValues.mockRejectedValue(new Error("disk I/O error"));

  await expect(keyValueStore.getItem("alarms")).rejects.toThrow(
    "disk I/O error",
  );
});
