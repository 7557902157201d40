import type { LoanPurpose } from "../../../domain/loans/loanRules";
import type { IconName } from "../../../shared/components/Icon";
import { IconTile } from "../../../shared/components/IconTile";
import type { Tone } from "../../../shared/styles/colors";

const PURPOSE_ICONS: Record<LoanPurpose, { icon: IconName; tone: Tone }> = {
  working_capital: { icon: "mci:barley", tone: "warning" },
  machinery: { icon: "mci:tractor", tone: "tertiary" },
  livestock: { icon: "mci:cow", tone: "tertiary" },
  irrigation: { icon: "mci:sprinkler-variant", tone: "info" },
  greenhouse: { icon: "mci:greenhouse", tone: "primary" },
  land: { icon: "mci:land-fields", tone: "primary" },
};

/** `purpose` is null for a loan that was opened outside the app. */
export function LoanIcon({ purpose, size }: { purpose: LoanPurpose | null; size?: number }) {
  if (!purpose) return <IconTile icon="mci:bank" tone="tertiary" size={size} />;
  return <IconTile {...PURPOSE_ICONS[purpose]} size={size} />;
}
