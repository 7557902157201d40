from cemre.core.errors import ApiError
from cemre.core.language import LocalizedText


class DuplicatePriceItemError(ApiError):
    status = 409
    code = "duplicate_price_item"
    detail = LocalizedText(
        tr="Bu kategoride aynı ad, birim ve kaynakla bir ürün zaten var.",
        en="This category already has an item with the same name, unit and source.",
    )


class PriceItemLimitError(ApiError):
    code = "price_item_limit_reached"
    detail = LocalizedText(
        tr="Bir kategoride en çok 1.000 ürün yayımlanabilir. Önce bir ürünü yayından kaldırın.",
        en="A category can have at most 1,000 published items. Withdraw one first.",
    )
