import type { Merchant } from "../../../domain/merchants/useMerchants";
import type { Origin } from "../../../domain/merchants/useOrigin";
import { IconTile } from "../../../shared/components/IconTile";
import { ListItem } from "../../../shared/components/ListItem";
import { CATEGORY_TILES } from "../categoryTiles";
import { useDescribeMerchant } from "../useDescribeMerchant";

interface MerchantRowProps {
  merchant: Merchant;
  origin: Origin;
  onPress: () => void;
}

export function MerchantRow({ merchant, origin, onPress }: MerchantRowProps) {
  const describeMerchant = useDescribeMerchant(origin);
  return (
    <ListItem
      leading={<IconTile {...CATEGORY_TILES[merchant.category]} />}
      title={merchant.name}
      subtitle={describeMerchant(merchant)}
      onPress={onPress}
    />
  );
}
