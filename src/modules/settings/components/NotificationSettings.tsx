import { useTranslation } from "react-i18next";

import { useNotificationPermission } from "../../../domain/alerts/useNotificationPermission";
import { useProfile } from "../../../domain/session/sessionStore";
import { useUpdateProfile } from "../../../domain/settings/profileUpdates";
import { Banner } from "../../../shared/components/Banner";
import { Footnote } from "../../../shared/components/Footnote";
import { GroupLabel } from "../../../shared/components/GroupLabel";
import { IconTile } from "../../../shared/components/IconTile";
import { ListGroup } from "../../../shared/components/ListGroup";
import { useIsOnline } from "../../../shared/hooks/useIsOnline";
import { getErrorMessage } from "../../../shared/utils/getErrorMessage";
import { showToast } from "../../../shared/utils/toast";
import { SwitchRow } from "./SwitchRow";

const TOGGLES = [
  { name: "notifyStorm", icon: "thunderstorm", tone: "warning" },
  { name: "notifySpray", icon: "mci:spray-bottle", tone: "primary" },
  { name: "notifyDisease", icon: "mci:virus", tone: "tertiary" },
  { name: "notifyLoan", icon: "mci:bank", tone: "info" },
] as const;

function NotificationToggle({ name, icon, tone }: (typeof TOGGLES)[number]) {
  const { t } = useTranslation();
  const profile = useProfile();
  const isOnline = useIsOnline();
  const update = useUpdateProfile();
  const pendingValue = update.isPending ? update.variables[name] : undefined;

  return (
    <SwitchRow
      title={t(`settings.${name}`)}
      leading={<IconTile icon={icon} tone={tone} />}
      isOn={pendingValue ?? profile[name]}
      isDisabled={!isOnline}
      onChange={(isOn) =>
        update.mutate(
          { [name]: isOn },
          { onError: (error) => showToast("error", getErrorMessage(error, t)) },
        )
      }
    />
  );
}

export function NotificationSettings() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isMissing, requestPermission } = useNotificationPermission();

  return (
    <>
      <GroupLabel text={t("settings.notifications")} />
      {isMissing && (
        <Banner
          tone="warning"
          icon="notifications-off"
          title={t("alerts.permissionTitle")}
          message={t("alerts.permissionMessage")}
          action={{ label: t("alerts.allow"), onPress: requestPermission }}
        />
      )}
      <ListGroup>
        {TOGGLES.map((toggle) => (
          <NotificationToggle key={toggle.name} {...toggle} />
        ))}
      </ListGroup>
      {!isOnline && (
        <Footnote icon="cloud-offline-outline">{t("settings.needsConnection")}</Footnote>
      )}
    </>
  );
}
