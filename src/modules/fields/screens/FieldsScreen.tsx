import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { refreshFields } from "../../../domain/fields/refreshFields";
import { useDefaultField, useFields } from "../../../domain/fields/useFields";
import { Button } from "../../../shared/components/Button";
import { IconTile } from "../../../shared/components/IconTile";
import { ListGroup } from "../../../shared/components/ListGroup";
import { ListItem } from "../../../shared/components/ListItem";
import { PullToRefresh } from "../../../shared/components/PullToRefresh";
import { Screen } from "../../../shared/components/Screen";
import { TabHeader } from "../../../shared/components/TabHeader";
import { useAppNavigation } from "../../../shared/navigation/useAppNavigation";
import { sizes, spacing } from "../../../shared/styles/tokens";
import { SyncBanner } from "../../sync/components/SyncBanner";
import { FieldTotals } from "../components/FieldTotals";
import { EmptyFields } from "../list/EmptyFields";
import { FieldCard } from "../list/FieldCard";
import { HealthNotice } from "../list/HealthNotice";

// Below this window width, relative to the text size, the header takes two lines and scrolls away.
const MIN_FIXED_HEADER_WIDTH = 300;
const MIN_TOTALS_WIDTH = 140;

export function FieldsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const fields = useFields();
  const defaultField = useDefaultField();
  const { width, fontScale } = useWindowDimensions();
  const isHeaderFixed = width / fontScale >= MIN_FIXED_HEADER_WIDTH;

  if (!defaultField) return <EmptyFields />;
  const header = (
    <TabHeader title={t("common.modules.fields")}>
      <Button
        isCompact
        icon="add"
        label={t("fields.addField")}
        onPress={() => navigation.navigate("FieldEditor")}
      />
    </TabHeader>
  );
  return (
    <Screen isScrollable={false} header={isHeaderFixed && header}>
      <FlashList
        data={fields.filter((field) => field !== defaultField)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <FieldCard field={item} isDefault={false} />}
        refreshControl={<PullToRefresh onRefresh={refreshFields} />}
        // Otherwise a banner that appears in the header would be scrolled out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <>
            {!isHeaderFixed && <View style={styles.scrollingHeader}>{header}</View>}
            <View style={styles.notices}>
              <SyncBanner />
              <HealthNotice />
            </View>
            <View style={styles.summary}>
              <FieldTotals
                fields={fields}
                color="textSecondary"
                style={[styles.totals, { flexBasis: MIN_TOTALS_WIDTH * fontScale }]}
              />
              {fields.length > 1 && (
                <Button
                  variant="text"
                  icon="mci:compare-horizontal"
                  label={t("fields.compare")}
                  onPress={() => navigation.navigate("CompareFields")}
                  style={styles.compare}
                />
              )}
            </View>
            <FieldCard field={defaultField} isDefault />
          </>
        }
        ListFooterComponent={
          <ListGroup>
            <ListItem
              leading={<IconTile icon="mci:file-import" tone="info" />}
              title={t("fields.importFile")}
              subtitle={t("fields.importHint")}
              onPress={() => navigation.navigate("FieldImport")}
            />
          </ListGroup>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  scrollingHeader: { marginHorizontal: -spacing.lg },
  notices: { gap: spacing.sm },
  summary: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    columnGap: spacing.xs,
    alignItems: "center",
    paddingHorizontal: spacing.xs,
  },
  totals: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
  compare: { gap: spacing.xs, paddingHorizontal: 0 },
});
