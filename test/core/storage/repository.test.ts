import fc from "fast-check";

import { readValues, saveChanges } from "../../../src/core/storage/repository";
import {
  HISTORY_KEYS,
  LAUNCH_KEYS,
} from "../../../src/core/storage/storageKeys";
import storedEntries from "../../fixtures/storage/format-version-1.json";
import { buildState } from "../../support/builders";
import { createTestPhone } from "../../support/createTestPhone";
import { InMemoryKeyValueStore } from "../../support/InMemoryKeyValueStore";
import { launchHeadless } from "../../support/launchHeadless";

const ALL_KEYS = [...LAUNCH_KEYS, ...HISTORY_KEYS];
const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
const keyArbitrary = fc.constantFrom(...ALL_KEYS);

const rawEntries = Object.fromEntries(
  Object.entries(storedEntries).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]),
);
const storedValues = Object.fromEntries(
  Object.entries(storedEntries).map(([key, { data }]) => [key, data]),
);

function readAllValues(keyValueStore) {
  const clock = { startTimeout: (callback) => setImmediate(callback) };
  return readValues({ keyValueStore, clock }, ALL_KEYS);
}

async function listUnreadableKeys(key, rawValue) {
  const store = new InMemoryKeyValueStore({ ...rawEntries, [key]: rawValue });
  return (await readAllValues(store)).unreadableKeys;
}

/** Lists the path of every value that is not an object or an array. */
function listLeafPaths(value, path = []) {
  return typeof value === "object" && value !== null
    ? Object.keys(value).flatMap((key) =>
        listLeafPaths(value[key], [...path, key]),
      )
    : [path];
}

test("the format version 1 fixture has every key", () => {
  expect(Object.keys(storedEntries).sort()).toEqual([...ALL_KEYS].sort());
});

test("format version 1 is read without losing a field", async () => {
  const { values } = await readAllValues(new InMemoryKeyValueStore(rawEntries));

  expect(values).toEqual(storedValues);
});

test("the app launches on format version 1 with every record", async () => {
  const phone = createTestPhone({
    now: storedValues.activeState.alarmsAdvancedTo,
  });
  Object.assign(phone.storage.entries, rawEntries);

  const app = await launchHeadless(phone);

  const { wakeEvents, sessions, ...launchValues } = storedValues;
  expect(app.state).toMatchObject({ ...launchValues, unreadableKeys: [] });
  expect(phone.readStored("wakeEvents")).toEqual(wakeEvents);
  expect(phone.readStored("sessions")).toEqual(sessions);
});

test("a truncated value makes only its key unreadable", async () => {
  await fc.assert(
    fc.asyncProperty(keyArbitrary, fc.nat(), async (key, offset) => {
      const rawValue = rawEntries[key].slice(
        0,
        offset % rawEntries[key].length,
      );

      expect(await listUnreadableKeys(key, rawValue)).toEqual([key]);
    }),
    PROPERTY_OPTIONS,
  );
});

test("a mistyped field makes only its key unreadable", async () => {
  await fc.assert(
    fc.asyncProperty(
      keyArbitrary,
      fc.nat(),
      fc.nat(),
      async (key, pathIndex, valueIndex) => {
        const envelope = JSON.parse(rawEntries[key]);
        const paths = listLeafPaths(envelope);
        const path = paths[pathIndex % paths.length];
        const parent = path
          .slice(0, -1)
          .reduce((value, name) => value[name], envelope);
        const original = parent[path.at(-1)];
        // The type that a null stands for is unknown here, but it is never a list.
        const mistypedValues =
          original === null
            ? [[]]
            : ["1", 1, true, [], {}].filter(
                (value) => typeof value !== typeof original,
              );
        parent[path.at(-1)] =
          mistypedValues[valueIndex % mistypedValues.length];

        expect(await listUnreadableKeys(key, JSON.stringify(envelope))).toEqual(
          [key],
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test("a value of a newer format version is unreadable", async () => {
  await fc.assert(
    fc.asyncProperty(
      keyArbitrary,
      fc.integer({ min: 2 }),
      async (key, version) => {
        const rawValue = JSON.stringify({ ...storedEntries[key], version });

        expect(await listUnreadableKeys(key, rawValue)).toEqual([key]);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test("a transaction that includes an unreadable key writes nothing", async () => {
  const store = new InMemoryKeyValueStore();

  const isSaved = await saveChanges(
    store,
    buildState({ unreadableKeys: ["alarms"] }),
    ["docks", "alarms"],
  );

  expect(isSaved).toBe(false);
  expect(store.entries).toEqual({});
});

test("a write that fails once succeeds on its retry", async () => {
  const store = new InMemoryKeyValueStore();
  jest.spyOn(store, "setMany").mockRejectedValueOnce(new Error("disk is busy"));

  expect(await saveChanges(store, buildState(), ["docks"])).toBe(true);
});
