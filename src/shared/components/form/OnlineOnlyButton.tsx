import { AppText } from "../AppText";
import { Button, type ButtonProps } from "../Button";

// The footer does not scroll, and a larger reason would take the form's space.
const MAX_REASON_FONT_SCALE = 1.3;

interface OnlineOnlyButtonProps extends ButtonProps {
  isBankReachable: boolean;
  /** Says why the button is disabled. */
  offlineReason: string;
}

/** A footer action that is disabled, with the reason, while the bank is unreachable. */
export function OnlineOnlyButton({
  isBankReachable,
  offlineReason,
  ...buttonProps
}: OnlineOnlyButtonProps) {
  if (isBankReachable) return <Button {...buttonProps} />;
  return (
    <>
      <AppText
        variant="label"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={MAX_REASON_FONT_SCALE}
      >
        {offlineReason}
      </AppText>
      <Button {...buttonProps} icon="cloud-offline-outline" isDisabled />
    </>
  );
}
