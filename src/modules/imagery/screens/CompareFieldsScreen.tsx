import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useFields } from "../../../domain/fields/useFields";
import { getRecentRange, MIN_COMPARED_FIELD_COUNT } from "../../../domain/imagery/comparison";
import { refreshImagery } from "../../../domain/imagery/useFieldImagery";
import { AppBar } from "../../../shared/components/AppBar";
import { Screen } from "../../../shared/components/Screen";
import { StateView } from "../../../shared/components/StateView";
import type { ScreenProps } from "../../../shared/navigation/routes";
import { ComparisonChart } from "../components/ComparisonChart";
import { DateRangePicker, DEFAULT_MONTH_COUNT } from "../components/DateRangePicker";
import { ExplanationCard } from "../components/ExplanationCard";
import { FieldPicker } from "../components/FieldPicker";

export function CompareFieldsScreen({ navigation }: ScreenProps<"CompareFields">) {
  const { t } = useTranslation();
  const fields = useFields();
  const [range, setRange] = useState(() => getRecentRange(DEFAULT_MONTH_COUNT));
  const [pickedIds, setPickedIds] = useState<string[] | null>(null);
  // In the order of picking, so that adding a field keeps the other lines' styles.
  const selectedFields =
    pickedIds?.flatMap((id) => fields.filter((field) => field.id === id)) ??
    fields.slice(0, MIN_COMPARED_FIELD_COUNT);
  const header = <AppBar title={t("imagery.compare.title")} subtitle={t("imagery.health.index")} />;

  if (fields.length < MIN_COMPARED_FIELD_COUNT) {
    return (
      <Screen header={header}>
        <StateView
          icon="mci:compare-horizontal"
          title={t("imagery.compare.tooFewFieldsTitle")}
          message={t("imagery.compare.tooFewFieldsMessage")}
          action={{
            icon: "add",
            label: t("fields.addField"),
            onPress: () => navigation.navigate("FieldEditor"),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} onRefresh={refreshImagery}>
      <FieldPicker
        fields={fields}
        selectedIds={selectedFields.map(({ id }) => id)}
        onChange={setPickedIds}
      />
      <DateRangePicker range={range} onChange={setRange} />
      {selectedFields.length < MIN_COMPARED_FIELD_COUNT ? (
        <ExplanationCard
          icon="mci:compare-horizontal"
          tone="info"
          title={t("imagery.compare.selectTitle")}
          message={t("imagery.compare.selectMessage")}
        />
      ) : (
        <ComparisonChart fields={selectedFields} range={range} />
      )}
    </Screen>
  );
}
