"""The crop catalogue: FAO-56 crop coefficients (Table 12) and stage lengths (Table 11)."""

from dataclasses import dataclass
from enum import StrEnum, auto


class Crop(StrEnum):
    WHEAT = auto()
    BARLEY = auto()
    MAIZE = auto()
    SUNFLOWER = auto()
    SUGAR_BEET = auto()
    COTTON = auto()
    POTATO = auto()
    TOMATO = auto()
    CHICKPEA = auto()
    LENTIL = auto()
    DRY_BEAN = auto()
    RICE = auto()
    ONION = auto()
    PEPPER = auto()
    ALFALFA = auto()
    GRAPE = auto()
    OLIVE = auto()
    APPLE = auto()
    CITRUS = auto()
    HAZELNUT = auto()
    OTHER = auto()


# Days of the initial, development, mid-season and late stages.
StageLengths = tuple[int, int, int, int]


@dataclass(frozen=True)
class CropProfile:
    kc_initial: float
    kc_mid: float
    kc_end: float
    stage_lengths: StageLengths
    spring_stage_lengths: StageLengths | None = None
    # A perennial ignores the sowing date and restarts on the first day of this month.
    restart_month: int | None = None
    kc_dormant: float = 0.20


APPLE_PROFILE = CropProfile(0.45, 0.95, 0.70, (30, 50, 130, 30), restart_month=3)

CROP_PROFILES = {
    Crop.WHEAT: CropProfile(0.40, 1.15, 0.25, (30, 140, 40, 30)),
    Crop.BARLEY: CropProfile(0.30, 1.15, 0.25, (40, 60, 60, 40), (20, 25, 60, 30)),
    Crop.MAIZE: CropProfile(0.30, 1.20, 0.35, (30, 40, 50, 30)),
    Crop.SUNFLOWER: CropProfile(0.35, 1.10, 0.35, (25, 35, 45, 25)),
    Crop.SUGAR_BEET: CropProfile(0.35, 1.20, 0.70, (25, 35, 50, 50)),
    Crop.COTTON: CropProfile(0.35, 1.17, 0.60, (30, 50, 60, 55)),
    Crop.POTATO: CropProfile(0.50, 1.15, 0.75, (30, 35, 50, 30)),
    Crop.TOMATO: CropProfile(0.60, 1.15, 0.80, (30, 40, 45, 30)),
    Crop.CHICKPEA: CropProfile(0.40, 1.00, 0.35, (20, 30, 60, 40)),
    Crop.LENTIL: CropProfile(0.40, 1.10, 0.30, (25, 35, 70, 40), (20, 30, 60, 40)),
    Crop.DRY_BEAN: CropProfile(0.40, 1.15, 0.35, (20, 30, 40, 20)),
    Crop.RICE: CropProfile(1.05, 1.20, 0.75, (30, 30, 60, 30)),
    Crop.ONION: CropProfile(0.70, 1.05, 0.75, (15, 25, 70, 40)),
    Crop.PEPPER: CropProfile(0.60, 1.05, 0.90, (30, 35, 40, 20)),
    Crop.ALFALFA: CropProfile(0.40, 0.95, 0.90, (10, 30, 150, 20), restart_month=4),
    Crop.GRAPE: CropProfile(0.30, 0.85, 0.45, (20, 50, 75, 60), restart_month=3),
    Crop.OLIVE: CropProfile(0.65, 0.70, 0.70, (30, 90, 60, 90), restart_month=3, kc_dormant=0.50),
    Crop.APPLE: APPLE_PROFILE,
    Crop.CITRUS: CropProfile(0.70, 0.65, 0.70, (60, 90, 120, 95), restart_month=1),
    Crop.HAZELNUT: APPLE_PROFILE,
}
