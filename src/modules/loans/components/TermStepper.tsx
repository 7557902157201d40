import { useTranslation } from "react-i18next";

import { MAX_TERM_MONTHS, MIN_TERM_MONTHS } from "../../../domain/loans/loanRules";
import { AppText } from "../../../shared/components/AppText";
import { TextField, type TextFieldProps } from "../../../shared/components/form/TextField";
import { Icon } from "../../../shared/components/Icon";
import { Touchable } from "../../../shared/components/Touchable";
import { createThemedStyles } from "../../../shared/styles/ThemeProvider";
import { radii, sizes, spacing, typography } from "../../../shared/styles/tokens";
import { playHaptic } from "../../../shared/utils/haptics";

const MAX_FONT_SCALE = 1.1;

type TermStepperProps = Pick<TextFieldProps, "ref" | "value" | "error" | "onChangeText">;

/** The term in months. It can be stepped or typed. */
export function TermStepper(fieldProps: TermStepperProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const months = Number(fieldProps.value) || 0;

  function renderStepButton(step: 1 | -1) {
    const nextMonths = Math.min(
      MAX_TERM_MONTHS,
      Math.max(MIN_TERM_MONTHS, Math.round(months) + step),
    );
    const isDisabled = nextMonths === months;
    const isIncrement = step > 0;
    return (
      <Touchable
        aria-label={t(
          isIncrement ? "loans.application.increaseTerm" : "loans.application.decreaseTerm",
        )}
        disabled={isDisabled}
        onPress={() => {
          playHaptic("selection");
          fieldProps.onChangeText(String(nextMonths));
        }}
        style={[styles.button, isDisabled && styles.disabledButton]}
      >
        <Icon
          name={isIncrement ? "add" : "remove"}
          color={isDisabled ? "textSecondary" : "primary"}
        />
      </Touchable>
    );
  }

  return (
    <TextField
      {...fieldProps}
      label={t("loans.application.term", { min: MIN_TERM_MONTHS, max: MAX_TERM_MONTHS })}
      inputMode="numeric"
      selectTextOnFocus
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.input}
      leading={renderStepButton(-1)}
      trailing={
        <>
          <AppText
            aria-hidden
            variant="title2"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.unit}
          >
            {t("loans.application.termUnit")}
          </AppText>
          {renderStepButton(1)}
        </>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    flexBasis: spacing.xxl,
    textAlign: "right",
    fontFamily: typography.title2.fontFamily,
    fontSize: typography.title2.fontSize,
  },
  unit: { flexGrow: 1 },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    marginHorizontal: -spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.primaryTint,
  },
  disabledButton: { backgroundColor: colors.surfaceMuted },
}));
