import { z } from "zod/v3";

import { activeStateSchema } from "../../models/ActiveState";
import { alarmSchema } from "../../models/Alarm";
import { blockGroupSchema } from "../../models/BlockGroup";
import { dockSchema } from "../../models/Dock";
import { passUseSchema } from "../../models/PassUse";
import { scheduleSchema } from "../../models/Schedule";
import { endedSessionSchema } from "../../models/Session";
import { settingsSchema } from "../../models/Settings";
import { soundSchema } from "../../models/Sound";
import type { StorageKey, StoredValues } from "../../models/StoredState";
import { wakeEventSchema } from "../../models/WakeEvent";
import type { Clock } from "../platform/Clock";

const FORMAT_VERSION = 1;

/** Small enough that one slice validates within a frame without a JIT. */
const SLICE_RECORD_COUNT = 250;

const envelopeSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  data: z.unknown(),
});

const VALUE_SCHEMAS: { [Key in StorageKey]: z.ZodType<StoredValues[Key]> } = {
  docks: z.array(dockSchema),
  sounds: z.array(soundSchema),
  alarms: z.array(alarmSchema),
  blockGroups: z.array(blockGroupSchema),
  schedules: z.array(scheduleSchema),
  passUses: z.array(passUseSchema),
  settings: settingsSchema,
  activeState: activeStateSchema,
  wakeEvents: z.array(wakeEventSchema),
  sessions: z.array(endedSessionSchema),
};

function parseEnvelope(rawValue: string): unknown {
  return envelopeSchema.parse(JSON.parse(rawValue)).data;
}

/** Throws if `rawValue` is not JSON, has another version, or does not validate. */
export function parseValue<Key extends StorageKey>(
  key: Key,
  rawValue: string,
): StoredValues[Key] {
  return VALUE_SCHEMAS[key].parse(parseEnvelope(rawValue));
}

/**
 * Like `parseValue` for a list without a size limit. It yields after each slice, so
 * that validating years of records does not block touches and renders.
 */
export async function parseListInSlices<Key extends StorageKey>(
  key: Key,
  rawValue: string,
  clock: Clock,
): Promise<StoredValues[Key]> {
  const data = parseEnvelope(rawValue);
  if (!Array.isArray(data) || data.length <= SLICE_RECORD_COUNT) {
    return VALUE_SCHEMAS[key].parse(data);
  }
  const slices: unknown[] = [];
  for (let index = 0; index < data.length; index += SLICE_RECORD_COUNT) {
    await new Promise<void>((resolve) => clock.startTimeout(resolve, 0));
    const slice = data.slice(index, index + SLICE_RECORD_COUNT);
    slices.push(VALUE_SCHEMAS[key].parse(slice));
  }
  // Each slice passed the schema of `key`, so that schema is a list.
  return slices.flat() as StoredValues[Key];
}

export function serializeEntries(
  values: Partial<StoredValues>,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(values).map(([key, data]) => [
      key,
      JSON.stringify({ version: FORMAT_VERSION, data }),
    ]),
  );
}
