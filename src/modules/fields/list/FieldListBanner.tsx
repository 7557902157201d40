import { useTranslation } from "react-i18next";

import { refreshFields } from "../../../domain/fields/refreshFields";
import { useFields, type Field } from "../../../domain/fields/useFields";
import { useFieldHealth } from "../../../domain/imagery/useFieldHealth";
import { useHasAccess } from "../../../domain/session/sessionStore";
import { Banner } from "../../../shared/components/Banner";
import { useIsOnline } from "../../../shared/hooks/useIsOnline";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";

/** The most important reason why the list is not current, or nothing. */
export function FieldListBanner({ defaultField }: { defaultField: Field }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const isSignedIn = useHasAccess("signedIn");
  const hasRefusedField = useFields().some(({ syncStatus }) => syncStatus === "refused");
  const { status } = useFieldHealth(defaultField);

  if (hasRefusedField) {
    return (
      <Banner
        tone="danger"
        icon="alert-circle"
        title={t("fields.banners.refused")}
        action={{
          label: t("fields.banners.review"),
          onPress: () => navigation.navigate("SyncStatus"),
        }}
      />
    );
  }
  if (!isOnline) {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline"
        title={t("common.states.offlineTitle")}
        message={t("fields.banners.offline")}
      />
    );
  }
  if (!isSignedIn) {
    return (
      <Banner
        tone="warning"
        icon="lock-closed"
        title={t("common.states.signInTitle")}
        action={{ label: t("common.signIn"), onPress: () => navigation.navigate("SignIn") }}
      />
    );
  }
  if (status !== "unknown") return null;
  return (
    <Banner
      tone="warning"
      icon="alert-circle"
      title={t("fields.banners.healthFailed")}
      action={{ label: t("common.refresh"), onPress: refreshFields }}
    />
  );
}
