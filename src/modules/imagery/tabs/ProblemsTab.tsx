import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type ScrollView } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import type { Observation } from "../../../domain/imagery/observations";
import { Crossfade } from "../../../shared/components/Crossfade";
import { spacing } from "../../../shared/styles/tokens";
import type { CalendarDate } from "../../../shared/utils/dates";
import { playHaptic } from "../../../shared/utils/haptics";
import { ImageryLayout, type ImageryTabProps } from "../components/ImageryLayout";
import { MISSING_VALUE } from "../components/useFormatIndex";
import { ZoneCards } from "../components/ZoneCards";
import { ZoneMap } from "../components/ZoneMap";

export function ProblemsTab(tabProps: ImageryTabProps) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [selection, setSelection] = useState<{ date: CalendarDate; zoneIndex: number }>();

  function showZone({ date }: Observation, zoneIndex: number) {
    playHaptic("selection");
    setSelection({ date, zoneIndex });
    scrollViewRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
  }

  function formatZoneCount({ problemZones, zoneLimitation }: Observation): string {
    if (zoneLimitation) return MISSING_VALUE;
    const count = problemZones.length;
    return count === 0 ? t("imagery.problems.noZone") : t("imagery.problems.zoneCount", { count });
  }

  return (
    <ImageryLayout
      {...tabProps}
      scrollViewRef={scrollViewRef}
      renderMap={({ field, observation }) => (
        <ZoneMap
          field={field}
          observation={observation}
          selectedZone={
            selection?.date === observation.date
              ? observation.problemZones[selection.zoneIndex]
              : undefined
          }
          onSelectZone={(zoneIndex) => showZone(observation, zoneIndex)}
          onClearSelection={() => setSelection(undefined)}
        />
      )}
      renderDetails={({ field, observation }) => (
        <Crossfade contentKey={observation.date} style={styles.cards}>
          <ZoneCards
            field={field}
            observation={observation}
            onSelectZone={(zoneIndex) => showZone(observation, zoneIndex)}
          />
        </Crossfade>
      )}
      formatStripValue={formatZoneCount}
    />
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
});
