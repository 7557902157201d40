import json
import re

from cemre.field_imports.errors import FileEncodingError, MalformedFileError, UnsupportedFileError
from cemre.field_imports.features import Feature, Outline, enforce_shape_limit, read_line

# WGS 84, and the ETRS89 (4258) and TUREF (5252) degrees that agree with it to about a metre.
WGS84_CRS_PATTERN = re.compile(r"\b(CRS:?84|WGS ?84|4326|4979|4258|5252)$", re.IGNORECASE)


def is_wgs84_crs(crs: object) -> bool:
    """GeoJSON is WGS 84 unless its `crs` member identifies another system."""
    match crs:
        case {"properties": {"name": name} | {"code": name} | {"href": name}} if name:
            return WGS84_CRS_PATTERN.search(str(name).strip()) is not None
        case _:
            return True


def read_geometry(geometry: object) -> list[Outline]:
    match geometry:
        case {"type": "Polygon", "coordinates": [list(outer_ring), *holes]}:
            return [Outline(outer_ring, hole_count=len(holes))]
        case {"type": "Polygon"}:
            return [Outline([])]
        case {"type": "LineString", "coordinates": list(positions)}:
            return read_line(positions)
        case {"type": "MultiPolygon", "coordinates": list(parts)}:
            enforce_shape_limit(len(parts))
            members = [{"type": "Polygon", "coordinates": part} for part in parts]
        case {"type": "MultiLineString", "coordinates": list(parts)}:
            enforce_shape_limit(len(parts))
            members = [{"type": "LineString", "coordinates": part} for part in parts]
        case {"type": "GeometryCollection", "geometries": list(geometries)}:
            enforce_shape_limit(len(geometries))
            members = geometries
        case _:
            return []
    return [outline for member in members for outline in read_geometry(member)]


def read_feature(feature: object, *, is_wgs84: bool) -> Feature:
    match feature:
        case {"geometry": geometry, "properties": dict(properties)}:
            return Feature(properties, read_geometry(geometry), is_wgs84)
        case {"geometry": geometry}:
            return Feature({}, read_geometry(geometry), is_wgs84)
        case _:
            return Feature({}, read_geometry(feature), is_wgs84)


def read_geojson(content: bytes) -> list[Feature]:
    """Read a FeatureCollection, a Feature or a bare geometry."""
    try:
        document = json.loads(content)
    except UnicodeDecodeError as error:
        raise FileEncodingError("content is not UTF-8, UTF-16 or UTF-32") from error
    except ValueError as error:
        raise MalformedFileError("content is not valid JSON") from error
    match document:
        case {"features": list(features)}:
            enforce_shape_limit(len(features))
        case {"geometry": _} | {"coordinates": _} | {"geometries": _}:
            features = [document]
        case _:
            raise UnsupportedFileError("content is JSON but not GeoJSON")
    is_wgs84 = is_wgs84_crs(document.get("crs"))
    return [read_feature(feature, is_wgs84=is_wgs84) for feature in features]
