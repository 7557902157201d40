import BottomSheet, { BottomSheetView } from "@gorhom/bottom-sheet";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useCardLoan } from "../../../domain/cardLoan/useCardLoan";
import type { Merchant } from "../../../domain/merchants/useMerchants";
import type { Origin } from "../../../domain/merchants/useOrigin";
import { useFormatBalance } from "../../../domain/settings/useFormatBalance";
import { AppText } from "../../../shared/components/AppText";
import { Button } from "../../../shared/components/Button";
import { Icon } from "../../../shared/components/Icon";
import { IconButton } from "../../../shared/components/IconButton";
import { IconTile } from "../../../shared/components/IconTile";
import { KeyValueRow } from "../../../shared/components/KeyValueRow";
import { useAndroidBack } from "../../../shared/hooks/useAndroidBack";
import { createThemedStyles } from "../../../shared/styles/ThemeProvider";
import { durations, radii, shadows, sizes, spacing } from "../../../shared/styles/tokens";
import { CATEGORY_TILES } from "../categoryTiles";
import { openDirections } from "../openDirections";
import { useDescribeMerchant } from "../useDescribeMerchant";

const ANIMATION_CONFIG = { duration: durations.sheet };
const LONG_NAME_LENGTH = 24;
// The sheet does not scroll, and larger titles would push it under the map's header.
const MAX_TITLE_FONT_SCALE = 1.3;

export interface MerchantSelection {
  merchant: Merchant;
  /** All merchants under the tapped marker, including `merchant`. */
  siteMerchants?: Merchant[];
}

interface MerchantSheetProps {
  selection: MerchantSelection;
  origin: Origin;
  onSelect: (selection: MerchantSelection | null) => void;
  onHeightChange: (height: number) => void;
}

export function MerchantSheet({ selection, origin, onSelect, onHeightChange }: MerchantSheetProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const formatBalance = useFormatBalance();
  const describeMerchant = useDescribeMerchant(origin);
  const cardLoan = useCardLoan().data;
  const { merchant, siteMerchants = [merchant] } = selection;
  const position = siteMerchants.indexOf(merchant) + 1;
  const nextMerchant = siteMerchants[position % siteMerchants.length] ?? merchant;
  const closeSheet = () => onSelect(null);
  useAndroidBack(closeSheet);

  // The library's container, handle and background present themselves as sliders, in English.
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={null}
      backgroundComponent={null}
      enablePanDownToClose
      enableOverDrag={false}
      animationConfigs={ANIMATION_CONFIG}
      onClose={closeSheet}
      style={styles.sheet}
    >
      <BottomSheetView
        onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
        style={[styles.content, { paddingBottom: insets.bottom + spacing.sm }]}
      >
        <View style={styles.handle} />
        <View style={styles.header}>
          <IconTile {...CATEGORY_TILES[merchant.category]} size={sizes.control} />
          <View aria-live="polite" style={styles.titles}>
            <AppText
              role="heading"
              variant={merchant.name.length > LONG_NAME_LENGTH ? "body" : "title2"}
              weight="bold"
              numberOfLines={3}
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            >
              {merchant.name}
            </AppText>
            <AppText
              variant="label"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            >
              {describeMerchant(merchant)}
            </AppText>
          </View>
          <IconButton icon="close" label={t("common.close")} onPress={closeSheet} />
        </View>
        {cardLoan && (
          <View style={styles.limit}>
            <KeyValueRow
              leading={<Icon name="card-outline" size={20} color="primary" />}
              label={t("merchants.availableLimit")}
              value={formatBalance(cardLoan.availableLimit)}
            />
          </View>
        )}
        <Button
          icon="navigate"
          label={t("merchants.directions")}
          onPress={() => openDirections(merchant)}
        />
        {siteMerchants.length > 1 && (
          <Button
            isCompact
            variant="secondary"
            label={t("merchants.nextAtSite", { position, total: siteMerchants.length })}
            onPress={() => onSelect({ merchant: nextMerchant, siteMerchants })}
          />
        )}
      </BottomSheetView>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.sheet,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 5,
    borderRadius: radii.full,
    backgroundColor: colors.borderStrong,
  },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  titles: { flex: 1 },
  limit: { marginVertical: -spacing.sm },
}));
