"""Detection of problem zones: patches whose NDVI is far below the rest of the field."""

from dataclasses import dataclass

import numpy as np
import shapely
from shapely import Polygon
from shapely.geometry.base import BaseGeometry

from cemre.fields.boundary import SQUARE_METERS_PER_HECTARE
from cemre.imagery.field_grid import PIXEL_SIZE_METERS, FieldGrid
from cemre.imagery.geometry import FloatArray, Mask, apply_affine, fit_affine, sum_neighborhoods
from cemre.imagery.models import Limitation, ProblemZone

MIN_ASSESSED_PIXEL_COUNT = 30
MIN_MEDIAN_NDVI = 0.3
# 1.4826 scales a median absolute deviation to a standard deviation.
DEVIATION_FACTOR = 2.5 * 1.4826
MIN_NDVI_DEFICIT = 0.1
MIN_ZONE_PIXEL_COUNT = 5
MAX_ZONE_COUNT = 20
# The tolerance grows with the length of an outline, which bounds its vertex count.
MIN_OUTLINE_TOLERANCE_PIXELS = 0.4
OUTLINE_TOLERANCE_RATIO = 0.004
COORDINATE_DECIMALS = 6


@dataclass(frozen=True)
class ZoneDetection:
    # Largest first.
    zones: list[ProblemZone]
    limitation: Limitation | None = None


def list_coordinates(geometry: BaseGeometry, to_geographic: FloatArray) -> list[dict[str, float]]:
    points = apply_affine(to_geographic, shapely.get_coordinates(geometry))
    return [{"lat": lat, "lng": lng} for lng, lat in points.round(COORDINATE_DECIMALS).tolist()]


def smooth_outline(patch: Polygon) -> BaseGeometry:
    """Join the midpoints of the outer pixel edges of `patch`, which removes its steps."""
    corners = shapely.get_coordinates(patch.exterior.segmentize(1))
    outline = Polygon((corners[:-1] + corners[1:]) / 2)
    tolerance = max(MIN_OUTLINE_TOLERANCE_PIXELS, outline.length * OUTLINE_TOLERANCE_RATIO)
    return outline.simplify(tolerance)


def build_zone(patch: Polygon, to_geographic: FloatArray) -> ProblemZone:
    return ProblemZone(
        polygon=list_coordinates(smooth_outline(patch), to_geographic)[:-1],
        center=list_coordinates(patch.point_on_surface(), to_geographic)[0],
        area_ha=patch.area * PIXEL_SIZE_METERS**2 / SQUARE_METERS_PER_HECTARE,
    )


def trace_zones(is_weak: Mask, grid: FieldGrid) -> list[ProblemZone]:
    if np.count_nonzero(is_weak) < MIN_ZONE_PIXEL_COUNT:
        return []
    # A patch that lies only in the outermost ring of the interior is the field's edge.
    core_rows, core_columns = np.nonzero(is_weak & (sum_neighborhoods(~grid.is_interior) == 0))
    if core_rows.size == 0:
        return []
    rows, columns = np.nonzero(is_weak)
    # The parts of the union are the groups of edge-connected pixels.
    union = shapely.coverage_union_all(shapely.box(columns, rows, columns + 1, rows + 1))
    patches = [
        patch
        for patch in shapely.get_parts(union)
        if patch.area >= MIN_ZONE_PIXEL_COUNT
        and np.any(shapely.contains_xy(patch, core_columns + 0.5, core_rows + 0.5))
    ]
    patches.sort(key=lambda patch: patch.area, reverse=True)
    to_geographic = fit_affine(grid.pixel_vertices, grid.geographic_vertices)
    return [build_zone(patch, to_geographic) for patch in patches[:MAX_ZONE_COUNT]]


def compute_median(values: FloatArray) -> float:
    """On the pixels of one field, `np.median` takes several times as long as a sort."""
    ordered = np.sort(values)
    return float(ordered[(values.size - 1) // 2] + ordered[values.size // 2]) / 2


def detect_problem_zones(
    ndvi: FloatArray, grid: FieldGrid, *, is_clear: Mask, is_obscured: Mask
) -> ZoneDetection:
    if grid.is_low_confidence or np.count_nonzero(grid.is_interior) < MIN_ASSESSED_PIXEL_COUNT:
        return ZoneDetection([], Limitation.SMALL_FIELD)
    # The rim of a cloud and the edge of the swath look weak, so two more pixels are left out.
    is_gap = is_obscured | ((grid.weights > 0) & ~is_clear)
    is_assessed = grid.is_interior
    if is_gap.any():
        is_assessed = is_assessed & (sum_neighborhoods(sum_neighborhoods(is_gap)) == 0)
    assessed_ndvi = ndvi[is_assessed]
    if assessed_ndvi.size < MIN_ASSESSED_PIXEL_COUNT:
        return ZoneDetection([], Limitation.CLOUDS)
    median = compute_median(assessed_ndvi)
    if median < MIN_MEDIAN_NDVI:
        return ZoneDetection([], Limitation.SPARSE_CANOPY)
    deviation = compute_median(np.abs(assessed_ndvi - median))
    threshold = median - max(DEVIATION_FACTOR * deviation, MIN_NDVI_DEFICIT)
    return ZoneDetection(trace_zones(is_assessed & (ndvi < threshold), grid))
