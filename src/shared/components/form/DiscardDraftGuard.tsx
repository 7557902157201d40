import { usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAppNavigation } from "../../navigation/useAppNavigation";
import { ConfirmDialog } from "../ConfirmDialog";

interface DiscardDraftGuardProps {
  hasDraft: boolean;
  onDiscard: () => void;
}

/** Asks before a close button, back gesture or Android back leaves a form with unsaved changes. */
export function DiscardDraftGuard({ hasDraft, onDiscard }: DiscardDraftGuardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasDraft, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (blockedAction && !hasDraft) navigation.dispatch(blockedAction);
  }, [blockedAction, hasDraft, navigation]);

  if (!blockedAction || !hasDraft) return null;
  return (
    <ConfirmDialog
      title={t("common.discardDraft.title")}
      message={t("common.discardDraft.message")}
      confirmLabel={t("common.discardDraft.confirm")}
      onConfirm={onDiscard}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
