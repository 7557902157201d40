import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { computePolicyTerm } from "../../../domain/insurance/computePolicyTerm";
import type { Policy } from "../../../domain/insurance/usePolicies";
import { AppText } from "../../../shared/components/AppText";
import { Card } from "../../../shared/components/Card";
import { Icon } from "../../../shared/components/Icon";
import { IconTile } from "../../../shared/components/IconTile";
import { Touchable } from "../../../shared/components/Touchable";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { spacing } from "../../../shared/styles/tokens";
import { getIstanbulDate } from "../../../shared/utils/dates";
import { PolicyStatus } from "./PolicyStatus";

const TYPE_TILES = {
  life: { icon: "heart", tone: "tertiary" },
  non_life: { icon: "shield-checkmark", tone: "info" },
} as const;

export function PolicyCard({ policy, onPress }: { policy: Policy; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <Touchable onPress={onPress}>
      <Card style={styles.card}>
        <View style={styles.header}>
          <IconTile {...TYPE_TILES[policy.type]} />
          <View style={styles.titles}>
            <AppText weight="semibold">{policy.product}</AppText>
            <View style={styles.subtitle}>
              <AppText variant="label" color="textSecondary">
                {t(`insurance.types.${policy.type}`)}
                {" · "}
              </AppText>
              <AppText variant="label" color="textSecondary" style={styles.policyNo}>
                {policy.policyNo}
              </AppText>
            </View>
          </View>
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        </View>
        <PolicyStatus term={computePolicyTerm(policy, getIstanbulDate())} />
        <AppText variant="label" color="textSecondary">
          {formatDate(policy.startDate, "medium")} – {formatDate(policy.endDate, "medium")}
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md, marginBottom: spacing.xs },
  titles: { flex: 1 },
  // The number moves to the next line whole, instead of breaking at its hyphen.
  subtitle: { flexDirection: "row", flexWrap: "wrap" },
  policyNo: { flexShrink: 1 },
});
