import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useLeaveSignIn } from "../../../domain/auth/useLeaveSignIn";
import { signOut } from "../../../domain/session/sessionLifecycle";
import { ConfirmDialog } from "../../../shared/components/ConfirmDialog";
import { IconTile } from "../../../shared/components/IconTile";
import { ListGroup } from "../../../shared/components/ListGroup";
import { ListItem } from "../../../shared/components/ListItem";

export function SignOutRow() {
  const { t } = useTranslation();
  const { goToHome } = useLeaveSignIn();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmSignOut() {
    goToHome();
    void signOut();
  }

  return (
    <>
      <ListGroup>
        <ListItem
          title={t("settings.signOut")}
          titleColor="danger"
          leading={<IconTile icon="log-out-outline" tone="danger" />}
          actionIcon={null}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      {isConfirming && (
        <ConfirmDialog
          title={t("settings.signOutTitle")}
          message={t("settings.signOutMessage")}
          confirmLabel={t("settings.signOut")}
          onConfirm={confirmSignOut}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
