import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "../../../shared/components/AppText";
import { TextField, type TextFieldProps } from "../../../shared/components/form/TextField";
import { Icon } from "../../../shared/components/Icon";
import { Touchable } from "../../../shared/components/Touchable";
import { useScaledWindowSize } from "../../../shared/hooks/useScaledWindowSize";
import { sizes, spacing } from "../../../shared/styles/tokens";

const MIN_WIDTH_FOR_TOGGLE_TEXT = 300;

export function PasswordField(fieldProps: TextFieldProps) {
  const { t } = useTranslation();
  const hasToggleText = useScaledWindowSize().width >= MIN_WIDTH_FOR_TOGGLE_TEXT;
  const [isVisible, setIsVisible] = useState(false);
  const toggleLabel = t(isVisible ? "auth.hidePassword" : "auth.showPassword");

  return (
    <TextField
      {...fieldProps}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      leading={<Icon name="lock-closed-outline" color="primary" />}
      trailing={
        <Touchable
          aria-label={`${toggleLabel}: ${fieldProps.label}`}
          onPress={() => setIsVisible(!isVisible)}
          style={styles.toggle}
        >
          <Icon name={isVisible ? "eye-off-outline" : "eye-outline"} color="primary" />
          {hasToggleText && (
            <AppText weight="semibold" color="primary">
              {toggleLabel}
            </AppText>
          )}
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  toggle: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.sm,
  },
});
