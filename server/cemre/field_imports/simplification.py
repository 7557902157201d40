import math

import numpy as np
from shapely import Polygon, coverage_simplify

from cemre.core.schemas import Coordinate
from cemre.fields.boundary import MAX_POINT_COUNT

MAX_AREA_CHANGE_RATIO = 0.01
# Tolerances to try, as fractions of the square root of the polygon's area.
TOLERANCE_RATIOS = np.geomspace(0.001, 1, num=40)


def simplify_boundary(polygon: Polygon) -> list[Coordinate] | None:
    """Return at most `MAX_POINT_COUNT` of the vertices, or None if the area would change by 1%.

    `coverage_simplify` is Visvalingam-Whyatt: it first removes the vertices that matter least
    to the area, and never introduces a self-intersection.
    """
    simplified = polygon
    for ratio in TOLERANCE_RATIOS:
        simplified = coverage_simplify(simplified, ratio * math.sqrt(polygon.area))
        vertices = simplified.exterior.coords
        # `coords` repeats the first vertex at the end.
        if len(vertices) - 1 <= MAX_POINT_COUNT:
            if abs(simplified.area / polygon.area - 1) > MAX_AREA_CHANGE_RATIO:
                return None
            return [Coordinate(lat=lat, lng=lng) for lng, lat in vertices[:-1]]
    return None
