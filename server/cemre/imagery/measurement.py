"""The indices, problem zones and overlays of the fields in one scene."""

from collections.abc import Mapping
from dataclasses import dataclass
from uuid import UUID

import numpy as np
from rasterio.errors import RasterioIOError
from shapely import Polygon

from cemre.core.logging import log_exception
from cemre.imagery.chunks import build_grid_chunks, isolate_field_failure, run_stage
from cemre.imagery.field_grid import FieldGrid
from cemre.imagery.geometry import FloatArray, Mask
from cemre.imagery.models import OverlayLayer
from cemre.imagery.overlays import IndexRaster, draw_overlays, encode_overlays
from cemre.imagery.scene_reader import BlockIndex, SceneReader, open_scene
from cemre.imagery.zones import ZoneDetection, detect_problem_zones
from cemre.providers.scenes import Scene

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


@dataclass(frozen=True)
class Measurement:
    health_index: float
    # None without enough canopy.
    water_stress_index: float | None
    zone_detection: ZoneDetection
    clear_share: float
    is_low_confidence: bool
    overlays: dict[OverlayLayer, bytes]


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


def measure_chunk(
    reader: SceneReader, grids: Mapping[UUID, FieldGrid], failed_blocks: set[BlockIndex]
) -> dict[UUID, FieldIndices | None]:
    """Run `measure_field` on `grids`, and add each unreadable block to `failed_blocks`."""
    results = {}
    for field_id, grid in grids.items():
        block = reader.locate_block(grid.column_offset, grid.row_offset)
        # The other fields of a failed block would each wait for the same timeout.
        if block in failed_blocks:
            continue
        with isolate_field_failure(field_id):
            try:
                results[field_id] = measure_field(reader, grid)
            except RasterioIOError as error:
                log_exception("imagery_block_failed", error, scene_id=reader.scene.id)
                failed_blocks.add(block)
    return results


def detect_field_zones(field: FieldIndices) -> ZoneDetection:
    health = field.layers[OverlayLayer.HEALTH]
    return detect_problem_zones(
        health.values, field.grid, is_clear=health.is_measured, is_obscured=field.is_obscured
    )


def build_measurements(fields: Mapping[UUID, FieldIndices]) -> dict[UUID, Measurement]:
    zone_detections = run_stage(detect_field_zones, fields)
    images = run_stage(lambda field: draw_overlays(field.grid, field.layers), fields)
    overlays = run_stage(encode_overlays, images)
    return {
        field_id: Measurement(
            health_index=field.means[OverlayLayer.HEALTH],
            water_stress_index=field.means.get(OverlayLayer.WATER_STRESS),
            zone_detection=zone_detections[field_id],
            clear_share=field.clear_share,
            is_low_confidence=field.grid.is_low_confidence,
            overlays=overlays[field_id],
        )
        for field_id, field in fields.items()
        if field_id in zone_detections and field_id in overlays
    }


def measure_fields(
    scene: Scene, polygons: Mapping[UUID, Polygon]
) -> dict[UUID, Measurement | None]:
    """Return the measurements by field id: None if not clear enough. A failed field is omitted."""
    measurements: dict[UUID, Measurement | None] = {}
    failed_blocks: set[BlockIndex] = set()
    with open_scene(scene) as reader:
        for grids in build_grid_chunks(reader, polygons):
            results = measure_chunk(reader, grids, failed_blocks)
            clear_fields = {field_id: field for field_id, field in results.items() if field}
            measurements |= dict.fromkeys(results.keys() - clear_fields.keys())
            measurements |= build_measurements(clear_fields)
    return measurements
