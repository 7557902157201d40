import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { resources } from "./resources";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: typeof resources.tr;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: "tr",
  fallbackLng: "tr",
  initAsync: false,
  // React Native renders text, never markup.
  interpolation: { escapeValue: false },
});
