import type { PreviewPhone } from "../../../test/e2e/support/PreviewPhone";
import {
  buildActiveSession,
  buildGroup,
  buildOccurrence,
  buildPassUse,
  type StateOverrides,
} from "../../../test/support/builders";
import type { Scene } from "../Scene";

function createOptions(state: StateOverrides = {}) {
  return {
    now: "06:04",
    state: {
      passUses: [buildPassUse()],
      activeState: { ringingOccurrences: [buildOccurrence()] },
      ...state,
    },
  };
}

const blockState = {
  blockGroups: [buildGroup()],
  activeState: { sessions: [buildActiveSession()] },
};

function openPassConfirm(phone: PreviewPhone) {
  return phone.pressButtons("Emergency pass");
}

async function startHold(phone: PreviewPhone, reason: string) {
  await openPassConfirm(phone);
  await phone.screen.getByLabel("Why do you need it?").fill(reason);
  await phone.getButton(/^Hold for/).hover();
  await phone.page.mouse.down();
}

export const scenes: Scene[] = [
  { name: "idle", options: createOptions(), prepare: openPassConfirm },
  {
    name: "holding",
    options: createOptions(),
    async prepare(phone) {
      await startHold(phone, "Staying at a hotel tonight");
      await phone.screen.getByText("6", { exact: true }).waitFor();
    },
  },
  {
    name: "reason-too-short",
    options: createOptions(),
    async prepare(phone) {
      await startHold(phone, "no");
      await phone.screen.getByRole("alert").waitFor();
    },
  },
  {
    name: "exhausted",
    options: createOptions({ settings: { passAllowance: 1 } }),
    prepare: openPassConfirm,
  },
  {
    name: "block",
    options: createOptions(blockState),
    prepare: openPassConfirm,
  },
  {
    name: "block-exhausted",
    options: createOptions({ ...blockState, settings: { passAllowance: 1 } }),
    prepare: openPassConfirm,
  },
  {
    name: "off",
    options: createOptions({ settings: { passAllowance: 0 } }),
    prepare: openPassConfirm,
  },
  {
    name: "unreadable",
    options: createOptions({ unreadableKeys: ["passUses"] }),
    prepare: openPassConfirm,
  },
];
