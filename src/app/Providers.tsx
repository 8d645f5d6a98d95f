import { Provider as JotaiProvider, useAtomValue } from "jotai";
import type { PropsWithChildren } from "react";
import { I18nextProvider } from "react-i18next";
import { StatusBar, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";

import type { AppStore } from "../atoms/createAppStore";
import { appearanceAtom } from "../atoms/stateAtoms";
import { i18n } from "../core/i18n/i18n";
import { paperSettings } from "../ui/Icon";
import { darkTheme, lightTheme } from "../ui/theme/theme";

interface ProvidersProps extends PropsWithChildren {
  store: AppStore;
}

export function Providers({ store, children }: ProvidersProps) {
  const appearance = useAtomValue(appearanceAtom, { store });
  const systemScheme = useColorScheme();
  const isDark =
    (appearance === "system" ? systemScheme : appearance) === "dark";

  // Paper is innermost, because portals render at its position in the tree.
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <JotaiProvider store={store}>
          <I18nextProvider i18n={i18n}>
            <PaperProvider
              theme={isDark ? darkTheme : lightTheme}
              settings={paperSettings}
            >
              <StatusBar barStyle={isDark ? "light-content" : "dark-content"} />
              {children}
            </PaperProvider>
          </I18nextProvider>
        </JotaiProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
