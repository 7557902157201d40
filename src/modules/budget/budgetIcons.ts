import type { Category, Product } from "../../domain/budget/budgetRecords";
import type { IconName } from "../../shared/components/Icon";
import type { Tone } from "../../shared/styles/colors";

interface TileStyle {
  icon: IconName;
  tone: Tone;
}

const CATEGORY_TILES: Record<Category, TileStyle> = {
  sale: { icon: "pricetag", tone: "warning" },
  subsidy: { icon: "mci:hand-coin", tone: "primary" },
  insurance_payout: { icon: "shield-checkmark", tone: "primary" },
  fertilizer: { icon: "mci:dots-triangle", tone: "tertiary" },
  seed: { icon: "mci:sprout", tone: "primary" },
  pesticide: { icon: "mci:spray-bottle", tone: "tertiary" },
  fuel: { icon: "mci:gas-station", tone: "info" },
  feed: { icon: "mci:cow", tone: "tertiary" },
  irrigation: { icon: "water", tone: "info" },
  labor: { icon: "people", tone: "tertiary" },
  machinery: { icon: "mci:tractor", tone: "tertiary" },
  veterinary: { icon: "mci:needle", tone: "info" },
  rent: { icon: "mci:file-sign", tone: "tertiary" },
  transport: { icon: "mci:truck", tone: "info" },
  insurance: { icon: "shield-checkmark", tone: "info" },
  other: { icon: "receipt", tone: "neutral" },
};
const tilesByCategory = new Map(Object.entries(CATEGORY_TILES));

export const PRODUCT_TILES: Record<Product["kind"], TileStyle> = {
  plant: { icon: "mci:sprout", tone: "primary" },
  animal: { icon: "mci:cow", tone: "tertiary" },
};

export function getCategoryTile(category: string): TileStyle {
  return tilesByCategory.get(category) ?? CATEGORY_TILES.other;
}
