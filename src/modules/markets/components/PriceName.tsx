import { StyleSheet } from "react-native";

import { AppText } from "../../../shared/components/AppText";
import { Icon } from "../../../shared/components/Icon";

interface PriceNameProps {
  name: string;
  isFavorite: boolean;
  isOnHero?: boolean;
}

export function PriceName({ name, isFavorite, isOnHero }: PriceNameProps) {
  return (
    <AppText weight="semibold" color={isOnHero ? "onHero" : "text"} style={styles.name}>
      {name}
      {isFavorite && (
        <>
          &nbsp;
          <Icon name="star" size={14} color={isOnHero ? "accent" : "warning"} />
        </>
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
