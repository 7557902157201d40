import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Field } from "../../../domain/fields/useFields";
import { filterByRange, type DateRange } from "../../../domain/imagery/comparison";
import { listHealthPoints } from "../../../domain/imagery/observations";
import { useImageryOfFields } from "../../../domain/imagery/useFieldImagery";
import { AppText } from "../../../shared/components/AppText";
import { Card } from "../../../shared/components/Card";
import { Divider } from "../../../shared/components/Divider";
import { QueryView } from "../../../shared/components/QueryView";
import { Skeleton } from "../../../shared/components/Skeleton";
import { useIsShortWindow } from "../../../shared/hooks/useIsShortWindow";
import { radii, spacing } from "../../../shared/styles/tokens";
import type { CalendarDate } from "../../../shared/utils/dates";
import { ComparisonRow } from "./ComparisonRow";
import { IndexChart } from "./IndexChart";
import { useFormatIndex } from "./useFormatIndex";

const CHART_HEIGHT = 250;
// Leaves room for the values under the chart while it is touched.
const SHORT_CHART_HEIGHT = 200;
const SKELETON_HEIGHT = 400;

export function ComparisonChart({ fields, range }: { fields: Field[]; range: DateRange }) {
  const { t } = useTranslation();
  const formatIndex = useFormatIndex();
  const isShortWindow = useIsShortWindow();
  const query = useImageryOfFields(fields);
  const [touchedDate, setTouchedDate] = useState<CalendarDate | null>(null);
  const series = (query.data ?? []).map(({ field, observations }) => ({
    label: field.name,
    points: listHealthPoints(filterByRange(observations, range)),
  }));
  const dates = series.flatMap(({ points }) => points.map(({ date }) => date)).sort();
  const selectedDate = dates.find((date) => date === touchedDate) ?? dates.at(-1);
  const readoutRange = { ...range, endDate: selectedDate ?? range.endDate };

  return (
    <QueryView query={query} skeleton={<Skeleton height={SKELETON_HEIGHT} radius={radii.card} />}>
      {(imageryStates) => (
        <Card style={styles.card}>
          {selectedDate ? (
            <IndexChart
              series={series}
              height={isShortWindow ? SHORT_CHART_HEIGHT : CHART_HEIGHT}
              formatValue={formatIndex}
              selectedDate={selectedDate}
              onSelectDate={setTouchedDate}
            />
          ) : (
            <AppText color="textSecondary" align="center" style={styles.emptyMessage}>
              {t("imagery.compare.emptyRange")}
            </AppText>
          )}
          <View>
            {imageryStates.map((imagery, index) => (
              <Fragment key={imagery.field.id}>
                <Divider />
                <ComparisonRow
                  imagery={imagery}
                  seriesIndex={index}
                  observation={filterByRange(imagery.observations, readoutRange).at(-1)}
                />
              </Fragment>
            ))}
          </View>
        </Card>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: 0 },
  emptyMessage: { paddingTop: spacing.xxxl, paddingBottom: spacing.xxxl + spacing.lg },
});
