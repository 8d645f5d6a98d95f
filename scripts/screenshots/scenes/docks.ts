import { MAX_DOCK_COUNT } from "../../../src/models/Dock";
import type { PreviewPhone } from "../../../test/e2e/support/PreviewPhone";
import {
  buildAlarm,
  buildDock,
  buildGroup,
  deskDock,
  hallDock,
} from "../../../test/support/builders";
import type { Scene } from "../Scene";

const hallOptions = {
  state: {
    docks: [hallDock],
    alarms: [buildAlarm()],
    blockGroups: [buildGroup()],
  },
};

/** Opens Docks from Home, then presses each of `buttonNames`. */
function openDocks(phone: PreviewPhone, ...buttonNames: RegExp[]) {
  return phone.pressButtons("Settings", /^Docks/, ...buttonNames);
}

async function pairTag(phone: PreviewPhone, tagName: "Desk" | "Random UID") {
  await openDocks(phone, /^Pair new dock/);
  await phone.presentTag(tagName);
}

export const scenes: Scene[] = [
  { name: "empty", options: { state: { docks: [] } }, prepare: openDocks },
  {
    name: "list",
    options: {
      state: {
        docks: [hallDock, { ...deskDock, groupId: "games" }],
        alarms: [buildAlarm({ acceptedDockIds: [hallDock.id] })],
        blockGroups: [buildGroup(), buildGroup({ id: "games", name: "Games" })],
      },
    },
    prepare: openDocks,
  },
  {
    name: "limit",
    options: {
      state: {
        docks: Array.from({ length: MAX_DOCK_COUNT }, (_, index) =>
          buildDock({ id: `dock-${index}`, name: `Room ${index + 1}` }),
        ),
      },
    },
    prepare: openDocks,
  },
  {
    name: "reader-unsupported",
    options: { state: { docks: [] }, settings: { isNfcSupported: false } },
    prepare: openDocks,
  },
  { name: "name-prompt", prepare: (phone) => pairTag(phone, "Desk") },
  { name: "tag-refused", prepare: (phone) => pairTag(phone, "Random UID") },
  {
    name: "details",
    options: hallOptions,
    prepare: (phone) => openDocks(phone, /^Hall/),
  },
  {
    name: "unpair-refused",
    options: hallOptions,
    prepare: (phone) => openDocks(phone, /^Hall/, /^Unpair dock/),
  },
];
