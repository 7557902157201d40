"""Detection of problem zones: patches whose NDVI is far below the rest of the field."""

from dataclasses import dataclass

import numpy as np
import shapely
from shapely import Polygon
from shapely.geometry.base import BaseGeometry

from cemre.fields.boundary import SQUARE_METERS_PER_HECTARE
from cemre.imagery.field_grid import PIXEL_SIZE_METERS, FieldGrid
from cemre.imagery.geometry import FloatArray, Mask, apply_affine, dilate_mask, fit_affine
from cemre.imagery.indices import MIN_CANOPY_NDVI
from cemre.imagery.models import Limitation, ProblemZone

MIN_ASSESSED_PIXEL_COUNT = 30
MIN_MEDIAN_NDVI = 0.3
# 1.4826 scales a median absolute deviation to a standard deviation.
DEVIATION_FACTOR = 2.5 * 1.4826
MIN_NDVI_DEFICIT = 0.1
# Relative to the upper quartile of the field's NDVI.
MAX_FAILED_CROP_NDVI_RATIO = 0.5
# In pixels. A headland, a track or an imprecise boundary reaches this far into the interior.
MAX_EDGE_WIDTH = 2
MIN_CORE_SHARE = 1 / 3
# In pixels. The rim of a cloud and the edge of the swath look weak.
GAP_MARGIN = 2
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
    rows, columns = np.nonzero(is_weak)
    if rows.size == 0:
        return []
    # The parts of the union are the groups of edge-connected pixels.
    union = shapely.coverage_union_all(shapely.box(columns, rows, columns + 1, rows + 1))
    patches = [patch for patch in shapely.get_parts(union) if patch.area >= MIN_ZONE_PIXEL_COUNT]
    patches.sort(key=lambda patch: patch.area, reverse=True)
    to_geographic = fit_affine(grid.pixel_vertices, grid.geographic_vertices)
    return [build_zone(patch, to_geographic) for patch in patches[:MAX_ZONE_COUNT]]


def select_core(is_interior: Mask) -> Mask:
    """Return the interior without the field's edge, which is narrower in a small or thin field."""
    min_pixel_count = MIN_CORE_SHARE * np.count_nonzero(is_interior)
    for edge_width in range(MAX_EDGE_WIDTH, 0, -1):
        is_core = ~dilate_mask(~is_interior, edge_width)
        if np.count_nonzero(is_core) >= min_pixel_count:
            return is_core
    return is_interior


def remove_edge_strips(is_weak: Mask, is_interior: Mask) -> Mask:
    """Keep a weak pixel of the field's edge only where it continues a weak patch of the core."""
    is_kept = is_weak & select_core(is_interior)
    for _ in range(MAX_EDGE_WIDTH):
        is_kept = is_weak & dilate_mask(is_kept, 1)
    return is_kept


def get_quantile(sorted_values: FloatArray, fraction: float) -> float:
    """On the pixels of one field, `np.quantile` takes several times as long as a sort."""
    return float(sorted_values[int(fraction * sorted_values.size)])


def compute_weak_threshold(ndvi_values: FloatArray) -> float | None:
    """Return the NDVI below which a pixel is weak, or None without a crop to compare it with."""
    sorted_values = np.sort(ndvi_values)
    median, upper_quartile = get_quantile(sorted_values, 0.5), get_quantile(sorted_values, 0.75)
    thresholds = []
    if median >= MIN_MEDIAN_NDVI:
        deviation = get_quantile(np.sort(np.abs(ndvi_values - median)), 0.5)
        thresholds.append(median - max(DEVIATION_FACTOR * deviation, MIN_NDVI_DEFICIT))
    # A large failed part is no outlier: it lowers the median and raises the deviation itself.
    if upper_quartile >= MIN_CANOPY_NDVI:
        thresholds.append(MAX_FAILED_CROP_NDVI_RATIO * upper_quartile)
    return max(thresholds, default=None)


def detect_problem_zones(
    ndvi: FloatArray, grid: FieldGrid, *, is_clear: Mask, is_obscured: Mask
) -> ZoneDetection:
    if grid.is_low_confidence or np.count_nonzero(grid.is_interior) < MIN_ASSESSED_PIXEL_COUNT:
        return ZoneDetection([], Limitation.SMALL_FIELD)
    is_gap = is_obscured | ((grid.weights > 0) & ~is_clear)
    is_assessed = grid.is_interior
    if is_gap.any():
        is_assessed = is_assessed & ~dilate_mask(is_gap, GAP_MARGIN)
    if np.count_nonzero(is_assessed) < MIN_ASSESSED_PIXEL_COUNT:
        return ZoneDetection([], Limitation.CLOUDS)
    threshold = compute_weak_threshold(ndvi[is_assessed])
    if threshold is None:
        return ZoneDetection([], Limitation.SPARSE_CANOPY)
    is_weak = is_assessed & (ndvi < threshold)
    if np.count_nonzero(is_weak) < MIN_ZONE_PIXEL_COUNT:
        return ZoneDetection([])
    return ZoneDetection(trace_zones(remove_edge_strips(is_weak, grid.is_interior), grid))
