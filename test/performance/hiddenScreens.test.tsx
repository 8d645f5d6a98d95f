import { screen } from "@testing-library/react-native";

import { listRenderedComponents } from "../../dev/benchmark/listRenderedComponents";
import { buildGroup, hallDock } from "../support/builders";
import { openTab } from "../support/openTab";
import { renderApp } from "../support/renderApp";

async function renderHomeAboveBlocks() {
  const phone = await renderApp({ state: { blockGroups: [buildGroup()] } });
  await openTab("Blocks");
  await openTab("Home");
  return phone;
}

test("a command renders no card of a hidden tab", async () => {
  const phone = await renderHomeAboveBlocks();

  const { rootNames } = await listRenderedComponents(screen.container, () =>
    phone.scanDock(hallDock, "Tap dock to block/unblock"),
  );

  expect(rootNames).toContain("HomeScreen");
  expect(rootNames).not.toContain("GroupCard");
});

test("a tab shows what changed while it was hidden", async () => {
  const phone = await renderHomeAboveBlocks();
  await phone.scanDock(hallDock, "Tap dock to block/unblock");

  await openTab("Blocks");

  expect(screen.queryByRole("button", { name: /^Block now/ })).toBeNull();
  expect(screen.getByRole("button", { name: /^Unlock/ })).toBeOnTheScreen();
});
