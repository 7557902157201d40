from collections.abc import Iterable, Mapping

from shapely import Polygon


def build_polygon(points: Iterable[Mapping[str, float]]) -> Polygon:
    """Return a stored ring as a longitude-latitude polygon."""
    return Polygon([(point["lng"], point["lat"]) for point in points])
