import { useTranslation } from "react-i18next";

import { useCardLoan } from "../../../domain/cardLoan/useCardLoan";
import { AppBar } from "../../../shared/components/AppBar";
import { Button } from "../../../shared/components/Button";
import { Footnote } from "../../../shared/components/Footnote";
import { HeroHeader } from "../../../shared/components/HeroHeader";
import { QueryView } from "../../../shared/components/QueryView";
import { Screen } from "../../../shared/components/Screen";
import { ListSkeleton, Skeleton } from "../../../shared/components/Skeleton";
import { StateView } from "../../../shared/components/StateView";
import { useRefreshAction } from "../../../shared/hooks/useRefreshAction";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import type { ScreenProps } from "../../../shared/navigation/routes";
import { radii } from "../../../shared/styles/tokens";
import { NearestMerchants } from "../../merchants/components/NearestMerchants";
import { INPUT_CARD_HEIGHT, InputCard } from "../components/InputCard";
import { LimitBreakdown } from "../components/LimitBreakdown";

const CARD_OVERLAP = 120;

export function CardLoanScreen({ navigation }: ScreenProps<"CardLoan">) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const query = useCardLoan();
  const refreshAction = useRefreshAction(query);
  const showsCard = query.isPending || Boolean(query.data);

  return (
    <Screen
      onRefresh={query.refetch}
      hero={
        <HeroHeader overlap={showsCard ? CARD_OVERLAP : 0}>
          <AppBar variant="hero" title={t("common.modules.card_loan")} action={refreshAction} />
        </HeroHeader>
      }
      footer={
        <Button
          icon="map-outline"
          label={t("cardLoan.findMerchants")}
          onPress={() => navigation.navigate("MerchantMap")}
        />
      }
    >
      <QueryView
        query={query}
        skeleton={
          <>
            <Skeleton height={INPUT_CARD_HEIGHT} radius={radii.balanceCard} />
            <ListSkeleton />
          </>
        }
        empty={
          <StateView
            icon="card"
            tone="warning"
            title={t("cardLoan.emptyTitle")}
            message={t("cardLoan.emptyMessage")}
            action={{
              variant: "secondary",
              label: t("cardLoan.emptyAction"),
              onPress: () => navigation.navigate("Contact", { moduleId: "card_loan" }),
            }}
          />
        }
      >
        {(cardLoan) => (
          <>
            <InputCard availableLimit={cardLoan.availableLimit} />
            <LimitBreakdown cardLoan={cardLoan} />
            <Footnote icon="time-outline">
              {t("common.lastUpdated", { time: formatTimestamp(cardLoan.syncedAt) })}
            </Footnote>
            <NearestMerchants />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
