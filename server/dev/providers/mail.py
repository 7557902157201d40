from dataclasses import dataclass


@dataclass(frozen=True)
class MailMessage:
    subject: str
    text: str


class FakeMailProvider:
    """Prints and keeps each message."""

    def __init__(self) -> None:
        self.messages: list[MailMessage] = []

    def send_mail(self, *, subject: str, text: str) -> None:
        self.messages.append(MailMessage(subject=subject, text=text))
        print(f"Mail to the contact centre: {subject}\n{text}", flush=True)
