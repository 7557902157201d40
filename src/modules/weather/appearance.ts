export const SUITABILITY_APPEARANCE = {
  suitable: { tone: "primary", icon: "checkmark-circle" },
  caution: { tone: "warning", icon: "warning" },
  unsuitable: { tone: "danger", icon: "close-circle" },
  no_data: { tone: "neutral", icon: "help-circle" },
} as const;

export const RISK_APPEARANCE = {
  low: { tone: "primary", icon: "checkmark-circle" },
  medium: { tone: "warning", icon: "remove-circle" },
  high: { tone: "danger", icon: "warning" },
  no_data: { tone: "neutral", icon: "help-circle" },
} as const;
