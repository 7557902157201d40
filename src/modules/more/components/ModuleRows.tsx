import { clsx } from "clsx";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useCardLoan } from "../../../domain/cardLoan/useCardLoan";
import { groupPolicies } from "../../../domain/insurance/groupPolicies";
import { usePolicies } from "../../../domain/insurance/usePolicies";
import { useHasAccess } from "../../../domain/session/sessionStore";
import { useFormatBalance } from "../../../domain/settings/useFormatBalance";
import { IconTile } from "../../../shared/components/IconTile";
import { ListItem } from "../../../shared/components/ListItem";
import { LockBadge } from "../../../shared/components/LockBadge";
import { APP_MODULES } from "../../../shared/navigation/appModules";
import type { ModuleId } from "../../../shared/navigation/moduleIds";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";
import { getIstanbulDate } from "../../../shared/utils/dates";

interface ModuleRowProps {
  moduleId: Exclude<ModuleId, "fields" | "budget" | "markets">;
  /** Replaces the module's description. */
  summary?: string;
}

export function ModuleRow({ moduleId, summary }: ModuleRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { icon, tone, access, openModule } = APP_MODULES[moduleId];
  const isLocked = !useHasAccess(access);
  const title = t(`common.modules.${moduleId}`);
  const subtitle = summary ?? t(`more.descriptions.${moduleId}`);

  return (
    <ListItem
      title={title}
      subtitle={subtitle}
      accessibilityLabel={clsx(
        `${title}: ${subtitle}`,
        isLocked && `(${t("common.signInRequired")})`,
      )}
      leading={
        <View>
          <IconTile icon={icon} tone={tone} />
          {isLocked && <LockBadge />}
        </View>
      }
      onPress={() => openModule(navigation)}
    />
  );
}

export function CardLoanRow() {
  const { t } = useTranslation();
  const formatBalance = useFormatBalance();
  const cardLoan = useCardLoan().data;
  if (!cardLoan) return <ModuleRow moduleId="card_loan" />;

  // Whole lira, rounded down, fit the row at every text size.
  const roundedLimit = Math.floor(cardLoan.availableLimit / 100) * 100;
  const amount = formatBalance(roundedLimit, { fractionDigits: 0 });
  return <ModuleRow moduleId="card_loan" summary={t("more.availableLimit", { amount })} />;
}

export function InsuranceRow() {
  const { t } = useTranslation();
  const count = groupPolicies(usePolicies().data ?? [], getIstanbulDate()).inForce.length;
  return (
    <ModuleRow
      moduleId="insurance"
      summary={count ? t("more.activePolicies", { count }) : undefined}
    />
  );
}
