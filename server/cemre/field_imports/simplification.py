import math

import numpy as np
from shapely import Polygon, coverage_simplify

from cemre.core.schemas import Coordinate
from cemre.fields.boundary import MAX_POINT_COUNT

MAX_AREA_CHANGE_RATIO = 0.01
# Gained and lost area can cancel out, so their sum is bounded too.
MAX_SYMMETRIC_DIFFERENCE_RATIO = 0.05
# Tolerances to try, as fractions of the square root of the polygon's area.
TOLERANCE_RATIOS = np.geomspace(0.002, 0.25, num=24)
MAX_VERTEX_COUNT = 5000
# The perimeter, relative to that of the bounding box.
MAX_PERIMETER_RATIO = 10


def is_too_complex(polygon: Polygon) -> bool:
    """A linear-time check. Validation and simplification are quadratic in the worst case."""
    return (
        len(polygon.exterior.coords) - 1 > MAX_VERTEX_COUNT
        or polygon.length > MAX_PERIMETER_RATIO * polygon.envelope.length
    )


def is_within_tolerance(simplified: Polygon, original: Polygon) -> bool:
    if abs(simplified.area - original.area) > MAX_AREA_CHANGE_RATIO * original.area:
        return False
    difference = simplified.symmetric_difference(original)
    return difference.area <= MAX_SYMMETRIC_DIFFERENCE_RATIO * original.area


def simplify_boundary(polygon: Polygon) -> list[Coordinate] | None:
    """Return at most `MAX_POINT_COUNT` of the vertices, or None if that distorts `polygon`.

    `coverage_simplify` is Visvalingam-Whyatt: it first removes the vertices that matter least
    to the area, and never introduces a self-intersection.
    """
    simplified = polygon
    for ratio in TOLERANCE_RATIOS:
        simplified = coverage_simplify(simplified, ratio * math.sqrt(polygon.area))
        vertices = simplified.exterior.coords
        # `coords` repeats the first vertex at the end.
        if len(vertices) - 1 <= MAX_POINT_COUNT:
            if not is_within_tolerance(simplified, polygon):
                return None
            return [Coordinate(lat=lat, lng=lng) for lng, lat in vertices[:-1]]
    return None
