from datetime import date, timedelta
from threading import Event

import pytest
from werkzeug import Response

from cemre.agronomy.forecast import HOUR, DayWeather, HourWeather
from cemre.core.errors import ProviderError
from cemre.core.schemas import Coordinate
from cemre.providers.weather import OpenMeteoWeatherProvider, WeatherSettings
from tests.support.weather import NOW

KONYA = Coordinate(lat=37.8, lng=32.7)
ANKARA = Coordinate(lat=39.9, lng=32.9)
HOUR_TIMESTAMPS = [int(NOW.timestamp()), int((NOW + HOUR).timestamp())]


def build_body(section="hourly", time=HOUR_TIMESTAMPS, **variables):
    """Each of `variables` is a (unit, values) pair."""
    return {
        "utc_offset_seconds": 10_800,
        f"{section}_units": {name: unit for name, (unit, _) in variables.items()},
        section: {"time": time} | {name: values for name, (_, values) in variables.items()},
    }


@pytest.fixture
def provider(httpserver):
    return OpenMeteoWeatherProvider(WeatherSettings(weather_api_url=httpserver.url_for("")))


@pytest.fixture
def fetch_forecast(httpserver, provider):
    def fetch(body):
        httpserver.expect_request("/v1/forecast").respond_with_json(body)
        return provider.fetch_forecasts([KONYA])[0]

    return fetch


def test_hour_takes_rain_and_gusts_from_the_entry_that_ends_it(fetch_forecast):
    body = build_body(
        temperature_2m=("°C", [18.2, 19.0]),
        relative_humidity_2m=("%", [62, 70]),
        wind_speed_10m=("m/s", [2.5, 6]),
        wind_gusts_10m=("m/s", [4, 11]),
        precipitation=("mm", [0, 1.8]),
        weather_code=("wmo code", [2, 61]),
        is_day=("", [0, 1]),
    )

    assert fetch_forecast(body).hours[0] == HourWeather(
        NOW,
        temp_c=18.2,
        humidity=62,
        wind_ms=2.5,
        gust_ms=11,
        rain_mm=1.8,
        condition="partly_cloudy",
        is_day=False,
    )


@pytest.mark.parametrize("time", ["2027-05-13", int((NOW - 9 * HOUR).timestamp())])
def test_day_has_its_local_date(fetch_forecast, time):
    body = build_body("daily", [time], et0_fao_evapotranspiration=("mm", [4.1]))

    assert fetch_forecast(body).days == [DayWeather(date(2027, 5, 13), et0_mm=4.1)]


def test_iso_time_is_read_in_the_declared_offset(fetch_forecast):
    body = build_body("current", "2027-05-13T09:00", temperature_2m=("°C", 18))

    assert fetch_forecast(body).current == HourWeather(NOW, temp_c=18)


def test_wind_in_kilometres_per_hour_is_converted(fetch_forecast):
    assert fetch_forecast(build_body(wind_speed_10m=("km/h", [21.6, 0]))).hours[0].wind_ms == 6


def test_null_is_unknown(fetch_forecast):
    body = build_body(precipitation=("mm", [None, None]), weather_code=("wmo code", [None, None]))

    assert fetch_forecast(body).hours[0] == HourWeather(NOW, rain_mm=None, condition=None)


@pytest.mark.parametrize("code", [95, 96, 97, 99])
def test_thunderstorm_codes_are_recognised(fetch_forecast, code):
    body = build_body(weather_code=("wmo code", [code, 0]))

    assert fetch_forecast(body).hours[0].condition == "thunderstorm"


@pytest.mark.parametrize(
    ("body", "expected_message"),
    [
        (build_body(temperature_2m=("°F", [64, 66])), "temperature_2m: unit='°F'"),
        (build_body(precipitation=("inch", [0, 1])), "precipitation: unit='inch'"),
        (build_body(precipitation=("mm", [0])), "precipitation: length=1, expected 2"),
        (build_body(precipitation=("mm", ["wet", 0])), "malformed"),
        ({"error": True}, "malformed"),
        ([build_body(), build_body()], "location_count=2, expected 1"),
    ],
)
def test_unsupported_response_is_a_named_error(fetch_forecast, body, expected_message):
    with pytest.raises(ProviderError, match=expected_message):
        fetch_forecast(body)


def test_one_request_returns_each_location_in_order(httpserver, provider):
    bodies = [build_body(temperature_2m=("°C", [temp_c, 0])) for temp_c in (18, 12)]
    httpserver.expect_request("/v1/forecast").respond_with_json(bodies)

    forecasts = provider.fetch_forecasts([KONYA, ANKARA])

    [(request, _)] = httpserver.log
    assert (request.args["latitude"], request.args["longitude"]) == ("37.8,39.9", "32.7,32.9")
    assert [forecast.hours[0].temp_c for forecast in forecasts] == [18, 12]


def test_truncated_body_is_an_error(httpserver, provider):
    httpserver.expect_request("/v1/forecast").respond_with_data('{"utc_offset_seconds": 0, "hou')

    with pytest.raises(ProviderError, match="malformed"):
        provider.fetch_forecasts([KONYA])


def test_rate_limit_reports_its_retry_time(httpserver, provider, clock):
    clock.move_to(NOW)
    httpserver.expect_request("/v1/forecast").respond_with_data(
        status=429, headers={"Retry-After": "600"}
    )

    with pytest.raises(ProviderError, match="status=429") as raised:
        provider.fetch_forecasts([KONYA])

    assert raised.value.retry_at == NOW + timedelta(minutes=10)


def test_slow_server_times_out(httpserver):
    has_timed_out = Event()
    httpserver.expect_request("/v1/forecast").respond_with_response(
        Response(iter(has_timed_out.wait, True))
    )
    settings = WeatherSettings(weather_api_url=httpserver.url_for(""), weather_timeout_seconds=0.2)

    try:
        with pytest.raises(ProviderError, match="Timeout"):
            OpenMeteoWeatherProvider(settings).fetch_forecasts([KONYA])
    finally:
        has_timed_out.set()
