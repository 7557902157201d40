import { Fragment } from "react";
import { useTranslation } from "react-i18next";

import { groupPolicies, POLICY_GROUPS } from "../../../domain/insurance/groupPolicies";
import { usePolicies, type Policy } from "../../../domain/insurance/usePolicies";
import { AppBar } from "../../../shared/components/AppBar";
import { QueryView } from "../../../shared/components/QueryView";
import { Screen } from "../../../shared/components/Screen";
import { SectionHeader } from "../../../shared/components/SectionHeader";
import { Skeleton } from "../../../shared/components/Skeleton";
import { StateView } from "../../../shared/components/StateView";
import { useRefreshAction } from "../../../shared/hooks/useRefreshAction";
import type { ScreenProps } from "../../../shared/navigation/routes";
import { radii } from "../../../shared/styles/tokens";
import { getIstanbulDate } from "../../../shared/utils/dates";
import { PolicyCard } from "../components/PolicyCard";
import { PolicySummary } from "../components/PolicySummary";

export function InsuranceScreen({ navigation }: ScreenProps<"Insurance">) {
  const { t } = useTranslation();
  const query = usePolicies();
  const refreshAction = useRefreshAction(query);

  function renderPolicies(policies: Policy[]) {
    const groups = groupPolicies(policies, getIstanbulDate());
    return (
      <>
        <PolicySummary policies={groups.inForce} />
        {POLICY_GROUPS.filter((group) => groups[group].length > 0).map((group) => (
          <Fragment key={group}>
            <SectionHeader title={t(`insurance.groups.${group}`)} />
            {groups[group].map((policy) => (
              <PolicyCard
                key={policy.id}
                policy={policy}
                onPress={() => navigation.navigate("PolicyDetail", { policyId: policy.id })}
              />
            ))}
          </Fragment>
        ))}
      </>
    );
  }

  return (
    <Screen
      onRefresh={query.refetch}
      header={<AppBar title={t("common.modules.insurance")} action={refreshAction} />}
    >
      <QueryView
        query={query}
        skeleton={
          <>
            <Skeleton height={156} radius={radii.balanceCard} />
            <Skeleton width="55%" height={20} />
            <Skeleton height={162} radius={radii.card} />
            <Skeleton height={162} radius={radii.card} />
          </>
        }
        empty={
          <StateView
            icon="shield-checkmark"
            tone="info"
            title={t("insurance.emptyTitle")}
            message={t("insurance.emptyMessage")}
            action={{
              variant: "secondary",
              label: t("insurance.writeToUs"),
              onPress: () => navigation.navigate("Contact", { moduleId: "insurance" }),
            }}
          />
        }
      >
        {renderPolicies}
      </QueryView>
    </Screen>
  );
}
