import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import type { ImportCandidate } from "../../../domain/fieldImport/importCandidates";
import { AppMap } from "../../../shared/components/map/AppMap";
import { radii } from "../../../shared/styles/tokens";
import { computeBounds } from "../../../shared/utils/geometry";
import { BOUNDARY_STYLES } from "../../fields/components/boundaryStyles";

const WINDOW_HEIGHT_RATIO = 0.25;
const MARGIN_RATIO = 0.15;

interface CandidateMapProps {
  candidates: ImportCandidate[];
  selectedIds: string[];
}

export function CandidateMap({ candidates, selectedIds }: CandidateMapProps) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const points = candidates.flatMap(({ polygon }) => polygon);
  return (
    <AppMap
      accessibilityLabel={t("fieldImport.map")}
      mapType="satellite"
      isInteractive={false}
      initialBounds={computeBounds(points, MARGIN_RATIO)}
      shapes={candidates.map(({ id, polygon }) => ({
        id,
        points: polygon,
        ...BOUNDARY_STYLES[selectedIds.includes(id) ? "active" : "inactive"],
      }))}
      style={{ height: height * WINDOW_HEIGHT_RATIO, borderRadius: radii.card }}
    />
  );
}
