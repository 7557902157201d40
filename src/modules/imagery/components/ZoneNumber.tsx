import { View } from "react-native";

import { AppText } from "../../../shared/components/AppText";
import { createThemedStyles } from "../../../shared/styles/ThemeProvider";
import { radii } from "../../../shared/styles/tokens";

const DISC_SIZE = 28;

/** The number that links a zone on the map to its row in the list. */
export function ZoneNumber({ number }: { number: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.disc}>
      <AppText variant="label" weight="bold" color="onHero" allowFontScaling={false}>
        {number}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.mapLabel,
  },
}));
