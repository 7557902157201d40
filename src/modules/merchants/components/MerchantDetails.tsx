import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useCardLoan } from "../../../domain/cardLoan/useCardLoan";
import type { Merchant } from "../../../domain/merchants/useMerchants";
import type { Origin } from "../../../domain/merchants/useOrigin";
import { useFormatBalance } from "../../../domain/settings/useFormatBalance";
import { AppText } from "../../../shared/components/AppText";
import { Icon } from "../../../shared/components/Icon";
import { IconButton } from "../../../shared/components/IconButton";
import { IconTile } from "../../../shared/components/IconTile";
import { KeyValueRow } from "../../../shared/components/KeyValueRow";
import { sizes, spacing } from "../../../shared/styles/tokens";
import { CATEGORY_TILES } from "../categoryTiles";
import { useDescribeMerchant } from "../useDescribeMerchant";

const LONG_NAME_LENGTH = 24;
// At a larger font scale, the name needs the width of the category tile.
const MAX_FONT_SCALE_WITH_TILE = 1.3;

interface MerchantDetailsProps {
  merchant: Merchant;
  origin: Origin;
  onClose: () => void;
}

/** The name, category and distance of `merchant`, and the limit that the farmer can spend there. */
export function MerchantDetails({ merchant, origin, onClose }: MerchantDetailsProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const formatBalance = useFormatBalance();
  const describeMerchant = useDescribeMerchant(origin);
  const cardLoan = useCardLoan().data;

  return (
    <>
      <View style={styles.header}>
        {fontScale <= MAX_FONT_SCALE_WITH_TILE && (
          <IconTile {...CATEGORY_TILES[merchant.category]} size={sizes.control} />
        )}
        <View aria-live="polite" style={styles.titles}>
          <AppText
            role="heading"
            variant={merchant.name.length > LONG_NAME_LENGTH ? "body" : "title2"}
            weight="bold"
          >
            {merchant.name}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {describeMerchant(merchant)}
          </AppText>
        </View>
        <IconButton icon="close" label={t("common.close")} onPress={onClose} />
      </View>
      {cardLoan && (
        <KeyValueRow
          leading={<Icon name="card-outline" size={20} color="primary" />}
          label={t("merchants.availableLimit")}
          value={formatBalance(cardLoan.availableLimit)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  titles: { flex: 1, alignSelf: "center" },
});
