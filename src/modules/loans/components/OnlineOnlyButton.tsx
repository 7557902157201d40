import { useTranslation } from "react-i18next";

import { Button, type ButtonProps } from "../../../shared/components/Button";
import { Footnote } from "../../../shared/components/Footnote";

/** A footer action that is disabled, with the reason, while the bank is unreachable. */
export function OnlineOnlyButton({
  isBankReachable,
  ...buttonProps
}: ButtonProps & { isBankReachable: boolean }) {
  const { t } = useTranslation();
  if (isBankReachable) return <Button {...buttonProps} />;
  return (
    <>
      <Footnote icon="information-circle-outline">{t("loans.connectionRequired")}</Footnote>
      <Button {...buttonProps} icon="cloud-offline-outline" isDisabled />
    </>
  );
}
