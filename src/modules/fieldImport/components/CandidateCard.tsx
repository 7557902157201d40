import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ImportCandidate } from "../../../domain/fieldImport/importCandidates";
import { AppText } from "../../../shared/components/AppText";
import { Card } from "../../../shared/components/Card";
import { Icon } from "../../../shared/components/Icon";
import { IconTile } from "../../../shared/components/IconTile";
import { Touchable } from "../../../shared/components/Touchable";
import { useFormatters } from "../../../shared/i18n/useFormatters";
import { createThemedStyles } from "../../../shared/styles/ThemeProvider";
import { spacing } from "../../../shared/styles/tokens";
import { FieldThumbnail } from "../../fields/components/FieldThumbnail";
import { CandidateNotices } from "./CandidateNotices";

const THUMBNAIL_SIZE = 56;
const SQUARE_METERS_PER_HECTARE = 10_000;

interface CandidateCardProps {
  candidate: ImportCandidate;
  isSelected: boolean;
  onToggle: () => void;
}

export function CandidateCard({ candidate, isSelected, onToggle }: CandidateCardProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatArea, formatNumber } = useFormatters();
  const { name, areaHa, error } = candidate;
  const texts = (
    <View style={styles.texts}>
      <AppText weight="semibold">{name}</AppText>
      {areaHa !== null && (
        <AppText variant="label" color="textSecondary">
          {/* In hectares, 495 m² would round up to the minimum. */}
          {error === "area_too_small"
            ? `${formatNumber(Math.floor(areaHa * SQUARE_METERS_PER_HECTARE))} m²`
            : formatArea(areaHa)}
        </AppText>
      )}
      {error ? (
        <AppText variant="label" color="danger">
          {t(`fieldImport.problems.${error}`)}
        </AppText>
      ) : (
        <CandidateNotices candidate={candidate} />
      )}
    </View>
  );

  if (error) {
    return (
      <Card accessible style={styles.card}>
        <IconTile icon="alert-circle" tone="danger" size={THUMBNAIL_SIZE} />
        {texts}
      </Card>
    );
  }
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onToggle}>
      <Card style={[styles.card, isSelected && styles.selected]}>
        <FieldThumbnail field={candidate} size={THUMBNAIL_SIZE} />
        {texts}
        <Icon
          name={isSelected ? "checkbox" : "square-outline"}
          size={26}
          color={isSelected ? "primary" : "borderStrong"}
        />
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    marginBottom: spacing.sm,
    padding: spacing.sm,
    paddingRight: spacing.md,
  },
  selected: { borderColor: colors.primary },
  texts: { flex: 1 },
}));
