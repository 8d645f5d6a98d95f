import { createInstance } from "i18next";

import { englishTranslation } from "./englishTranslation";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof englishTranslation };
  }
}

export const i18n = createInstance();

// The resources are bundled, so initialization completes before init returns.
i18n.init({
  lng: "en",
  fallbackLng: "en",
  resources: { en: { translation: englishTranslation } },
  initAsync: false,
  interpolation: {
    // Translations are rendered as native text, never as HTML.
    escapeValue: false,
    // "{{...}}" and "$t(...)" inside an interpolated value stay literal.
    skipOnVariables: true,
  },
});
