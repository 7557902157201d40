import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import type { MerchantCategory } from "../../../domain/merchants/useMerchants";
import { Chip } from "../../../shared/components/Chip";
import { spacing } from "../../../shared/styles/tokens";
import { CATEGORY_TILES } from "../categoryTiles";

const CATEGORIES = Object.keys(CATEGORY_TILES) as MerchantCategory[];

interface CategoryChipsProps {
  /** Undefined selects every category. */
  value: MerchantCategory | undefined;
  isFloating: boolean;
  onChange: (category: MerchantCategory | undefined) => void;
}

export function CategoryChips({ value, isFloating, onChange }: CategoryChipsProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      <Chip
        label={t("merchants.allCategories")}
        isSelected={value === undefined}
        isFloating={isFloating}
        onPress={() => onChange(undefined)}
      />
      {CATEGORIES.map((category) => (
        <Chip
          key={category}
          label={t(`merchants.categories.${category}`)}
          icon={CATEGORY_TILES[category].icon}
          isSelected={category === value}
          isFloating={isFloating}
          onPress={() => onChange(category === value ? undefined : category)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
