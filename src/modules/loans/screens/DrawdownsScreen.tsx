import { useTranslation } from "react-i18next";

import { useDrawdowns } from "../../../domain/loans/useDrawdowns";
import { useFormatBalance } from "../../../domain/settings/useFormatBalance";
import { AppBar } from "../../../shared/components/AppBar";
import { ListGroup } from "../../../shared/components/ListGroup";
import { PagedList } from "../../../shared/components/PagedList";
import { Screen } from "../../../shared/components/Screen";
import { StateView } from "../../../shared/components/StateView";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import type { ScreenProps } from "../../../shared/navigation/routes";
import { AmountListItem } from "../components/AmountListItem";
import { LoanIcon } from "../components/LoanIcon";

export function DrawdownsScreen({ navigation }: ScreenProps<"Drawdowns">) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const formatBalance = useFormatBalance();
  const query = useDrawdowns();

  return (
    <Screen isScrollable={false} header={<AppBar title={t("loans.drawdowns.title")} />}>
      <PagedList
        query={query}
        empty={
          <StateView
            icon="receipt"
            tone="info"
            title={t("loans.drawdowns.emptyTitle")}
            message={t("loans.drawdowns.emptyMessage")}
            action={{
              variant: "secondary",
              label: t("loans.result.backToBank"),
              onPress: () => navigation.popTo("MyBank"),
            }}
          />
        }
        renderItem={(drawdown) => (
          <ListGroup>
            <AmountListItem
              leading={<LoanIcon purpose={drawdown.purpose} />}
              title={t(`loans.products.${drawdown.purpose}`)}
              subtitle={formatTimestamp(drawdown.createdAt)}
              amount={formatBalance(drawdown.amount)}
              detail={{ label: t("loans.result.reference"), value: drawdown.reference }}
              onPress={() => navigation.navigate("DrawdownResult", { drawdownId: drawdown.id })}
            />
          </ListGroup>
        )}
      />
    </Screen>
  );
}
