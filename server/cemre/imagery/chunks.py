"""Groups of neighbouring fields that pass through each stage of a measurement together.

A field's arrays are small, so its cost is mostly the libraries' own code. Repeating one stage over
a chunk keeps that code in the CPU's caches, which saves about a third of the time.
"""

from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from typing import TypeVar
from uuid import UUID

from shapely import Polygon, get_coordinates

from cemre.core.logging import log_exception
from cemre.imagery.field_grid import FieldGrid, build_field_grid
from cemre.imagery.scene_reader import SceneReader

# A chunk ends with the field that reaches either limit, which bounds its memory.
MAX_CHUNK_FIELD_COUNT = 128
MAX_CHUNK_PIXEL_COUNT = 250_000

Input = TypeVar("Input")
Output = TypeVar("Output")


@contextmanager
def isolate_field_failure(field_id: UUID) -> Iterator[None]:
    """Log and suppress an exception, so that one field never stops the others."""
    try:
        yield
    except Exception as error:
        log_exception("imagery_field_failed", error, field_id=str(field_id))


def run_stage(stage: Callable[[Input], Output], inputs: Mapping[UUID, Input]) -> dict[UUID, Output]:
    """Return the result of `stage` by field id. A field that failed is omitted."""
    outputs = {}
    for field_id, stage_input in inputs.items():
        with isolate_field_failure(field_id):
            outputs[field_id] = stage(stage_input)
    return outputs


def build_grid_chunks(
    reader: SceneReader, polygons: Mapping[UUID, Polygon]
) -> Iterator[dict[UUID, FieldGrid]]:
    """Yield the grids in block order, in which each block is downloaded and decoded once."""
    vertices = {field_id: get_coordinates(polygon) for field_id, polygon in polygons.items()}
    scene_vertices = run_stage(reader.project_vertices, vertices)
    blocks = run_stage(lambda points: reader.locate_block(*points.min(axis=0)), scene_vertices)
    grids: dict[UUID, FieldGrid] = {}
    pixel_count = 0
    for field_id in sorted(blocks, key=lambda field_id: blocks[field_id]):
        with isolate_field_failure(field_id):
            grids[field_id] = build_field_grid(vertices[field_id], scene_vertices[field_id])
            pixel_count += grids[field_id].weights.size
        if len(grids) >= MAX_CHUNK_FIELD_COUNT or pixel_count >= MAX_CHUNK_PIXEL_COUNT:
            yield grids
            grids, pixel_count = {}, 0
    if grids:
        yield grids
