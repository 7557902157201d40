import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { getDeviceAdapters } from "../../shared/device/deviceAdapters";
import { useFormatters } from "../../shared/i18n/useFormatters";
import { showToast } from "../../shared/utils/toast";
import { useProfile } from "../session/sessionStore";
import { buildReceiptHtml } from "./buildReceiptHtml";
import type { Drawdown } from "./useDrawdowns";

export function useShareReceipt() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const profile = useProfile();
  return useMutation({
    mutationFn: (drawdown: Drawdown) =>
      getDeviceAdapters().sharing.sharePdf({
        name: `${drawdown.reference}.pdf`,
        html: buildReceiptHtml(drawdown, profile, t, formatters),
      }),
    onError: () => showToast("error", t("banking.shareFailed")),
  });
}
