import re
from dataclasses import dataclass


@dataclass(frozen=True)
class SmsMessage:
    code: str
    text: str


class FakeSmsProvider:
    """Prints each message and keeps the latest one per phone number."""

    def __init__(self) -> None:
        self.latest_messages: dict[str, SmsMessage] = {}
        self.latest_phone = ""

    def send_sms(self, *, phone: str, text: str) -> None:
        code = re.findall(r"\b\d{6}\b", text)[0]
        self.latest_messages[phone] = SmsMessage(code=code, text=text)
        self.latest_phone = phone
        print(f"SMS to {phone}: {text}", flush=True)
