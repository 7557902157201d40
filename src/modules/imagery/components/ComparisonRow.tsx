import { useTranslation } from "react-i18next";
import Svg from "react-native-svg";

import type { Observation } from "../../../domain/imagery/observations";
import type { ImageryState } from "../../../domain/imagery/useFieldImagery";
import { AppText } from "../../../shared/components/AppText";
import { SeriesPath } from "../../../shared/components/chart/SeriesPath";
import { ListItem } from "../../../shared/components/ListItem";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { useFormatIndex } from "./useFormatIndex";

const KEY_WIDTH = 48;
const KEY_HEIGHT = 16;

interface ComparisonRowProps {
  imagery: ImageryState;
  seriesIndex: number;
  /** The field's last observation up to the selected date. */
  observation: Observation | undefined;
}

/** A field's legend entry and its value in the readout. */
export function ComparisonRow({ imagery, seriesIndex, observation }: ComparisonRowProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const formatIndex = useFormatIndex();
  const { field, query, status, observations } = imagery;
  const centerY = KEY_HEIGHT / 2;

  function describeValue(): string {
    if (observation) return formatDate(observation.date, "short").replace(" ", "\u00a0");
    if (observations.length > 0) return t("imagery.compare.noImage");
    if (status === "not_synced") return t("fieldDetail.unsynced.pending.title");
    if (status) return t(`imagery.empty.${status}.title`);
    return t(query.isPending ? "common.loading" : "common.states.errorTitle");
  }

  return (
    <ListItem
      leading={
        <Svg aria-hidden width={KEY_WIDTH} height={KEY_HEIGHT}>
          <SeriesPath
            seriesIndex={seriesIndex}
            points={[
              [2, centerY],
              [KEY_WIDTH - 2, centerY],
            ]}
            markerPoints={[[KEY_WIDTH / 2, centerY]]}
          />
        </Svg>
      }
      title={field.name}
      subtitle={`${t(`crops.names.${field.crop}`)} · ${describeValue()}`}
      trailing={
        <AppText variant="title3" isTabular>
          {formatIndex(observation?.healthIndex)}
        </AppText>
      }
    />
  );
}
