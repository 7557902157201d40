import type { MerchantCategory } from "../../domain/merchants/useMerchants";
import type { IconName } from "../../shared/components/Icon";
import type { Tone } from "../../shared/styles/colors";

export const CATEGORY_TILES: Record<MerchantCategory, { icon: IconName; tone: Tone }> = {
  fertilizer: { icon: "mci:dots-triangle", tone: "tertiary" },
  seed: { icon: "mci:sprout", tone: "primary" },
  pesticide: { icon: "mci:spray-bottle", tone: "info" },
  feed: { icon: "mci:cow", tone: "warning" },
  machinery: { icon: "mci:tractor", tone: "neutral" },
};

export const CATEGORIES = Object.keys(CATEGORY_TILES) as MerchantCategory[];
