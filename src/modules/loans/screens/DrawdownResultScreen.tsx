import { useTranslation } from "react-i18next";

import { useDrawdown } from "../../../domain/loans/useDrawdowns";
import { useShareReceipt } from "../../../domain/loans/useShareReceipt";
import { useFormatBalance } from "../../../domain/settings/useFormatBalance";
import { AppBar } from "../../../shared/components/AppBar";
import { Button } from "../../../shared/components/Button";
import { Footnote } from "../../../shared/components/Footnote";
import { KeyValueRow } from "../../../shared/components/KeyValueRow";
import { ListGroup } from "../../../shared/components/ListGroup";
import { QueryView } from "../../../shared/components/QueryView";
import { Screen } from "../../../shared/components/Screen";
import type { ScreenProps } from "../../../shared/navigation/routes";
import { DrawdownResultHero } from "../components/DrawdownResultHero";
import { HeroAmountSkeleton } from "../components/HeroAmountCard";

export function DrawdownResultScreen({ navigation, route }: ScreenProps<"DrawdownResult">) {
  const { t } = useTranslation();
  const formatBalance = useFormatBalance();
  const query = useDrawdown(route.params.drawdownId);
  const sharing = useShareReceipt();
  const drawdown = query.data;

  // A drawdown never changes, so a cached one is shown without an offline banner.
  if (!drawdown) {
    return (
      <Screen header={<AppBar title={t("loans.receipt.title")} />}>
        <QueryView query={query} skeleton={<HeroAmountSkeleton />}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }

  return (
    <Screen
      hero={<DrawdownResultHero drawdown={drawdown} />}
      footer={
        <Button label={t("loans.result.backToBank")} onPress={() => navigation.popTo("MyBank")} />
      }
    >
      <ListGroup>
        <KeyValueRow isIdentifier label={t("loans.result.reference")} value={drawdown.reference} />
        <KeyValueRow
          label={t("loans.result.product")}
          value={t(`loans.products.${drawdown.purpose}`)}
        />
        <KeyValueRow label={t("loans.result.account")} value={drawdown.accountName} />
        <KeyValueRow
          label={t("loans.result.balanceAfter")}
          value={formatBalance(drawdown.accountBalanceAfter)}
        />
        <KeyValueRow
          label={t("loans.result.remainingAfter")}
          value={formatBalance(drawdown.offerRemainingAfter)}
        />
      </ListGroup>
      {drawdown.offerRemainingAfter === 0 && (
        <Footnote icon="checkmark-done">{t("loans.offer.used")}</Footnote>
      )}
      <Button
        variant="secondary"
        icon="share-outline"
        label={t("loans.result.share")}
        isLoading={sharing.isPending}
        onPress={() => sharing.mutate(drawdown)}
      />
    </Screen>
  );
}
