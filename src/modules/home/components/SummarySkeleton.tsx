import { StyleSheet } from "react-native";

import { Card } from "../../../shared/components/Card";
import { ListSkeleton, Skeleton } from "../../../shared/components/Skeleton";
import { radii, spacing } from "../../../shared/styles/tokens";

/** The placeholder of the limit and weather cards. */
export function SummarySkeleton() {
  return (
    <>
      <Card style={styles.limitCard}>
        <Skeleton width="50%" />
        <Skeleton width="66%" height={36} />
        <Skeleton height={8} />
        <Skeleton width="26%" height={12} />
      </Card>
      <ListSkeleton rowCount={1} />
    </>
  );
}

const styles = StyleSheet.create({
  limitCard: { gap: 10, paddingHorizontal: spacing.xl, borderRadius: radii.balanceCard },
});
