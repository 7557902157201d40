"""A synthetic landscape. Its values depend only on the position and the date."""

import math
from dataclasses import dataclass
from datetime import date

import numpy as np
import shapely

from cemre.imagery.geometry import FloatArray, Mask
from dev.seed.fields import METERS_PER_DEGREE, SAMPLE_FIELDS, offset_coordinate

SOIL_NDVI = 0.16
REVISIT_DAYS = 5
CLEAR_PERIOD_DAYS = 5 * REVISIT_DAYS
# The NDVI of each of SAMPLE_FIELDS in the latest scene.
SAMPLE_NDVI = [0.76, 0.48, 0.66, 0.31]
SAMPLE_MARGIN_DEGREES = 0.0002
PATCH_SPACING_METERS = 520


@dataclass(frozen=True)
class Surface:
    ndvi: FloatArray
    ndmi: FloatArray
    is_cloud: Mask


def compute_seasonal_ndvi(scene_date: date) -> float:
    """Return the NDVI of a winter cereal in Central Anatolia."""
    days = [0, 50, 100, 135, 165, 195, 290, 330, 366]
    values = [0.42, 0.46, 0.68, 0.78, 0.58, 0.2, SOIL_NDVI, 0.32, 0.42]
    return float(np.interp(scene_date.timetuple().tm_yday, days, values))


def compute_sample_ndvi(latest_ndvi: float, *, days_since_sowing: int, age_days: int) -> float:
    """Return the NDVI `age_days` before the latest scene. An earlier crop precedes the sowing."""
    season_ages = np.array([0, 0.12, 0.3, 0.8, 1]) * days_since_sowing
    season_shares = np.array([1, 0.72, 0.36, 0.14, 0])
    ages = [*season_ages, *(days_since_sowing + np.array([50, 85, 115, 150, 200]))]
    season_values = SOIL_NDVI + season_shares * (latest_ndvi - SOIL_NDVI)
    return float(np.interp(age_days, ages, [*season_values, 0.19, 0.58, 0.7, 0.5, SOIL_NDVI]))


class Landscape:
    def __init__(self, longitudes: FloatArray, latitudes: FloatArray) -> None:
        self._longitudes, self._latitudes = longitudes, latitudes
        # Approximate metres at the latitudes of Türkiye.
        self._east = longitudes * METERS_PER_DEGREE * 0.78
        self._north = latitudes * METERS_PER_DEGREE
        self._texture = 0.045 * self._generate_noise(170, 1) + 0.025 * self._generate_noise(45, 2)
        self._fertility = 0.9 + 0.08 * self._generate_noise(2500, 3)
        self._dryness = 0.045 * self._generate_noise(380, 4)
        self._cloud_density = self._generate_noise(1400, 5)
        self._weakness = 0.45 * self._generate_patch_lattice()
        self._sample_masks = [self._select_outline(sample.outline) for sample in SAMPLE_FIELDS]
        self._new_patch = self._generate_patch(east_meters=335, north_meters=130, radius=38)
        self._old_patch = self._generate_patch(east_meters=85, north_meters=235, radius=27)

    def compute_surface(self, scene_date: date, *, age_days: int) -> Surface:
        """`age_days` counts back from the latest scene, so the sample farm is always in season."""
        seasonal_growth = compute_seasonal_ndvi(scene_date) - SOIL_NDVI
        growth = seasonal_growth * self._fertility * (1 - self._weakness)
        for sample, mask, ndvi in zip(SAMPLE_FIELDS, self._sample_masks, SAMPLE_NDVI, strict=True):
            sample_ndvi = compute_sample_ndvi(
                ndvi, days_since_sowing=sample.days_since_sowing, age_days=age_days
            )
            growth[mask] = sample_ndvi - SOIL_NDVI
        growth *= 1 - 0.55 * self._old_patch - (0.9 if age_days == 0 else 0.08) * self._new_patch
        surface_ndvi = (SOIL_NDVI + growth) * (1 + self._texture)

        weather = np.random.default_rng(scene_date.toordinal())
        cloud_threshold = math.inf if age_days < CLEAR_PERIOD_DAYS else weather.normal(3, 2.5)
        return Surface(
            ndvi=surface_ndvi.clip(0.05, 0.92),
            ndmi=0.75 * surface_ndvi - 0.27 - self._dryness,
            is_cloud=self._cloud_density * weather.choice([-1, 1]) > cloud_threshold,
        )

    def _generate_noise(self, wavelength: float, seed: int) -> FloatArray:
        """Return smooth noise of unit variance: a sum of waves in random directions."""
        random = np.random.default_rng(seed)
        wave_count = 18
        noise = np.zeros_like(self._east)
        for angle, phase in random.uniform(0, math.tau, (wave_count, 2)):
            distance = self._east * math.cos(angle) + self._north * math.sin(angle)
            noise += np.sin(distance * math.tau / (wavelength * random.uniform(0.6, 1.8)) + phase)
        return noise / math.sqrt(wave_count / 2)

    def _generate_patch_lattice(self) -> FloatArray:
        east, north = (
            (position + 60 * self._generate_noise(900, seed)) % PATCH_SPACING_METERS
            - PATCH_SPACING_METERS / 2
            for position, seed in [(self._east, 6), (self._north, 7)]
        )
        patches: FloatArray = np.exp(-(east**2 + north**2) / 35**2)
        return patches

    def _generate_patch(self, *, east_meters: int, north_meters: int, radius: float) -> FloatArray:
        center = offset_coordinate(east_meters, north_meters)
        distance = np.hypot(0.7 * (self._longitudes - center.lng), self._latitudes - center.lat)
        uneven_radius = radius * (1 + 2 * self._texture)
        patch: FloatArray = np.exp(-((distance * METERS_PER_DEGREE / uneven_radius) ** 2))
        return patch

    def _select_outline(self, outline: list[tuple[int, int]]) -> Mask:
        points = [offset_coordinate(*point) for point in outline]
        polygon = shapely.Polygon([(point.lng, point.lat) for point in points])
        surroundings = polygon.buffer(SAMPLE_MARGIN_DEGREES)
        return np.asarray(shapely.contains_xy(surroundings, self._longitudes, self._latitudes))
