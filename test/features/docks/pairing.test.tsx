import { screen } from "@testing-library/react-native";

import { SAMPLE_TAG_UIDS } from "../../../dev/phone/sampleTags";
import {
  buildActiveSession,
  buildGroup,
  deskDock,
  hallDock,
} from "../../support/builders";
import { getButton, pressButton } from "../../support/controls";
import {
  renderDocks,
  saveDockName,
  scanNewTag,
} from "../../support/docksScreen";

test.each([
  ["that is already paired", hallDock.tagUid, /already paired as “Hall”/],
  [
    "with a random UID",
    SAMPLE_TAG_UIDS["Random UID"],
    /changes its identifier/,
  ],
])(
  "refuses a tag %s before it asks for a name",
  async (_, tagUid, expectedReason) => {
    const phone = await renderDocks();

    await scanNewTag(phone, tagUid);

    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
    expect(screen.queryByLabelText("Dock name")).toBeNull();
  },
);

test("a failed scan can be repeated", async () => {
  const phone = await renderDocks();
  await pressButton("Pair new dock");
  await phone.failScan("timeout");
  expect(screen.getByText("No tag was read")).toBeOnTheScreen();

  await pressButton("Scan again");
  await phone.presentTag(deskDock.tagUid);

  expect(screen.getByLabelText("Dock name")).toBeOnTheScreen();
});

test("cancelling the scan ends the pairing without an error", async () => {
  const phone = await renderDocks();
  await pressButton("Pair new dock");

  await phone.failScan("cancelled");

  expect(getButton("Pair new dock")).toBeEnabled();
  expect(screen.queryByText("No tag was read")).toBeNull();
});

test("a busy reader is named as the cause", async () => {
  const phone = await renderDocks();

  await pressButton("Pair new dock");
  await phone.failScan("busy");

  expect(screen.getByText(/^The tag reader is busy/)).toBeOnTheScreen();
});

test("cancelling after a refused tag starts no further scan", async () => {
  const phone = await renderDocks();
  await scanNewTag(phone, hallDock.tagUid);

  await pressButton("Cancel");

  expect(phone.countCalls("dockReader.scan")).toBe(1);
});

test("a blank name is refused and keeps the scanned tag", async () => {
  const phone = await renderDocks({ state: { docks: [] } });
  await scanNewTag(phone, deskDock.tagUid);

  await saveDockName("  ");
  expect(screen.getByText("Enter a name.")).toBeOnTheScreen();
  await saveDockName("Desk");

  expect(phone.readStored("docks")).toMatchObject([
    { tagUid: deskDock.tagUid },
  ]);
});

test("a failed write keeps the scanned tag and the name", async () => {
  const phone = await renderDocks({ state: { docks: [] } });
  await scanNewTag(phone, deskDock.tagUid);
  phone.faults.unwritableKeys = ["docks"];

  await saveDockName("Desk");
  expect(screen.getByText(/^That couldn’t be saved/)).toBeOnTheScreen();
  phone.faults.unwritableKeys = [];
  await pressButton("Save");

  expect(phone.readStored("docks")).toMatchObject([{ name: "Desk" }]);
});

test("cancelling the name prompt pairs nothing", async () => {
  const phone = await renderDocks();
  await scanNewTag(phone, deskDock.tagUid);

  await pressButton("Cancel");

  expect(screen.queryByLabelText("Dock name")).toBeNull();
  expect(phone.readStored("docks")).toEqual([hallDock]);
});

test("one tag pairs on two phones that share no data", async () => {
  const phones = [];
  for (const name of ["Hall", "Landing"]) {
    const phone = await renderDocks({ state: { docks: [] } });
    await scanNewTag(phone, hallDock.tagUid);
    await saveDockName(name);
    await phone.closeApp();
    phones.push(phone);
  }

  expect(phones.map((phone) => phone.readStored("docks"))).toMatchObject([
    [{ name: "Hall", tagUid: hallDock.tagUid }],
    [{ name: "Landing", tagUid: hallDock.tagUid }],
  ]);
});

describe("during a block that needs a dock", () => {
  async function scanForAuthorization(tagUid: string) {
    const phone = await renderDocks({
      state: {
        blockGroups: [buildGroup()],
        activeState: { sessions: [buildActiveSession()] },
      },
    });
    await pressButton("Pair new dock");
    await pressButton("Scan dock");
    await phone.presentTag(tagUid);
    return phone;
  }

  test("a scan of a paired dock authorizes the pairing", async () => {
    const phone = await scanForAuthorization(hallDock.tagUid);

    await pressButton("Scan new tag");
    await phone.presentTag(deskDock.tagUid);
    await saveDockName("Desk");

    expect(phone.readStored("docks")).toHaveLength(2);
  });

  test("the second scan starts only after its dialog is confirmed", async () => {
    const phone = await scanForAuthorization(hallDock.tagUid);

    await pressButton("Cancel");

    expect(phone.countCalls("dockReader.scan")).toBe(1);
  });

  test("the new tag cannot authorize itself", async () => {
    const phone = await scanForAuthorization(deskDock.tagUid);

    await pressButton("Cancel");

    expect(screen.queryByLabelText("Dock name")).toBeNull();
    expect(phone.readStored("docks")).toEqual([hallDock]);
  });
});
