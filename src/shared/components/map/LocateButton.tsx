import { useTranslation } from "react-i18next";

import { IconButton } from "../IconButton";

interface LocateButtonProps {
  /** Replaces the default label, for a button that does more than move the camera. */
  label?: string;
  isLocating: boolean;
  onPress: () => void;
}

export function LocateButton({ label, isLocating, onPress }: LocateButtonProps) {
  const { t } = useTranslation();
  return (
    <IconButton
      variant="floating"
      icon="locate"
      label={label ?? t("common.map.myLocation")}
      isLoading={isLocating}
      onPress={onPress}
    />
  );
}
