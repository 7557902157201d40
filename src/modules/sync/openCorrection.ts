import type { SyncEntry } from "../../domain/sync/syncEntry";
import type { AppNavigation } from "../../shared/navigation/useAppNavigation";

/** Opens the screen on which the farmer can remove the cause of a refusal. */
export function openCorrection(
  navigation: AppNavigation,
  { kind, id, pendingWrite }: SyncEntry,
): void {
  const data = pendingWrite?.data;
  if (pendingWrite?.refusal?.code === "field_limit_reached") {
    navigation.popTo("Tabs", { screen: "Fields" });
  } else if (kind === "field") {
    navigation.navigate("FieldEditor", { fieldId: id });
  } else if (kind === "budget_entry") {
    navigation.navigate("BudgetEntry", { entryId: id });
  } else if (kind === "product") {
    navigation.navigate("BudgetProducts");
  } else if (data && "photos" in data) {
    navigation.navigate("NoteEditor", { fieldId: data.fieldId, noteId: id });
  }
}
