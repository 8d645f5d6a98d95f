import { NavigationContainer } from "@react-navigation/native";
import { render } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { PaperProvider } from "react-native-paper";

import { i18n } from "../../src/core/i18n/i18n";
import { DialogHost } from "../../src/ui/DialogHost";
import { lightTheme } from "../../src/ui/theme/theme";

export function renderWithTheme(element) {
  return render(
    <I18nextProvider i18n={i18n}>
      <PaperProvider theme={lightTheme}>
        <NavigationContainer>
          <DialogHost>{element}</DialogHost>
        </NavigationContainer>
      </PaperProvider>
    </I18nextProvider>,
  );
}
