import { useState, type ReactNode, type Ref } from "react";
import { TextInput, useWindowDimensions, View, type TextInputProps } from "react-native";

import { createThemedStyles, useTheme } from "../../styles/ThemeProvider";
import { fontFamilies, sizes, spacing, typography } from "../../styles/tokens";
import { emitUserActivity } from "../../utils/userActivity";
import { FormField, type FormFieldProps } from "./FormField";
import { useControlStyle } from "./useControlStyle";

const MAX_FONT_SCALE = 2;
const MULTILINE_TEXT_HEIGHT = 4 * typography.body.lineHeight;

export interface TextControlProps extends TextInputProps {
  ref?: Ref<TextInput>;
  value: string;
  onChangeText: (text: string) => void;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A text input in the shared box, without a visible label. */
export function TextControl({
  leading,
  trailing,
  hasError = false,
  style,
  onChangeText,
  onBlur,
  ...inputProps
}: TextControlProps & { hasError?: boolean }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [isFocused, setIsFocused] = useState(false);
  const controlStyle = useControlStyle({ isFocused, hasError });

  return (
    <View style={controlStyle}>
      {leading}
      <TextInput
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? "dark" : "light"}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...inputProps}
        onChangeText={(text) => {
          emitUserActivity();
          onChangeText(text);
        }}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && [
            styles.multiline,
            { minHeight: 2 * spacing.md + MULTILINE_TEXT_HEIGHT * fontScale },
          ],
          style,
        ]}
      />
      {trailing}
    </View>
  );
}

export type TextFieldProps = TextControlProps & FormFieldProps;

export function TextField({ label, hint, error, containerStyle, ...controlProps }: TextFieldProps) {
  return (
    <FormField label={label} hint={hint} error={error} containerStyle={containerStyle}>
      <TextControl aria-label={label} hasError={Boolean(error)} {...controlProps} />
    </FormField>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - spacing.xs,
    padding: 0,
    fontFamily: fontFamilies.medium,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multiline: {
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: "top",
  },
}));
