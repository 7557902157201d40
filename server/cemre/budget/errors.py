from cemre.core.errors import ApiError, NotFoundError
from cemre.core.language import LocalizedText


class ProductNotFoundError(NotFoundError):
    code = "product_not_found"
    detail = LocalizedText(
        tr="Bu kaydın ürünü silinmiş. Başka bir ürün seçin.",
        en="The product of this entry was deleted. Choose another product.",
    )


class ProductInUseError(ApiError):
    status = 409
    code = "product_in_use"
    detail = LocalizedText(
        tr="Bu ürünün kayıtları var. Önce kayıtları taşıyın ya da silin.",
        en="This product has entries. Move or delete them first.",
    )
