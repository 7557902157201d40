"""The indices, problem zones and overlays of the fields in one scene."""

from collections import defaultdict
from collections.abc import Mapping
from dataclasses import dataclass
from uuid import UUID

import numpy as np
from rasterio.errors import RasterioIOError
from shapely import Polygon, get_coordinates

from cemre.core.logging import log_exception
from cemre.imagery.field_grid import FieldGrid, build_field_grid
from cemre.imagery.geometry import FloatArray, Mask
from cemre.imagery.models import OverlayLayer
from cemre.imagery.overlays import OverlayRenderer
from cemre.imagery.scene_reader import SceneReader, open_scene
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


def measure_field(reader: SceneReader, grid: FieldGrid) -> Measurement | None:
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

    renderer = OverlayRenderer(grid)
    health_index = compute_mean_index(ndvi, grid, is_clear)
    overlays = {OverlayLayer.HEALTH: renderer.render_png(OverlayLayer.HEALTH, ndvi, is_clear)}
    has_canopy = is_clear & (ndvi >= MIN_CANOPY_NDVI)
    water_stress_index = None
    if health_index >= MIN_CANOPY_NDVI and has_canopy.any():
        layer = OverlayLayer.WATER_STRESS
        stress = (UNSTRESSED_NDMI - ndmi) / (UNSTRESSED_NDMI - FULLY_STRESSED_NDMI)
        water_stress_index = compute_mean_index(stress, grid, has_canopy)
        overlays[layer] = renderer.render_png(layer, stress, has_canopy)
    return Measurement(
        health_index=health_index,
        water_stress_index=water_stress_index,
        zone_detection=detect_problem_zones(ndvi, grid, is_clear=is_clear, is_obscured=is_obscured),
        clear_share=clear_share,
        is_low_confidence=grid.is_low_confidence,
        overlays=overlays,
    )


def measure_fields(
    scene: Scene, polygons: Mapping[UUID, Polygon]
) -> dict[UUID, Measurement | None]:
    """Return the result of `measure_field` by field id. A field that failed is omitted."""
    measurements = {}
    with open_scene(scene) as reader:
        # In block order, each block is downloaded and decoded once.
        fields_by_block = defaultdict(list)
        for field_id, polygon in polygons.items():
            vertices = get_coordinates(polygon)
            scene_vertices = reader.project_vertices(vertices)
            block = reader.locate_block(scene_vertices)
            fields_by_block[block].append((field_id, vertices, scene_vertices))

        for block in sorted(fields_by_block):
            for field_id, vertices, scene_vertices in fields_by_block[block]:
                try:
                    grid = build_field_grid(vertices, scene_vertices)
                    measurements[field_id] = measure_field(reader, grid)
                except RasterioIOError as error:
                    log_exception("imagery_block_failed", error, scene_id=scene.id)
                    # The block's other fields would each wait for the same timeout.
                    break
                except Exception as error:
                    log_exception("imagery_field_failed", error, field_id=str(field_id))
    return measurements
