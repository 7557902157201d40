import { Linking } from "react-native";

import { i18n } from "../../shared/i18n/i18n";
import { showToast } from "../../shared/utils/toast";

/** Opens the dialler with `phone`. A device that cannot call shows the number instead. */
export function dialPhoneNumber(phone: string): void {
  Linking.openURL(`tel:${phone.replace(/[^\d+]/g, "")}`).catch(() =>
    showToast("error", i18n.t("contact.callCenter.dialFailed", { phone })),
  );
}
