import { NavigationContainer } from "@react-navigation/native";
import { act, renderHook } from "@testing-library/react-native";
import { Provider } from "jotai";
import { I18nextProvider } from "react-i18next";

import { createAppStore } from "../../src/atoms/createAppStore";
import { storedStateAtom } from "../../src/atoms/stateAtoms";
import { i18n } from "../../src/core/i18n/i18n";
import { DEFAULT_SOUND } from "../../src/core/sounds/builtInSounds";
import { useSoundPreview } from "../../src/hooks/useSoundPreview";
import { buildOccurrence, buildState } from "../support/builders";

async function renderWhileRinging() {
  const audioPlayer = { play: jest.fn(), stop: jest.fn() };
  const store = createAppStore({ audioPlayer });
  store.set(
    storedStateAtom,
    buildState({ activeState: { ringingOccurrences: [buildOccurrence()] } }),
  );
  const hook = await renderHook(useSoundPreview, {
    wrapper: ({ children }) => (
      <Provider store={store}>
        <I18nextProvider i18n={i18n}>
          <NavigationContainer>{children}</NavigationContainer>
        </I18nextProvider>
      </Provider>
    ),
  });
  return { ...hook, audioPlayer };
}

test("a preview does not start while an alarm rings", async () => {
  const { result, audioPlayer } = await renderWhileRinging();

  await act(() => result.current.togglePreview(DEFAULT_SOUND));

  expect(audioPlayer.play).not.toHaveBeenCalled();
});

test("leaving the screen does not stop a ringing alarm", async () => {
  const { unmount, audioPlayer } = await renderWhileRinging();

  await unmount();

  expect(audioPlayer.stop).not.toHaveBeenCalled();
});
