import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, TextInput, View } from "react-native";

import { createThemedStyles } from "../../styles/ThemeProvider";
import { radii, spacing } from "../../styles/tokens";
import { emitUserActivity } from "../../utils/userActivity";
import { AppText } from "../AppText";

export const SMS_CODE_LENGTH = 6;

interface CodeInputProps {
  value: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** Finds the code in typed digits or in a whole pasted SMS. */
function extractCode(text: string): string {
  return /\b\d{6}\b/.exec(text)?.[0] ?? text.replace(/\D/g, "").slice(0, SMS_CODE_LENGTH);
}

/** Six boxes under one invisible input, so that autofill, paste and backspace are the system's. */
export function CodeInput({ value, hasError, onChange }: CodeInputProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  function handleChangeText(text: string) {
    emitUserActivity();
    onChange(extractCode(text));
  }

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: SMS_CODE_LENGTH }, (_, index) => {
          const isActive = isFocused && index === value.length;
          return (
            <View
              key={index}
              style={[styles.box, hasError && styles.invalid, isActive && styles.active]}
            >
              {isActive ? (
                <View style={styles.caret} />
              ) : (
                <AppText variant="title1">{value[index]}</AppText>
              )}
            </View>
          );
        })}
      </View>
      <TextInput
        aria-label={t("common.smsCode.label")}
        value={value}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete={Platform.OS === "android" ? "sms-otp" : "one-time-code"}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  boxes: { flexDirection: "row", gap: spacing.sm },
  box: {
    flex: 1,
    height: 64,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  active: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  caret: { width: 2, height: 26, backgroundColor: colors.primary },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: {
    position: "absolute",
    width: "100%",
    height: "100%",
    opacity: 0.02,
    color: "transparent",
  },
}));
