import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "../../../shared/components/Button";
import { TextField, type TextFieldProps } from "../../../shared/components/form/TextField";
import { Icon } from "../../../shared/components/Icon";

export function PasswordField(fieldProps: TextFieldProps) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      {...fieldProps}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      leading={<Icon name="lock-closed-outline" color="primary" />}
      trailing={
        <Button
          variant="text"
          icon={isVisible ? "eye-off-outline" : "eye-outline"}
          label={t(isVisible ? "auth.hidePassword" : "auth.showPassword")}
          onPress={() => setIsVisible(!isVisible)}
          style={styles.toggle}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  toggle: { paddingHorizontal: 0 },
});
