import { createScreenTimeGate } from "../../src/ios/createScreenTimeGate";
import nativeModule from "../../src/ios/specs/NativeScreenTimeGate";
import blockPlan from "../fixtures/native/block-plan.json";
import restrictions from "../fixtures/native/restrictions.json";
import selection from "../fixtures/native/selection.json";

jest.mock("../../src/ios/specs/NativeScreenTimeGate", () => ({}));

const gate = createScreenTimeGate();

test.each([
  ["getAuthorizationStatus", "notDetermined"],
  ["requestAuthorization", "denied"],
  ["getBlockPlan", blockPlan],
  ["getActivityNames", ["daily-1380-420"]],
])("%s parses the native JSON", async (method, value) => {
  nativeModule[method] = async () => JSON.stringify(value);

  expect(await gate[method]()).toEqual(value);
});

test.each([
  ["setBlockPlan", [blockPlan], [JSON.stringify(blockPlan)]],
  ["clearShield", ["social"], ["social"]],
  [
    "applyShield",
    ["social", selection.token, restrictions],
    ["social", selection.token, JSON.stringify(restrictions)],
  ],
])("%s passes its arguments on", async (method, parameters, expected) => {
  nativeModule[method] = jest.fn();

  await gate[method](...parameters);

  expect(nativeModule[method]).toHaveBeenCalledWith(...expected);
});

test("prefills the picker and resolves to its selection", async () => {
  nativeModule.pickSelection = jest.fn(async () => JSON.stringify(selection));

  expect(await gate.pickSelection("previous")).toEqual(selection);
  expect(nativeModule.pickSelection).toHaveBeenCalledWith("previous");
});

test("resolves to null when the picker is cancelled", async () => {
  nativeModule.pickSelection = async () => "null";

  expect(await gate.pickSelection(null)).toBeNull();
});

test("rejects when iOS refuses an activity", async () => {
  nativeModule.setBlockPlan = () =>
    Promise.reject(new Error("excessiveActivities"));

  await expect(gate.setBlockPlan(blockPlan)).rejects.toThrow(
    "excessiveActivities",
  );
});

test("removes the native subscription when the listener unsubscribes", () => {
  const remove = jest.fn();
  nativeModule.onRevoked = jest.fn(() => ({ remove }));
  const listener = jest.fn();

  gate.onRevoked(listener)();

  expect(nativeModule.onRevoked).toHaveBeenCalledWith(listener);
  expect(remove).toHaveBeenCalledTimes(1);
});
