"""What the GeoJSON and KML readers extract from a file, before any validation."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from cemre.field_imports.errors import TooManyShapesError

MAX_SHAPE_COUNT = 200


@dataclass(frozen=True)
class Outline:
    # As written in the file. A well-formed position is [longitude, latitude, altitude?].
    positions: Sequence[object]
    hole_count: int = 0


@dataclass(frozen=True)
class Feature:
    properties: Mapping[str, object]
    # Empty for a point, an open line or a missing geometry.
    outlines: list[Outline]
    is_wgs84: bool = True


def enforce_shape_limit(shape_count: int) -> None:
    if shape_count > MAX_SHAPE_COUNT:
        raise TooManyShapesError(f"shape_count={shape_count}, maximum {MAX_SHAPE_COUNT}")


def read_line(positions: Sequence[object]) -> list[Outline]:
    """Return a closed line, which is how CAD and GPS tools write a boundary, as an outline."""
    is_closed = len(positions) > 1 and positions[0] == positions[-1]
    return [Outline(positions)] if is_closed else []
