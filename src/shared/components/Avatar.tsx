import { View } from "react-native";

import { createThemedStyles } from "../styles/ThemeProvider";
import { radii, sizes } from "../styles/tokens";
import { AppText } from "./AppText";

interface AvatarProps {
  person: { firstName: string; lastName: string };
  variant: "hero" | "accent";
}

export function Avatar({ person, variant }: AvatarProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, styles[variant]]}>
      <AppText
        variant="title3"
        color={variant === "hero" ? "onHero" : "onAccent"}
        allowFontScaling={false}
      >
        {person.firstName.charAt(0) + person.lastName.charAt(0)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
  },
  hero: { borderWidth: 1, borderColor: colors.heroBorder, backgroundColor: colors.heroControl },
  accent: { backgroundColor: colors.accent },
}));
