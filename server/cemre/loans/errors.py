from cemre.core.errors import ApiError, NotFoundError
from cemre.core.language import LocalizedText


class RequestIdReusedError(ApiError):
    code = "request_id_reused"
    detail = LocalizedText(
        tr="Bu isteğiniz daha önce farklı bilgilerle bize ulaştı. Önce durumunu kontrol edin.",
        en="We already received this request with different details. Check its status first.",
    )


class ApplicationNotFoundError(NotFoundError):
    code = "application_not_found"
    detail = LocalizedText(tr="Başvuru bulunamadı.", en="We could not find the application.")


class OpenApplicationExistsError(ApiError):
    status = 409
    code = "open_application_exists"
    detail = LocalizedText(
        tr="Bu amaçla yaptığınız bir başvuru henüz sonuçlanmadı.",
        en="You already have an open application for this purpose.",
    )


class ApplicationStatusError(ApiError):
    status = 409
    code = "application_status_changed"
    detail = LocalizedText(
        tr="Başvurunun durumu değiştiği için bu işlem artık yapılamıyor.",
        en="The application’s status has changed, so this is no longer possible.",
    )


class ApprovalExceedsApplicationError(ApiError):
    code = "approval_exceeds_application"
    detail = LocalizedText(
        tr="Onaylanan tutar, başvurulan tutardan fazla olamaz.",
        en="The approved amount cannot be more than the amount applied for.",
    )


class RateNotSetError(ApiError):
    status = 409
    code = "rate_not_set"
    detail = LocalizedText(
        tr="Bu kredi amacı için faiz oranı henüz belirlenmedi.",
        en="No interest rate has been set for this loan purpose yet.",
    )


class OfferNotFoundError(NotFoundError):
    code = "offer_not_found"
    detail = LocalizedText(tr="Hazır kredi bulunamadı.", en="We could not find the ready loan.")


class OfferExpiredError(ApiError):
    code = "offer_expired"
    detail = LocalizedText(
        tr="Bu kredinin kullanım süresi doldu. Yeniden başvurabilirsiniz.",
        en="This loan offer has expired. You can apply again.",
    )


class AmountExceedsOfferError(ApiError):
    code = "amount_exceeds_offer"
    detail = LocalizedText(
        tr="Tutar, kalan hazır kredinizden fazla olamaz.",
        en="The amount cannot be more than what remains of your ready loan.",
    )


class AccountNotFoundError(NotFoundError):
    code = "account_not_found"
    detail = LocalizedText(
        tr="Hesap bulunamadı. Başka bir hesap seçin.",
        en="We could not find the account. Choose another one.",
    )


class IneligibleAccountError(ApiError):
    code = "ineligible_account"
    detail = LocalizedText(
        tr="Kredi yalnızca Türk lirası mevduat hesabına yatırılabilir.",
        en="A loan can be paid only into a Turkish lira deposit account.",
    )
