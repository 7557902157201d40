import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "../../../shared/components/Button";
import { spacing } from "../../../shared/styles/tokens";

const COLLAPSED_ROW_COUNT = 5;

interface ExpandableRowsProps<Row> {
  rows: Row[];
  children: (visibleRows: Row[]) => ReactNode;
}

/** Renders the first rows of a report card, and the others on request. */
export function ExpandableRows<Row>({ rows, children }: ExpandableRowsProps<Row>) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  // A button in place of one row would save no space.
  if (isExpanded || rows.length <= COLLAPSED_ROW_COUNT + 1) return <>{children(rows)}</>;

  return (
    <>
      {children(rows.slice(0, COLLAPSED_ROW_COUNT))}
      <Button
        isCompact
        variant="text"
        icon="chevron-down"
        label={t("budget.report.showAllRows", { total: rows.length })}
        onPress={() => setIsExpanded(true)}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { marginVertical: -spacing.sm } });
