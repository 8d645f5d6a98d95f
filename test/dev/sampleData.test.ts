import { createSampleData } from "../../dev/sampleData";
import {
  parseValue,
  serializeEntries,
} from "../../src/core/storage/storageFormat";
import { toZonedInstant } from "../support/time";

const sampleData = createSampleData(toZonedInstant("14:18"));

test.each(Object.keys(sampleData))(
  "the sample value of %s validates",
  (key) => {
    const rawValue = serializeEntries(sampleData)[key];

    expect(parseValue(key, rawValue)).toEqual(sampleData[key]);
  },
);
