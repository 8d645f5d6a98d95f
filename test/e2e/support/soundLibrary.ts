import { join } from "node:path";

import type { PreviewPhone } from "./PreviewPhone";

const FIXTURES_DIRECTORY = join(__dirname, "../../fixtures/sounds");

export async function openSoundLibrary(phone: PreviewPhone) {
  await phone.pressButtons("Settings", /^Sounds/);
}

/** Imports a file of test/fixtures/sounds through the document picker. */
export async function importFixture(phone: PreviewPhone, fileName: string) {
  await phone.pressButtons("Import a sound");
  await phone.screen
    .getByLabel("File", { exact: true })
    .setInputFiles(join(FIXTURES_DIRECTORY, fileName));
}
