"""The error hierarchy. A feature declares its subclasses in its own `errors.py`."""

from datetime import datetime
from typing import ClassVar

from cemre.core.language import LocalizedText


class ApiError(Exception):
    """A refusal. `message` is for developers and is never sent; `detail` is for the user."""

    status: ClassVar[int] = 422
    code: ClassVar[str]
    detail: ClassVar[LocalizedText]
    # True for refusals whose writes, such as failure counters, must persist.
    commits_transaction: ClassVar[bool] = False

    def __init__(self, message: str, *, retry_at: datetime | None = None) -> None:
        super().__init__(message)
        self.retry_at = retry_at


class InvalidRequestError(ApiError):
    code = "invalid_request"
    detail = LocalizedText(
        tr="Girdiğiniz bilgiler geçerli değil. Kontrol edip tekrar deneyin.",
        en="Some of the details are not valid. Check them and try again.",
    )


class NotFoundError(ApiError):
    status = 404
    code = "not_found"
    detail = LocalizedText(tr="Aradığınız kayıt bulunamadı.", en="We could not find that record.")


class BodyTooLargeError(ApiError):
    status = 413
    code = "body_too_large"
    detail = LocalizedText(tr="Gönderdiğiniz dosya çok büyük.", en="The file is too large.")


class RateLimitError(ApiError):
    status = 429
    code = "rate_limited"
    detail = LocalizedText(
        tr="Çok fazla deneme yapıldı. Biraz sonra tekrar deneyin.",
        en="Too many attempts. Try again in a little while.",
    )


class InternalServerError(ApiError):
    status = 500
    code = "internal_error"
    detail = LocalizedText(
        tr="Bizden kaynaklanan bir sorun oluştu. Tekrar deneyin.",
        en="Something went wrong on our side. Try again.",
    )


class ServiceUnavailableError(ApiError):
    status = 503
    code = "service_unavailable"
    detail = LocalizedText(
        tr="Şu anda hizmet veremiyoruz. Biraz sonra tekrar deneyin.",
        en="The service is unavailable right now. Try again in a little while.",
    )


class ProviderError(ServiceUnavailableError):
    """A provider is unreachable, or its response is malformed or unsupported."""

    code = "provider_unavailable"
