import { View } from "react-native";

import type { Tone } from "../../styles/colors";
import { createThemedStyles } from "../../styles/ThemeProvider";
import { radii, sizes, spacing } from "../../styles/tokens";
import { playHaptic } from "../../utils/haptics";
import { AppText } from "../AppText";
import { Icon, type IconName } from "../Icon";
import { Touchable } from "../Touchable";
import { FormField, type FormFieldProps } from "./FormField";

interface ChoiceTilesProps<Value extends string> extends FormFieldProps {
  options: { value: Value; label: string; icon: IconName; tone: Tone }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A radio group of a few options, each a tile with an icon. */
export function ChoiceTiles<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChoiceTilesProps<Value>) {
  const styles = useStyles();

  function selectOption(selectedValue: Value) {
    playHaptic("selection");
    onChange(selectedValue);
  }

  return (
    <FormField {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={styles.tiles}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectOption(option.value)}
              style={[
                styles.tile,
                isSelected && styles.selected,
                Boolean(fieldProps.error) && styles.invalid,
              ]}
            >
              <Icon name={option.icon} size={24} color={isSelected ? "onPrimary" : option.tone} />
              <AppText
                variant="caption"
                weight="semibold"
                color={isSelected ? "onPrimary" : "text"}
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </FormField>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  tile: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.listItem,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
