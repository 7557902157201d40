"""The health and water stress indices of one field in one scene."""

from dataclasses import dataclass

import numpy as np

from cemre.imagery.field_grid import FieldGrid
from cemre.imagery.geometry import FloatArray, Mask
from cemre.imagery.models import OverlayLayer
from cemre.imagery.overlays import IndexRaster
from cemre.imagery.scene_reader import SceneReader

# The scene classes vegetation (4), unvegetated (5) and water (6).
FIRST_CLEAR_CLASS, LAST_CLEAR_CLASS = 4, 6
MIN_CLEAR_SHARE = 0.8
MIN_CANOPY_NDVI = 0.4
UNSTRESSED_NDMI = 0.4
FULLY_STRESSED_NDMI = -0.2
STORED_DECIMALS = 4


@dataclass(frozen=True)
class FieldIndices:
    """The pixels of a clear field, from which its `Measurement` is derived."""

    grid: FieldGrid
    # Water stress is absent without enough canopy.
    layers: dict[OverlayLayer, IndexRaster]
    means: dict[OverlayLayer, float]
    is_obscured: Mask
    clear_share: float


def compute_normalized_difference(first: FloatArray, second: FloatArray) -> FloatArray:
    total = first + second
    ratio: FloatArray = np.divide(first - second, total, out=np.zeros_like(total), where=total != 0)
    return ratio.clip(-1, 1)


def compute_mean_index(values: FloatArray, grid: FieldGrid, is_included: Mask) -> float:
    """Return the weighted mean of `values` over `is_included`, limited to the range 0 to 1."""
    weights = grid.weights[is_included]
    mean = float((values[is_included] * weights).sum() / weights.sum())
    return round(min(max(mean, 0), 1), STORED_DECIMALS)


def compute_field_share(grid: FieldGrid, is_included: Mask) -> float:
    return round(float(grid.weights[is_included].sum() / grid.weights.sum()), STORED_DECIMALS)


def measure_field(reader: SceneReader, grid: FieldGrid) -> FieldIndices | None:
    """Return None when too little of the field is clear."""
    scene = reader.scene
    classes = reader.read_band(scene.classification, grid)
    is_obscured = (classes < FIRST_CLEAR_CLASS) | (classes > LAST_CLEAR_CLASS)
    is_clear = (grid.weights > 0) & np.isfinite(classes) & ~is_obscured
    # Checked here as well, so that the large bands of a cloudy field are never downloaded.
    if compute_field_share(grid, is_clear) < MIN_CLEAR_SHARE:
        return None

    near_infrared = reader.read_band(scene.near_infrared, grid)
    shortwave_infrared = reader.read_band(scene.shortwave_infrared, grid)
    ndvi = compute_normalized_difference(near_infrared, reader.read_band(scene.red, grid))
    ndmi = compute_normalized_difference(near_infrared, shortwave_infrared)
    is_clear &= np.isfinite(ndvi) & np.isfinite(ndmi)
    clear_share = compute_field_share(grid, is_clear)
    if clear_share < MIN_CLEAR_SHARE:
        return None

    layers = {OverlayLayer.HEALTH: IndexRaster(ndvi, is_clear)}
    means = {OverlayLayer.HEALTH: compute_mean_index(ndvi, grid, is_clear)}
    has_canopy = is_clear & (ndvi >= MIN_CANOPY_NDVI)
    if means[OverlayLayer.HEALTH] >= MIN_CANOPY_NDVI and has_canopy.any():
        stress = (UNSTRESSED_NDMI - ndmi) / (UNSTRESSED_NDMI - FULLY_STRESSED_NDMI)
        layers[OverlayLayer.WATER_STRESS] = IndexRaster(stress, has_canopy)
        means[OverlayLayer.WATER_STRESS] = compute_mean_index(stress, grid, has_canopy)
    return FieldIndices(grid, layers, means, is_obscured, clear_share)
