import { useTranslation } from "react-i18next";

import type { ImportCandidate } from "../../../domain/fieldImport/importCandidates";
import { useProfile } from "../../../domain/session/sessionStore";
import { AppText } from "../../../shared/components/AppText";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import {
  computeBounds,
  computeCenter,
  computeDistanceMeters,
} from "../../../shared/utils/geometry";

const MAX_EXPECTED_DISTANCE_KM = 250;

/** What the farmer should know before saving a usable shape. */
export function CandidateNotices({ candidate }: { candidate: ImportCandidate }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { province, provinceCenter } = useProfile();
  const { polygon, duplicateOf, droppedHoleCount, isSimplified } = candidate;
  const center = computeCenter(computeBounds(polygon));
  const distanceKm = computeDistanceMeters(center, provinceCenter) / 1000;
  const notices = [
    duplicateOf !== null && t("fieldImport.notices.duplicate", { name: duplicateOf }),
    droppedHoleCount > 0 && t("fieldImport.notices.holes", { count: droppedHoleCount }),
    isSimplified && t("fieldImport.notices.simplified", { cornerCount: polygon.length }),
    distanceKm > MAX_EXPECTED_DISTANCE_KM &&
      t("fieldImport.notices.distant", { province, distance: formatNumber(distanceKm) }),
  ];

  return notices
    .filter((notice) => notice !== false)
    .map((notice) => (
      <AppText key={notice} variant="label" color="warning">
        {notice}
      </AppText>
    ));
}
