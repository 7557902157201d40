import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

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

export function FieldsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const fields = useFields();
  const defaultField = useDefaultField();

  if (!defaultField) return <EmptyFields />;
  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader title={t("common.modules.fields")}>
          <Button
            isCompact
            icon="add"
            label={t("fields.addField")}
            onPress={() => navigation.navigate("FieldEditor")}
          />
        </TabHeader>
      }
    >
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
            <View style={styles.notices}>
              <SyncBanner />
              <HealthNotice />
            </View>
            <View style={styles.summary}>
              <FieldTotals fields={fields} color="textSecondary" style={styles.totals} />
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
  notices: { gap: spacing.sm },
  summary: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.xs,
  },
  totals: { flex: 1 },
  compare: { gap: spacing.xs, paddingHorizontal: 0 },
});
