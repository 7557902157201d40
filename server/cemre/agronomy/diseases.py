"""The diseases that have a model, and the daily result that each model returns."""

from dataclasses import dataclass
from datetime import date
from enum import StrEnum, auto

from cemre.agronomy.crops import Crop


class Disease(StrEnum):
    YELLOW_RUST = auto()
    BROWN_RUST = auto()
    SEPTORIA_LEAF_BLOTCH = auto()
    NET_BLOTCH = auto()
    BARLEY_SCALD = auto()
    CERCOSPORA_LEAF_SPOT = auto()
    ASCOCHYTA_BLIGHT = auto()
    BEAN_RUST = auto()
    RICE_BROWN_SPOT = auto()
    LATE_BLIGHT = auto()
    TOMATO_ANTHRACNOSE = auto()
    PURPLE_BLOTCH = auto()
    GRAPE_DOWNY_MILDEW = auto()
    GREY_MOULD = auto()
    APPLE_SCAB = auto()
    CITRUS_BROWN_SPOT = auto()
    OLIVE_LEAF_SPOT = auto()


CROP_DISEASES = {
    Crop.WHEAT: [Disease.YELLOW_RUST, Disease.BROWN_RUST, Disease.SEPTORIA_LEAF_BLOTCH],
    Crop.BARLEY: [Disease.NET_BLOTCH, Disease.BARLEY_SCALD],
    Crop.SUGAR_BEET: [Disease.CERCOSPORA_LEAF_SPOT],
    Crop.CHICKPEA: [Disease.ASCOCHYTA_BLIGHT],
    Crop.DRY_BEAN: [Disease.BEAN_RUST],
    Crop.RICE: [Disease.RICE_BROWN_SPOT],
    Crop.POTATO: [Disease.LATE_BLIGHT],
    Crop.TOMATO: [Disease.LATE_BLIGHT, Disease.TOMATO_ANTHRACNOSE],
    Crop.ONION: [Disease.PURPLE_BLOTCH],
    Crop.GRAPE: [Disease.GRAPE_DOWNY_MILDEW, Disease.GREY_MOULD],
    Crop.APPLE: [Disease.APPLE_SCAB],
    Crop.CITRUS: [Disease.CITRUS_BROWN_SPOT],
    Crop.OLIVE: [Disease.OLIVE_LEAF_SPOT],
}


class RiskLevel(StrEnum):
    LOW = auto()
    MEDIUM = auto()
    HIGH = auto()


@dataclass(frozen=True)
class InfectionWeather:
    """The wet hours that decided a level."""

    wet_hour_count: int
    mean_temp_c: float
    rain_mm: float
    # Magarey's model: None when `mean_temp_c` is outside the pathogen's range.
    required_wet_hours: float | None = None
    # The Cercospora model: the sum of two daily infection values.
    infection_value: int | None = None


@dataclass(frozen=True)
class DailyRisk:
    disease: Disease
    date: date
    # None when unknown hours leave the level open.
    level: RiskLevel | None
    # None when the leaves stay dry or `level` is None.
    cause: InfectionWeather | None
