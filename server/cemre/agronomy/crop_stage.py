"""Growth stage and crop coefficient on a date (FAO-56, Equation 66)."""

from dataclasses import dataclass
from datetime import date
from enum import StrEnum, auto
from itertools import accumulate

from cemre.agronomy.crops import CROP_PROFILES, Crop, CropProfile, StageLengths

SPRING_SOWING_MONTHS = range(2, 8)
# An annual keeps its final coefficient this long: Anatolian seasons outlast the FAO rows.
LATE_STAGE_EXTENSION_DAYS = 30
DAYS_PER_YEAR = 365


class CropStage(StrEnum):
    # The crop is `other`, or an annual has no sowing date.
    UNKNOWN = auto()
    NOT_SOWN = auto()
    INITIAL = auto()
    DEVELOPMENT = auto()
    MID_SEASON = auto()
    LATE_SEASON = auto()
    SEASON_ENDED = auto()
    DORMANT = auto()


OUT_OF_SEASON_STAGES = frozenset({CropStage.NOT_SOWN, CropStage.SEASON_ENDED, CropStage.DORMANT})


@dataclass(frozen=True)
class CropState:
    stage: CropStage
    crop_coefficient: float | None


def compute_season_state(profile: CropProfile, lengths: StageLengths, day: int) -> CropState:
    """Return the state on `day` of the season, where the first day is 1."""
    initial_end, development_end, mid_season_end, season_end = accumulate(lengths)
    if day <= initial_end:
        return CropState(CropStage.INITIAL, profile.kc_initial)
    if day <= development_end:
        progress = (day - initial_end) / (development_end - initial_end)
        coefficient = profile.kc_initial + progress * (profile.kc_mid - profile.kc_initial)
        return CropState(CropStage.DEVELOPMENT, coefficient)
    if day <= mid_season_end:
        return CropState(CropStage.MID_SEASON, profile.kc_mid)
    progress = min(1, (day - mid_season_end) / (season_end - mid_season_end))
    coefficient = profile.kc_mid + progress * (profile.kc_end - profile.kc_mid)
    return CropState(CropStage.LATE_SEASON, coefficient)


def compute_perennial_state(profile: CropProfile, restart_month: int, on_date: date) -> CropState:
    start_year = on_date.year if on_date.month >= restart_month else on_date.year - 1
    day = min(DAYS_PER_YEAR, (on_date - date(start_year, restart_month, 1)).days + 1)
    if day > sum(profile.stage_lengths):
        return CropState(CropStage.DORMANT, profile.kc_dormant)
    return compute_season_state(profile, profile.stage_lengths, day)


def compute_crop_state(crop: Crop, sowing_date: date | None, on_date: date) -> CropState:
    profile = CROP_PROFILES.get(crop)
    if profile is None:
        return CropState(CropStage.UNKNOWN, None)
    if profile.restart_month is not None:
        return compute_perennial_state(profile, profile.restart_month, on_date)
    if sowing_date is None:
        return CropState(CropStage.UNKNOWN, profile.kc_mid)
    if sowing_date > on_date:
        return CropState(CropStage.NOT_SOWN, None)
    lengths = profile.stage_lengths
    if profile.spring_stage_lengths and sowing_date.month in SPRING_SOWING_MONTHS:
        lengths = profile.spring_stage_lengths
    day = (on_date - sowing_date).days + 1
    if day > sum(lengths) + LATE_STAGE_EXTENSION_DAYS:
        return CropState(CropStage.SEASON_ENDED, None)
    return compute_season_state(profile, lengths, day)
