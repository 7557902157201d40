export const MODULE_IDS = [
  "card_loan",
  "banking",
  "fields",
  "budget",
  "markets",
  "insurance",
  "news",
  "useful_info",
  "contact",
] as const;

export type ModuleId = (typeof MODULE_IDS)[number];
