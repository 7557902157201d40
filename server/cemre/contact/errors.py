from cemre.core.errors import ApiError, RateLimitError
from cemre.core.language import LocalizedText


class DailyTicketLimitError(RateLimitError):
    code = "daily_ticket_limit"
    detail = LocalizedText(
        tr="Günde en çok 5 mesaj gönderebilirsiniz. Yarın tekrar deneyin ya da bizi arayın.",
        en="You can send at most 5 messages a day. Try again tomorrow or call us.",
    )


class TicketRequestMismatchError(ApiError):
    code = "ticket_request_mismatch"
    detail = LocalizedText(
        tr="Bu mesaj daha önce farklı bir içerikle gönderilmiş.",
        en="This message was already sent with different content.",
    )


class TicketClosedError(ApiError):
    status = 409
    code = "ticket_closed"
    detail = LocalizedText(
        tr="Kapatılmış bir talep yanıtlanamaz.", en="A closed request cannot be answered."
    )
