import type { NotificationTarget } from "../../shared/device/notifications";
import type { FieldDetailTab } from "../../shared/navigation/routes";
import type { AppNavigation } from "../../shared/navigation/useAppNavigation";

const FIELD_TABS: Record<string, FieldDetailTab> = {
  storm: "weather",
  frost: "weather",
  disease: "disease",
  problem_zone: "problems",
  spray_window: "operations",
};

/** Opens the screen behind a notification or an item of the Today card. */
export function openAlertTarget(
  navigation: Pick<AppNavigation, "navigate">,
  { kind, fieldId }: NotificationTarget,
): void {
  if (kind === "loan_status") navigation.navigate("LoanApplications");
  else if (kind === "instalment") navigation.navigate("MyBank");
  else if (fieldId) navigation.navigate("FieldDetail", { fieldId, tab: FIELD_TABS[kind] });
  else navigation.navigate("Tabs", { screen: "Fields" }, { pop: true });
}
