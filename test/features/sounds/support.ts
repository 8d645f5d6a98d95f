import type { SimulatedFile } from "../../../dev/phone/PhoneState";
import { pressButton } from "../../support/controls";
import type { PhoneOptions } from "../../support/createPhoneSeed";
import { renderApp, type RenderedPhone } from "../../support/renderApp";

export async function openSoundLibrary(options?: PhoneOptions) {
  const phone = await renderApp(options);
  await pressButton("Settings");
  await pressButton(/^Sounds/);
  return phone;
}

/** Null cancels the document picker. */
export async function importFile(
  phone: RenderedPhone,
  file: SimulatedFile | null,
) {
  await pressButton("Import a sound");
  await phone.pickFile(file);
}

export function listSoundFiles({ state }: RenderedPhone): string[] {
  return Object.keys({ ...state.documentFiles, ...state.alertFiles });
}
