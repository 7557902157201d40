import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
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
// At a larger font scale, the name needs the width of the category tile.
const MAX_FONT_SCALE_WITH_TILE = 1.3;

export interface MerchantSelection {
  merchant: Merchant;
  /** All merchants under the tapped marker, including `merchant`. */
  siteMerchants?: Merchant[];
}

interface MerchantSheetProps {
  selection: MerchantSelection;
  origin: Origin;
  /** Taller content scrolls. */
  maxHeight: number;
  onSelect: (selection: MerchantSelection | null) => void;
  onHeightChange: (height: number) => void;
}

export function MerchantSheet({
  selection,
  origin,
  maxHeight,
  onSelect,
  onHeightChange,
}: MerchantSheetProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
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
      maxDynamicContentSize={maxHeight}
      enablePanDownToClose
      enableOverDrag={false}
      animationConfigs={ANIMATION_CONFIG}
      onClose={closeSheet}
      style={styles.sheet}
    >
      <BottomSheetScrollView
        onContentSizeChange={(_width, height) => onHeightChange(Math.min(height, maxHeight))}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.sm }]}
      >
        <View style={styles.handle} />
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
      </BottomSheetScrollView>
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
