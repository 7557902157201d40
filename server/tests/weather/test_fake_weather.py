"""End-to-end tests rely on these properties of the development weather at any time."""

import pytest

from cemre.agronomy.crop_stage import CropStage
from cemre.agronomy.diseases import Disease
from cemre.agronomy.forecast import DAY, HOUR, get_local_date
from cemre.agronomy.hazards import find_frost, find_storm
from cemre.agronomy.magarey import assess_magarey_risk
from cemre.agronomy.spraying import assess_spraying
from cemre.agronomy.tractor import assess_tractor
from dev.providers.weather import (
    BLACK_SEA_COAST,
    CENTRAL_PLATEAU,
    EASTERN_HIGHLANDS,
    MEDITERRANEAN_COAST,
    generate_forecast,
)
from tests.support.weather import NOW

pytestmark = pytest.mark.parametrize(
    "now", [NOW + (index + 0.7) * HOUR for index in range(24)], ids=str
)


def test_konya_has_a_spraying_window_then_wind_then_rain(now):
    forecast = generate_forecast(CENTRAL_PLATEAU, now)

    reasons = [assess_spraying(forecast, now + offset * HOUR).reasons for offset in range(6)]

    assert reasons == [[], [], [], ["high_wind"], ["high_wind"], ["rain"]]


def test_konya_has_high_brown_rust_risk_by_tomorrow(now):
    forecast = generate_forecast(CENTRAL_PLATEAU, now)
    dates = [get_local_date(now), get_local_date(now + DAY)]

    assert "high" in [assess_magarey_risk(Disease.BROWN_RUST, forecast, day).level for day in dates]


def test_other_regions_have_their_hazards(now):
    assert assess_tractor(generate_forecast(BLACK_SEA_COAST, now), now).status == "unsuitable"
    assert (
        find_frost(generate_forecast(EASTERN_HIGHLANDS, now), now, CropStage.MID_SEASON).min_temp_c
        < 0
    )
    assert find_storm(generate_forecast(MEDITERRANEAN_COAST, now), now).starts_at <= now + 3 * HOUR
