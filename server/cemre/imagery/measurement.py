"""The indices, problem zones and overlays of the fields in one scene."""

from collections.abc import Mapping
from dataclasses import dataclass
from uuid import UUID

from rasterio.errors import RasterioIOError
from shapely import Polygon

from cemre.core.logging import log_exception
from cemre.imagery.chunks import build_grid_chunks, isolate_field_failure, run_stage
from cemre.imagery.field_grid import FieldGrid
from cemre.imagery.indices import FieldIndices, measure_field
from cemre.imagery.models import OverlayLayer
from cemre.imagery.overlays import draw_overlays, encode_overlays
from cemre.imagery.scene_reader import BlockIndex, SceneReader, open_scene
from cemre.imagery.zones import ZoneDetection, detect_problem_zones
from cemre.providers.scenes import Scene


@dataclass(frozen=True)
class Measurement:
    health_index: float
    # None without enough canopy.
    water_stress_index: float | None
    zone_detection: ZoneDetection
    clear_share: float
    is_low_confidence: bool
    overlays: dict[OverlayLayer, bytes]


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
