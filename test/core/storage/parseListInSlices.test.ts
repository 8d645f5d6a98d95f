import {
  parseListInSlices,
  serializeEntries,
} from "../../../src/core/storage/storageFormat";
import { buildWakeEvent } from "../../support/builders";

function buildWakeEvents(length) {
  return Array.from({ length }, (_item, firedAt) =>
    buildWakeEvent({ firedAt }),
  );
}

function startParsing(wakeEvents) {
  const clock = { startTimeout: jest.fn((callback) => setImmediate(callback)) };
  const rawValue = serializeEntries({ wakeEvents }).wakeEvents;
  return { clock, result: parseListInSlices("wakeEvents", rawValue, clock) };
}

test("a long list is read whole and in order", async () => {
  const wakeEvents = buildWakeEvents(1001);

  await expect(startParsing(wakeEvents).result).resolves.toEqual(wakeEvents);
});

test("a long list yields before each slice", async () => {
  const { clock, result } = startParsing(buildWakeEvents(1001));

  await result;

  expect(clock.startTimeout).toHaveBeenCalledTimes(5);
});

test("a short list is read without yielding", async () => {
  const { clock, result } = startParsing(buildWakeEvents(10));

  await result;

  expect(clock.startTimeout).not.toHaveBeenCalled();
});

test("an invalid record in the last slice rejects the list", async () => {
  const { result } = startParsing([
    ...buildWakeEvents(1000),
    buildWakeEvent({ method: "snooze" }),
  ]);

  await expect(result).rejects.toThrow("snooze");
});
