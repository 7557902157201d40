import pytest

from cemre.agronomy.forecast import DAY, HOUR
from tests.support.weather import TODAY, repeat_hours


@pytest.fixture
def forecast_calm_hours(refresh_weather, list_alerts):
    """Refresh with strong wind in all other hours, and return the spraying alerts."""

    def forecast(offsets):
        refresh_weather(repeat_hours(offsets, wind_ms=2), wind_ms=8)
        return list_alerts("spray_window")

    return forecast


def test_alert_is_scheduled_half_an_hour_before_the_window(save_field, forecast_calm_hours):
    save_field()

    [alert] = forecast_calm_hours([5, 6, 7])

    assert alert["notifyAt"] == "2027-05-13T10:30:00Z"
    assert alert["body"] == "Kuyubaşı: Hava 14:00–17:00 arası ilaçlamaya uygun."


def test_window_on_several_fields_is_one_alert(save_field, forecast_calm_hours):
    save_field(lng=32.7)
    save_field(lng=33.7)

    assert len(forecast_calm_hours([5, 6])) == 1


def test_unchanged_window_keeps_its_alert(save_field, forecast_calm_hours, clock):
    save_field()
    [first_alert] = forecast_calm_hours([5, 6])

    clock.shift(HOUR)
    [second_alert] = forecast_calm_hours([5, 6])

    assert second_alert["id"] == first_alert["id"]


def test_moved_window_replaces_its_alert(save_field, forecast_calm_hours, clock):
    save_field()
    [first_alert] = forecast_calm_hours([5, 6])

    clock.shift(HOUR)
    [second_alert] = forecast_calm_hours([7, 8])

    assert second_alert["id"] != first_alert["id"]
    assert second_alert["notifyAt"] == "2027-05-13T12:30:00Z"


@pytest.mark.parametrize("elapsed_hours", [1, 5])
def test_alert_ends_when_its_window_leaves_the_forecast(
    save_field, forecast_calm_hours, clock, elapsed_hours
):
    save_field()
    forecast_calm_hours([5, 6, 7])

    clock.shift(elapsed_hours * HOUR)

    assert forecast_calm_hours([]) == []


def test_second_window_of_a_day_is_not_announced(save_field, forecast_calm_hours, clock):
    save_field()
    forecast_calm_hours([1, 2, 8, 9])

    clock.shift(4 * HOUR)

    assert forecast_calm_hours([1, 2, 8, 9]) == []


def test_window_of_the_next_day_is_announced(save_field, forecast_calm_hours, clock):
    save_field()
    forecast_calm_hours([1, 2, 22, 23])

    clock.shift(12 * HOUR)
    [alert] = forecast_calm_hours([1, 2, 22, 23])

    assert alert["notifyAt"] == "2027-05-14T03:30:00Z"


def test_window_after_the_forecast_expires_is_not_scheduled(save_field, forecast_calm_hours):
    save_field()

    assert forecast_calm_hours([22, 23]) == []


def test_unsown_field_has_no_spraying_alert(save_field, forecast_calm_hours):
    save_field(sowingDate=str(TODAY + 10 * DAY))

    assert forecast_calm_hours([5, 6]) == []
