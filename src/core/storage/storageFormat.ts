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

const FORMAT_VERSION = 1;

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

/** Throws if `rawValue` is not JSON, has another version, or does not validate. */
export function parseValue<Key extends StorageKey>(
  key: Key,
  rawValue: string,
): StoredValues[Key] {
  const { data } = envelopeSchema.parse(JSON.parse(rawValue));
  return VALUE_SCHEMAS[key].parse(data);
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
