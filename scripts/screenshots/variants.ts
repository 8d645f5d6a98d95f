import { MAX_NAME_LENGTH } from "../../src/models/fields";
import type { StateOverrides } from "../../test/support/builders";
import type { PhoneOptions } from "../../test/support/createPhoneSeed";

const PADDING_TEXT = " with the longest name that anyone may type";

function padText(text: string): string {
  return `${text}${PADDING_TEXT}`.slice(0, MAX_NAME_LENGTH).trim();
}

function padName<Item extends { name: string }>(item: Item): Item {
  return { ...item, name: padText(item.name) };
}

function padTexts(state: StateOverrides): StateOverrides {
  const { alarms, blockGroups, docks, sounds } = state;
  return {
    ...state,
    ...(alarms && {
      alarms: alarms.map((alarm) => ({
        ...alarm,
        label: padText(alarm.label),
      })),
    }),
    ...(blockGroups && { blockGroups: blockGroups.map(padName) }),
    ...(docks && { docks: docks.map(padName) }),
    ...(sounds && { sounds: sounds.map(padName) }),
  };
}

/** Maps a scene's options to the preview options of each variant. */
export const VARIANTS = {
  dark: (options: PhoneOptions) => ({
    ...options,
    colorScheme: "dark" as const,
  }),
  light: (options: PhoneOptions) => ({
    ...options,
    colorScheme: "light" as const,
  }),
  small: (options: PhoneOptions) => ({
    ...options,
    state: padTexts(options.state ?? {}),
    colorScheme: "light" as const,
    viewport: { width: 375, height: 667 },
  }),
};
