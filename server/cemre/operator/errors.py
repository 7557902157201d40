from cemre.core.errors import ApiError
from cemre.core.language import LocalizedText


class InvalidOperatorKeyError(ApiError):
    status = 401
    code = "invalid_operator_key"
    detail = LocalizedText(
        tr="API anahtarı eksik, geçersiz ya da iptal edilmiş.",
        en="The API key is missing, invalid or revoked.",
    )


class MissingScopeError(ApiError):
    status = 403
    code = "missing_scope"
    detail = LocalizedText(
        tr="API anahtarının bu işlem için yetkisi yok.",
        en="The API key does not have the scope for this operation.",
    )


class CustomerExistsError(ApiError):
    status = 409
    code = "customer_exists"
    detail = LocalizedText(
        tr="Bu müşteri numarası ya da T.C. kimlik numarası zaten kayıtlı.",
        en="This customer number or national ID is already enrolled.",
    )
