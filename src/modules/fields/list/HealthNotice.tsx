import { useTranslation } from "react-i18next";

import { useFields } from "../../../domain/fields/useFields";
import { useHealthQuery } from "../../../domain/imagery/useFieldHealth";
import { useHasAccess } from "../../../domain/session/sessionStore";
import { Banner } from "../../../shared/components/Banner";
import { Footnote } from "../../../shared/components/Footnote";
import { StaleDataBanner } from "../../../shared/components/StaleDataBanner";
import { useFormatters } from "../../../shared/i18n/useFormatters";

/** Says that the list's health values are missing, or how old they are when not current. */
export function HealthNotice() {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const isSignedIn = useHasAccess("signedIn");
  const query = useHealthQuery();
  const hasSyncedField = useFields().some(({ syncStatus }) => syncStatus === "synced");

  // Without a session, `SyncBanner` already gives the reason and the action.
  if (!isSignedIn) {
    const time = formatTimestamp(query.dataUpdatedAt);
    return (
      query.data && <Footnote icon="time-outline">{t("common.lastUpdated", { time })}</Footnote>
    );
  }
  if (query.data || !query.error) return <StaleDataBanner query={query} />;
  if (!hasSyncedField) return null;
  return (
    <Banner
      tone="warning"
      icon="alert-circle"
      title={t("fields.healthFailed")}
      action={{ label: t("common.refresh"), onPress: query.refetch }}
    />
  );
}
