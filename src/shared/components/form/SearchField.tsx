import { useTranslation } from "react-i18next";

import { Icon } from "../Icon";
import { ClearButton } from "./ClearButton";
import { TextControl } from "./TextField";

interface SearchFieldProps {
  placeholder: string;
  value: string;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
}

export function SearchField({ placeholder, value, autoFocus, onChangeText }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextControl
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoFocus={autoFocus}
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" color="textSecondary" />}
      trailing={
        value ? <ClearButton label={t("common.clear")} onPress={() => onChangeText("")} /> : null
      }
    />
  );
}
