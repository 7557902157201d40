"""Validation and measurement of a field boundary."""

from collections.abc import Sequence

from pyproj import Geod
from shapely import Polygon

from cemre.core.schemas import Coordinate
from cemre.fields.errors import (
    AreaTooLargeError,
    AreaTooSmallError,
    SelfIntersectionError,
    TooFewPointsError,
)

MIN_POINT_COUNT = 3
MAX_POINT_COUNT = 100
MIN_AREA_HA = 0.05
MAX_AREA_HA = 2000
SQUARE_METERS_PER_HECTARE = 10_000
WGS84 = Geod(ellps="WGS84")


def compute_area_ha(polygon: Polygon) -> float:
    """Return the geodesic area inside the outer ring of a longitude-latitude `polygon`."""
    area, _perimeter = WGS84.polygon_area_perimeter(*polygon.exterior.xy)
    return abs(area) / SQUARE_METERS_PER_HECTARE


def validate_boundary(points: Sequence[Coordinate]) -> Polygon:
    """Return `points` as a longitude-latitude polygon, or raise a `BoundaryError`."""
    vertices = [(point.lng, point.lat) for point in points]
    if len(set(vertices)) < MIN_POINT_COUNT:
        raise TooFewPointsError(f"points has fewer than {MIN_POINT_COUNT} distinct vertices")
    polygon = Polygon(vertices)
    if not polygon.is_valid:
        raise SelfIntersectionError("points form a self-intersecting ring")
    area_ha = compute_area_ha(polygon)
    if area_ha < MIN_AREA_HA:
        raise AreaTooSmallError(f"area_ha={area_ha}, minimum {MIN_AREA_HA}")
    if area_ha > MAX_AREA_HA:
        raise AreaTooLargeError(f"area_ha={area_ha}, maximum {MAX_AREA_HA}")
    return polygon
