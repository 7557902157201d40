import { useTranslation } from "react-i18next";

import { usePolicies } from "../../../domain/insurance/usePolicies";
import { AppBar } from "../../../shared/components/AppBar";
import { QueryView } from "../../../shared/components/QueryView";
import { Screen } from "../../../shared/components/Screen";
import { ListSkeleton, Skeleton } from "../../../shared/components/Skeleton";
import { StateView } from "../../../shared/components/StateView";
import type { ScreenProps } from "../../../shared/navigation/routes";
import { radii } from "../../../shared/styles/tokens";
import { PolicyDetails } from "../components/PolicyDetails";

export function PolicyDetailScreen({ navigation, route }: ScreenProps<"PolicyDetail">) {
  const { t } = useTranslation();
  const query = usePolicies();

  return (
    <Screen header={<AppBar title={t("insurance.detailTitle")} />} onRefresh={query.refetch}>
      <QueryView
        query={query}
        skeleton={
          <>
            <Skeleton height={128} radius={radii.balanceCard} />
            <Skeleton height={82} radius={radii.card} />
            <ListSkeleton />
          </>
        }
      >
        {(policies) => {
          const policy = policies.find(({ id }) => id === route.params.policyId);
          if (policy) return <PolicyDetails policy={policy} />;
          return (
            <StateView
              icon="shield-outline"
              tone="neutral"
              title={t("insurance.notFoundTitle")}
              message={t("insurance.notFoundMessage")}
              action={{ label: t("insurance.backToPolicies"), onPress: navigation.goBack }}
            />
          );
        }}
      </QueryView>
    </Screen>
  );
}
