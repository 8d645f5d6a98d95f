import type { PreviewPhone } from "../../../test/e2e/support/PreviewPhone";
import {
  buildAlarm,
  buildGroup,
  buildOccurrence,
  deskDock,
  hallDock,
  type StateOverrides,
} from "../../../test/support/builders";
import type { Scene } from "../Scene";

const hallAlarm = buildAlarm({ acceptedDockIds: [hallDock.id] });
const deskAlarm = buildAlarm({
  id: "alarm-2",
  label: "Stand-up",
  acceptedDockIds: [deskDock.id],
});

function createOptions(state: StateOverrides = {}) {
  return {
    now: "05:59",
    state: { docks: [hallDock, deskDock], alarms: [hallAlarm], ...state },
  };
}

/** Opening the app dismisses the banner of the system alarm. */
async function ringAlarm(phone: PreviewPhone) {
  await phone.pressPanelButton("Leave app");
  await phone.advanceTo("06:01:12");
  await phone.pressPanelButton("Open app");
}

async function pressScan(phone: PreviewPhone) {
  await ringAlarm(phone);
  await phone.pressButtons("Scan dock");
}

async function scanHall(phone: PreviewPhone) {
  await pressScan(phone);
  await phone.presentTag("Hall");
}

export const scenes: Scene[] = [
  { name: "dock", options: createOptions(), prepare: ringAlarm },
  {
    name: "plain",
    options: createOptions({ alarms: [buildAlarm({ requireDock: false })] }),
    prepare: ringAlarm,
  },
  {
    name: "overlapping",
    options: createOptions({ alarms: [hallAlarm, deskAlarm] }),
    prepare: ringAlarm,
  },
  {
    name: "partial-scan",
    options: createOptions({ alarms: [hallAlarm, deskAlarm] }),
    prepare: scanHall,
  },
  {
    name: "wrong-dock",
    options: createOptions(),
    async prepare(phone) {
      await pressScan(phone);
      await phone.presentTag("Desk");
    },
  },
  {
    name: "reader-unsupported",
    options: { ...createOptions(), settings: { isNfcSupported: false } },
    prepare: pressScan,
  },
  {
    name: "timer-with-unreadable-data",
    options: {
      ...createOptions({
        alarms: [],
        unreadableKeys: ["sounds"],
        activeState: {
          ringingOccurrences: [buildOccurrence({ source: "timer", label: "" })],
        },
      }),
      now: "06:01",
    },
  },
  {
    name: "confirmation",
    options: createOptions({
      blockGroups: [buildGroup()],
      alarms: [
        {
          ...hallAlarm,
          sleepBlock: { groupId: "social", bedtimeMin: 60, extraMin: 30 },
        },
      ],
    }),
    prepare: scanHall,
  },
];
