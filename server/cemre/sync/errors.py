from cemre.core.errors import ApiError
from cemre.core.language import LocalizedText


class FutureTimestampError(ApiError):
    code = "future_timestamp"
    detail = LocalizedText(
        tr="Telefonunuzun saati ileri görünüyor. Tarih ve saati kontrol edin.",
        en="Your phone’s clock seems to be ahead. Check its date and time.",
    )
