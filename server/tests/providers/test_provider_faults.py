"""Each real adapter against a loopback socket that is down, silent or speaks no known protocol."""

import asyncio
import socket
from contextlib import contextmanager
from datetime import date
from socketserver import BaseRequestHandler, TCPServer
from threading import Thread

import pytest
from shapely import box

from cemre.core.errors import ProviderError
from cemre.core.schemas import Coordinate
from cemre.providers import imagery, mail, radar, sms, weather

HOST = "127.0.0.1"
TIMEOUT_SECONDS = 0.1


@contextmanager
def open_refusing_port():
    with socket.socket() as bound_socket:
        bound_socket.bind((HOST, 0))
        yield bound_socket.getsockname()[1]


@contextmanager
def open_silent_port():
    with socket.create_server((HOST, 0)) as listener:
        yield listener.getsockname()[1]


class MalformedReplyHandler(BaseRequestHandler):
    def handle(self):
        self.request.sendall(b"\xff\x00 malformed\r\n\r\n")


@contextmanager
def open_malformed_port():
    with TCPServer((HOST, 0), MalformedReplyHandler) as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server.server_address[1]
        finally:
            server.shutdown()


def send_sms(port):
    settings = sms.SmsSettings(
        sms_gateway_url=f"http://{HOST}:{port}", sms_username="a", sms_password="b", sms_sender="C"
    )
    sms.KannelSmsProvider(settings).send_sms(phone="+905320000047", text="123456")


def send_mail(port):
    settings = mail.MailSettings(
        smtp_host=HOST, smtp_port=port, smtp_sender="a@example.com", smtp_recipient="b@example.com"
    )
    mail.SmtpMailProvider(settings).send_mail(subject="Konu", text="İleti")


def search_scenes(port):
    settings = imagery.ImagerySettings(imagery_stac_url=f"http://{HOST}:{port}")
    provider = imagery.StacImageryProvider(settings)
    provider.search_scenes([box(32, 37, 33, 38)], start_date=date(2026, 5, 1))


def fetch_forecasts(port):
    settings = weather.WeatherSettings(
        weather_api_url=f"http://{HOST}:{port}", weather_timeout_seconds=TIMEOUT_SECONDS
    )
    weather.OpenMeteoWeatherProvider(settings).fetch_forecasts([Coordinate(lat=37.8, lng=32.7)])


def create_radar_provider(port):
    return radar.RainViewerRadarProvider(radar.RadarSettings(radar_api_url=f"http://{HOST}:{port}"))


def fetch_radar_frames(port):
    create_radar_provider(port).fetch_frames()


def fetch_radar_tile(port):
    asyncio.run(create_radar_provider(port).fetch_tile("/v2/radar/a1", radar.TileIndex(7, 75, 49)))


@pytest.mark.parametrize("open_port", [open_refusing_port, open_silent_port, open_malformed_port])
@pytest.mark.parametrize(
    "call_provider",
    [send_sms, send_mail, search_scenes, fetch_forecasts, fetch_radar_frames, fetch_radar_tile],
)
def test_fault_is_a_provider_error(monkeypatch, open_port, call_provider):
    for module in (sms, imagery, radar):
        monkeypatch.setattr(module, "TIMEOUT_SECONDS", TIMEOUT_SECONDS)
    # fastapi-mail accepts only whole seconds.
    monkeypatch.setattr(mail, "TIMEOUT_SECONDS", 1)

    with open_port() as port, pytest.raises(ProviderError):
        call_provider(port)
