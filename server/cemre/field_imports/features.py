"""What the GeoJSON and KML readers extract from a file, before any validation."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass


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


def read_line(positions: Sequence[object]) -> list[Outline]:
    """Return a closed line, which is how CAD and GPS tools write a boundary, as an outline."""
    is_closed = len(positions) > 1 and positions[0] == positions[-1]
    return [Outline(positions)] if is_closed else []
