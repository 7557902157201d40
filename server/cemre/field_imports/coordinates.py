"""Parsing of positions, and detection of those that are not longitude-latitude degrees."""

import math
from collections.abc import Sequence
from itertools import groupby

from shapely import Point, box

from cemre.core.schemas import Coordinate
from cemre.field_imports.schemas import ShapeProblem
from cemre.fields.boundary import WGS84

Vertex = tuple[float, float]

TURKIYE_BOUNDS = box(25.6, 35.8, 44.9, 42.2)
NEAR_PROVINCE_METERS = 100_000
FAR_FROM_PROVINCE_METERS = 200_000


def parse_position(position: object) -> Vertex:
    match position:
        case [x, y] | [x, y, _]:
            vertex = (float(str(x)), float(str(y)))
            if all(map(math.isfinite, vertex)):
                return vertex
    raise ValueError("position is not two or three finite numbers")


def parse_ring(positions: Sequence[object]) -> list[Vertex]:
    """Return an open ring without consecutive duplicates, or raise `ValueError`."""
    vertices = [vertex for vertex, _ in groupby(map(parse_position, positions))]
    return vertices[:-1] if len(vertices) > 1 and vertices[0] == vertices[-1] else vertices


def is_in_degree_range(vertices: Sequence[Vertex]) -> bool:
    return all(abs(x) <= 180 and abs(y) <= 90 for x, y in vertices)


def is_latitude_first(vertex: Vertex, province_center: Coordinate) -> bool:
    x, y = vertex
    if not TURKIYE_BOUNDS.contains(Point(y, x)):
        return False
    if not TURKIYE_BOUNDS.contains(Point(x, y)):
        return True
    # Between 36 and 42 degrees east both orders are in Türkiye, so the farmer's province decides.
    *_, distance = WGS84.inv(x, y, province_center.lng, province_center.lat)
    *_, swapped_distance = WGS84.inv(y, x, province_center.lng, province_center.lat)
    return bool(distance > FAR_FROM_PROVINCE_METERS and swapped_distance < NEAR_PROVINCE_METERS)


def find_coordinate_problem(
    vertices: Sequence[Vertex], province_center: Coordinate
) -> ShapeProblem | None:
    if not is_in_degree_range(vertices):
        is_swapped = is_in_degree_range([(y, x) for x, y in vertices])
        return ShapeProblem.SWAPPED_COORDINATES if is_swapped else ShapeProblem.UNSUPPORTED_CRS
    if vertices and is_latitude_first(vertices[0], province_center):
        return ShapeProblem.SWAPPED_COORDINATES
    return None
