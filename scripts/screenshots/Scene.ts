import type { PreviewPhone } from "../../test/e2e/support/PreviewPhone";
import type { PhoneOptions } from "../../test/support/createPhoneSeed";

/** One screenshot. Each file in scenes/ exports an array of them as `scenes`. */
export interface Scene {
  /** The output file is `<variant>/<scene file name>-<name>.png`. */
  name: string;
  /**
   * The phone before launch. The "small" variant pads each alarm label and each
   * dock, group and sound name to the maximum length, so match them as substrings.
   */
  options?: PhoneOptions;
  /** Operates the launched app until it shows the scene. */
  prepare?: (phone: PreviewPhone) => Promise<unknown>;
}
