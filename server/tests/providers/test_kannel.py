import pytest

from cemre.core.errors import ProviderError
from cemre.providers.sms import KannelSmsProvider, SmsSettings

TEXT = "Doğrulama kodunuz: 123456. ÇĞİÖŞÜ çğıöşü & to=+90"


@pytest.fixture
def provider(httpserver):
    settings = SmsSettings(
        sms_gateway_url=httpserver.url_for("/"),
        sms_username="app",
        sms_password="gateway-password",
        sms_sender="BANKA",
    )
    return KannelSmsProvider(settings)


def test_turkish_text_is_sent_as_ucs2_to_one_recipient(provider, httpserver):
    httpserver.expect_request("/cgi-bin/sendsms").respond_with_data("0: Accepted", 202)

    provider.send_sms(phone="+90 532 000 00 47", text=TEXT)

    [(request, _response)] = httpserver.log
    assert request.args.to_dict() == {
        "username": "app",
        "password": "gateway-password",
        "from": "BANKA",
        "to": "+905320000047",
        "text": TEXT,
        "coding": "2",
        "charset": "UTF-8",
    }


@pytest.mark.parametrize("status", [200, 400, 403, 503])
def test_status_other_than_202_is_a_provider_error(provider, httpserver, status):
    httpserver.expect_request("/cgi-bin/sendsms").respond_with_data("", status)

    with pytest.raises(ProviderError, match=f"status={status}"):
        provider.send_sms(phone="+905320000047", text=TEXT)


def test_code_stays_out_of_the_http_client_log(provider, httpserver, runtime, caplog):
    caplog.set_level("INFO")
    httpserver.expect_request("/cgi-bin/sendsms").respond_with_data("0: Accepted", 202)

    provider.send_sms(phone="+905320000047", text=TEXT)

    assert [record for record in caplog.records if record.name == "httpx"] == []
