import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { IRRIGATION_TYPES } from "../../../domain/fields/cultivation";
import type { Field } from "../../../domain/fields/useFields";
import { AppText } from "../../../shared/components/AppText";
import { FormField } from "../../../shared/components/form/FormField";
import { Icon, type IconName } from "../../../shared/components/Icon";
import { Touchable } from "../../../shared/components/Touchable";
import { createThemedStyles } from "../../../shared/styles/ThemeProvider";
import { radii, sizes, spacing } from "../../../shared/styles/tokens";
import { playHaptic } from "../../../shared/utils/haptics";

type Irrigation = Field["irrigation"];

const MIN_OPTION_WIDTH = 138;
const ICONS: Record<Irrigation, IconName> = {
  none: "mci:water-off-outline",
  drip: "mci:water-outline",
  sprinkler: "mci:sprinkler-variant",
  flood: "mci:waves",
};

interface IrrigationInputProps {
  value: Irrigation | null;
  error?: string;
  onChange: (irrigation: Irrigation) => void;
}

export function IrrigationInput({ value, error, onChange }: IrrigationInputProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const label = t("fields.details.irrigation");

  function selectIrrigation(irrigation: Irrigation) {
    playHaptic("selection");
    onChange(irrigation);
  }

  return (
    <FormField label={label} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {IRRIGATION_TYPES.map((irrigation) => {
          const isSelected = irrigation === value;
          return (
            <Touchable
              key={irrigation}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectIrrigation(irrigation)}
              style={[
                styles.option,
                { flexBasis: MIN_OPTION_WIDTH * fontScale },
                isSelected && styles.selected,
                Boolean(error) && styles.invalid,
              ]}
            >
              <Icon
                name={isSelected ? "checkmark-circle" : ICONS[irrigation]}
                size={20}
                color="primary"
              />
              <AppText
                weight={isSelected ? "semibold" : "medium"}
                color={isSelected ? "primary" : "text"}
              >
                {t(`fields.irrigationTypes.${irrigation}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </FormField>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  option: {
    flexGrow: 1,
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingLeft: 10,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  invalid: { borderColor: colors.danger },
}));
