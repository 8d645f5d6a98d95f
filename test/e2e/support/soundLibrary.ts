import { join } from "node:path";

import type { PreviewPhone } from "./PreviewPhone";

const FIXTURES_DIRECTORY = join(__dirname, "../../fixtures/sounds");

export async function openSoundLibrary({ screen }: PreviewPhone) {
  await screen.getByRole("button", { name: "Settings", exact: true }).click();
  await screen.getByRole("button", { name: /^Sounds/ }).click();
}

/** Imports a file of test/fixtures/sounds through the document picker. */
export async function importFixture(
  { screen }: PreviewPhone,
  fileName: string,
) {
  await screen.getByRole("button", { name: "Import a sound" }).click();
  await screen
    .getByLabel("File", { exact: true })
    .setInputFiles(join(FIXTURES_DIRECTORY, fileName));
}
