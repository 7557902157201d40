from cemre.core.errors import ApiError, NotFoundError
from cemre.core.language import LocalizedText


class PhotoNotFoundError(NotFoundError):
    code = "photo_not_found"
    detail = LocalizedText(
        tr="Fotoğraf bulunamadı. Silinmiş ya da henüz gönderilmemiş olabilir.",
        en="We could not find the photo. It may be deleted or not uploaded yet.",
    )


class PhotoQuotaError(ApiError):
    code = "photo_quota_exceeded"
    detail = LocalizedText(
        tr="Fotoğraf alanınız doldu. Yer açmak için eski notlardan fotoğraf silin.",
        en="Your photo storage is full. Remove photos from older notes to make room.",
    )
