"""Ticket mail, delivered to an SMTP server that each test starts on loopback."""

import socket
from dataclasses import replace
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller
from pydantic import ValidationError

from cemre.contact.models import AppModule
from cemre.contact.tasks import MAIL_RETRY_DELAY, claim_due_ticket, send_ticket_mails
from cemre.contact.ticket_mail import MODULE_NAMES
from cemre.core.errors import ProviderError
from cemre.providers.mail import MailSettings, SmtpMailProvider
from tests.support.concurrency import run_concurrently

ADDRESSES = {"smtp_sender": "cemre@example.com", "smtp_recipient": "destek@example.com"}


class Mailbox:
    def __init__(self):
        self.messages = []
        self.is_available = True

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        if not self.is_available:
            return "451 Temporary failure"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@pytest.fixture
def mailbox():
    return Mailbox()


@pytest.fixture
def smtp_port(mailbox):
    controller = Controller(
        mailbox, hostname="127.0.0.1", port=find_free_port(), server_hostname="localhost"
    )
    controller.start()
    yield controller.port
    controller.stop()


@pytest.fixture
def smtp_runtime(runtime, smtp_port):
    settings = MailSettings(
        smtp_host="127.0.0.1", smtp_port=smtp_port, smtp_security="none", **ADDRESSES
    )
    return replace(runtime, providers=replace(runtime.providers, mail=SmtpMailProvider(settings)))


def test_ticket_is_mailed_to_the_contact_center(send_ticket, smtp_runtime, mailbox, farmer):
    ticket = send_ticket().json()

    smtp_runtime.task_queue.run_tasks(smtp_runtime)

    [message] = mailbox.messages
    assert message["To"].addresses[0].addr_spec == "destek@example.com"
    assert message["Subject"] == f"[Cemre {ticket['id'][:8]}] Öneri: Bütçe"
    assert ticket["message"] in message.get_body().get_content()
    assert farmer.customer_no in message.get_body().get_content()


def test_markup_and_header_lines_stay_plain_text(send_ticket, smtp_runtime, mailbox):
    send_ticket(message="<b>Merhaba</b>\r\nCc: other@example.com")

    send_ticket_mails(smtp_runtime)

    [message] = mailbox.messages
    assert message["Cc"] is None
    assert "<b>Merhaba</b>" in message.get_body(["plain"]).get_content()


def test_delivered_ticket_is_not_mailed_again(send_ticket, smtp_runtime, mailbox, clock):
    send_ticket()
    send_ticket_mails(smtp_runtime)

    clock.shift(MAIL_RETRY_DELAY * 2)
    send_ticket_mails(smtp_runtime)

    assert len(mailbox.messages) == 1


def test_tickets_are_mailed_after_an_outage(send_ticket, smtp_runtime, mailbox, clock):
    mailbox.is_available = False
    send_ticket()
    send_ticket()
    smtp_runtime.task_queue.run_tasks(smtp_runtime)

    mailbox.is_available = True
    clock.shift(MAIL_RETRY_DELAY * 2)
    send_ticket_mails(smtp_runtime)

    assert len(mailbox.messages) == 2


def test_ticket_of_a_crashed_worker_is_mailed(send_ticket, smtp_runtime, mailbox, clock):
    send_ticket()
    claim_due_ticket(smtp_runtime)

    clock.shift(MAIL_RETRY_DELAY * 2)
    send_ticket_mails(smtp_runtime)

    assert len(mailbox.messages) == 1


def test_two_workers_mail_each_ticket_once(send_ticket, smtp_runtime, mailbox):
    for _ in range(5):
        send_ticket()

    run_concurrently([lambda: send_ticket_mails(smtp_runtime)] * 2)

    subjects = [message["Subject"] for message in mailbox.messages]
    assert len(subjects) == len(set(subjects)) == 5


def test_default_settings_send_nothing_to_a_server_without_starttls(smtp_port, mailbox):
    settings = MailSettings(smtp_host="127.0.0.1", smtp_port=smtp_port, **ADDRESSES)

    with pytest.raises(ProviderError):
        SmtpMailProvider(settings).send_mail(subject="Talep", text="Merhaba")

    assert mailbox.messages == []


def test_settings_refuse_cleartext_beyond_loopback():
    with pytest.raises(ValidationError, match="requires a loopback SMTP_HOST"):
        MailSettings(smtp_host="mail.invalid", smtp_security="none", **ADDRESSES)


def test_every_module_has_a_name_for_the_subject():
    assert set(MODULE_NAMES) == set(AppModule)
