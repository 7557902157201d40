"""The pixels of a scene's 10 m grid that belong to a field."""

import math
from dataclasses import dataclass

import numpy as np
import shapely
from shapely import Polygon
from shapely.geometry.base import BaseGeometry

from cemre.imagery.geometry import FloatArray, Mask

PIXEL_SIZE_METERS = 10
# Distances are in pixels.
INTERIOR_BUFFER = 1
RELIABILITY_BUFFER = 0.5
HALF_PIXEL_DIAGONAL = math.sqrt(0.5)
MIN_FULL_PIXEL_COUNT = 8
MAX_BUFFER_LOSS = 0.6


@dataclass(frozen=True)
class FieldGrid:
    """A window around a field. All its arrays have the window's shape."""

    row_offset: int
    column_offset: int
    # The boundary as longitude and latitude, and as column and row in the window.
    geographic_vertices: FloatArray
    pixel_vertices: FloatArray
    # 1 where the pixel centre is in the field; with low confidence, the share of the pixel that is.
    weights: FloatArray
    is_interior: Mask
    is_low_confidence: bool


def select_pixel_centers(geometry: BaseGeometry, shape: tuple[int, ...]) -> Mask:
    """Return the pixels of a window of `shape` whose centre is inside `geometry`.

    An even-odd scanline fill. Testing each pixel in Shapely, or a GDAL call, costs far more.
    """
    height, width = shape
    rings = shapely.get_parts(geometry.boundary)
    vertices, ring_indices = shapely.get_coordinates(rings, return_index=True)
    # After this shift, pixel centres have integer coordinates.
    x, y = vertices.T - 0.5
    is_below_row = y > np.arange(height)[:, None]
    is_edge = ring_indices[:-1] == ring_indices[1:]
    rows, starts = np.nonzero(is_edge & (is_below_row[:, :-1] != is_below_row[:, 1:]))
    slopes = (x[1:] - x[:-1])[starts] / (y[1:] - y[:-1])[starts]
    columns = np.ceil(x[starts] + (rows - y[starts]) * slopes).clip(0, width).astype(int)
    is_crossing = np.zeros((height, width + 1), np.bool_)
    np.logical_xor.at(is_crossing, (rows, columns), np.True_)
    is_inside: Mask = np.logical_xor.accumulate(is_crossing[:, :width], axis=1)
    return is_inside


def compute_pixel_coverage(outline: Polygon, candidates: Mask) -> FloatArray:
    is_touched = select_pixel_centers(outline.buffer(HALF_PIXEL_DIAGONAL), candidates.shape)
    rows, columns = np.nonzero(candidates & is_touched)
    pixels = shapely.box(columns, rows, columns + 1, rows + 1)
    coverage = np.zeros(candidates.shape, np.float32)
    coverage[rows, columns] = shapely.area(shapely.intersection(pixels, outline))
    return coverage


def is_reliable(outline: Polygon, is_inside: Mask, is_interior: Mask) -> bool:
    max_loss = MAX_BUFFER_LOSS * outline.area
    # The loss is at most the perimeter times the distance, so most fields need no buffer.
    may_be_narrow = outline.length * RELIABILITY_BUFFER >= max_loss
    if may_be_narrow and outline.area - outline.buffer(-RELIABILITY_BUFFER).area >= max_loss:
        return False
    # Interior pixels are full pixels, which spares most fields the coverage computation.
    if np.count_nonzero(is_interior) >= MIN_FULL_PIXEL_COUNT:
        return True
    is_full = np.isclose(compute_pixel_coverage(outline, is_inside), 1)
    return bool(np.count_nonzero(is_full) >= MIN_FULL_PIXEL_COUNT)


def build_field_grid(geographic_vertices: FloatArray, scene_vertices: FloatArray) -> FieldGrid:
    """`scene_vertices` are `geographic_vertices` as column and row in the scene."""
    offset = np.floor(scene_vertices.min(axis=0))
    pixel_vertices = scene_vertices - offset
    width, height = map(math.ceil, pixel_vertices.max(axis=0))
    outline = Polygon(pixel_vertices)
    is_inside = select_pixel_centers(outline, (height, width))
    is_interior = select_pixel_centers(outline.buffer(-INTERIOR_BUFFER), (height, width))
    is_low_confidence = not is_reliable(outline, is_inside, is_interior)
    weights = (
        compute_pixel_coverage(outline, np.ones_like(is_inside)) if is_low_confidence else is_inside
    )
    return FieldGrid(
        row_offset=int(offset[1]),
        column_offset=int(offset[0]),
        geographic_vertices=geographic_vertices,
        pixel_vertices=pixel_vertices,
        weights=weights.astype(np.float32),
        is_interior=is_interior,
        is_low_confidence=is_low_confidence,
    )
