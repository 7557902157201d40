import BottomSheet, { BottomSheetView } from "@gorhom/bottom-sheet";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Merchant } from "../../../domain/merchants/useMerchants";
import type { Origin } from "../../../domain/merchants/useOrigin";
import { Button } from "../../../shared/components/Button";
import { useAndroidBack } from "../../../shared/hooks/useAndroidBack";
import { createThemedStyles } from "../../../shared/styles/ThemeProvider";
import { durations, radii, shadows, spacing } from "../../../shared/styles/tokens";
import { openDirections } from "../openDirections";
import { MerchantDetails } from "./MerchantDetails";

const ANIMATION_CONFIG = { duration: durations.sheet };
const HANDLE_HEIGHT = spacing.xxl;

export interface MerchantSelection {
  merchant: Merchant;
  /** All merchants under the tapped marker, including `merchant`. */
  siteMerchants?: Merchant[];
}

interface MerchantSheetProps {
  selection: MerchantSelection;
  origin: Origin;
  /** Taller details scroll above the buttons. */
  maxHeight: number;
  onSelect: (selection: MerchantSelection | null) => void;
  onHeightChange: (height: number) => void;
}

function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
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
  const [isScrollable, setIsScrollable] = useState(false);
  const maxContentHeight = maxHeight - HANDLE_HEIGHT;
  const { merchant, siteMerchants = [merchant] } = selection;
  const position = siteMerchants.indexOf(merchant) + 1;
  const nextMerchant = siteMerchants[position % siteMerchants.length] ?? merchant;
  const closeSheet = () => onSelect(null);
  useAndroidBack(closeSheet);

  function updateHeight(contentHeight: number) {
    setIsScrollable(Math.ceil(contentHeight) >= Math.floor(maxContentHeight));
    onHeightChange(contentHeight + HANDLE_HEIGHT);
  }

  // The library's container, handle and background present themselves as sliders, in English.
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={SheetHandle}
      backgroundComponent={null}
      // A drag on the content either scrolls the details or closes the sheet.
      enableContentPanningGesture={!isScrollable}
      enablePanDownToClose
      enableOverDrag={false}
      animationConfigs={ANIMATION_CONFIG}
      onClose={closeSheet}
      style={styles.sheet}
    >
      <BottomSheetView
        onLayout={(event) => updateHeight(event.nativeEvent.layout.height)}
        style={[
          styles.content,
          { maxHeight: maxContentHeight, paddingBottom: insets.bottom + spacing.sm },
        ]}
      >
        <ScrollView tabIndex={0} scrollEnabled={isScrollable} persistentScrollbar>
          <MerchantDetails merchant={merchant} origin={origin} onClose={closeSheet} />
        </ScrollView>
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
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  handle: { height: HANDLE_HEIGHT, alignItems: "center", justifyContent: "center" },
  handleBar: {
    width: 40,
    height: 5,
    borderRadius: radii.full,
    backgroundColor: colors.borderStrong,
  },
}));
