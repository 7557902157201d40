import type { PropsWithChildren } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { spacing } from "../../styles/tokens";
import { AppText } from "../AppText";
import { FieldError } from "./FieldError";

export interface FormFieldProps {
  label: string;
  hint?: string;
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

/** A label above a control, and its error or hint below. */
export function FormField({
  label,
  hint,
  error,
  containerStyle,
  children,
}: PropsWithChildren<FormFieldProps>) {
  return (
    <View style={[styles.field, containerStyle]}>
      <AppText variant="label" weight="semibold" color="textSecondary" style={styles.text}>
        {label}
      </AppText>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="label" color="textSecondary" style={styles.text}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  text: { paddingHorizontal: spacing.xs },
});
