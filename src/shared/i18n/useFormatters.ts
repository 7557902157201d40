import { useTranslation } from "react-i18next";

import { createFormatters, type Formatters } from "./formatters";

const FORMATTERS = { tr: createFormatters("tr"), en: createFormatters("en") };

export function useFormatters(): Formatters {
  const { i18n } = useTranslation();
  return i18n.language === "en" ? FORMATTERS.en : FORMATTERS.tr;
}
