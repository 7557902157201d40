from shapely import Polygon

from cemre.core.language import Language, LocalizedText
from cemre.core.schemas import Coordinate
from cemre.field_imports.coordinates import Vertex, find_coordinate_problem, parse_ring
from cemre.field_imports.features import Feature, Outline
from cemre.field_imports.files import read_features
from cemre.field_imports.names import find_feature_name, join_name
from cemre.field_imports.schemas import ImportedShape, ShapeProblem
from cemre.field_imports.simplification import is_too_complex, simplify_boundary
from cemre.fields.boundary import MAX_POINT_COUNT, compute_area_ha, validate_boundary
from cemre.fields.errors import AreaTooLargeError, AreaTooSmallError, BoundaryError

DEFAULT_NAME = LocalizedText(tr="Tarla", en="Field")


def build_shape(name: str, vertices: list[Vertex], hole_count: int) -> ImportedShape:
    """Return the shape of a longitude-latitude ring, or raise a `BoundaryError`."""
    points = [Coordinate(lat=lat, lng=lng) for lng, lat in vertices]
    if len(points) > MAX_POINT_COUNT:
        simplified_points = simplify_boundary(validate_boundary(points))
        if simplified_points is None:
            return ImportedShape(name=name, error=ShapeProblem.TOO_COMPLEX)
        points = simplified_points
    return ImportedShape(
        name=name,
        polygon=points,
        area_ha=compute_area_ha(validate_boundary(points)),
        dropped_hole_count=hole_count,
        is_simplified=len(points) < len(vertices),
    )


def convert_outline(name: str, outline: Outline, province_center: Coordinate) -> ImportedShape:
    try:
        vertices = parse_ring(outline.positions)
    except ValueError:
        return ImportedShape(name=name, error=ShapeProblem.INVALID_COORDINATES)
    if problem := find_coordinate_problem(vertices, province_center):
        return ImportedShape(name=name, error=problem)
    if len(vertices) > MAX_POINT_COUNT and is_too_complex(Polygon(vertices)):
        return ImportedShape(name=name, error=ShapeProblem.TOO_COMPLEX)
    try:
        return build_shape(name, vertices, outline.hole_count)
    except (AreaTooSmallError, AreaTooLargeError) as error:
        area_ha = compute_area_ha(Polygon(vertices))
        return ImportedShape(name=name, area_ha=area_ha, error=ShapeProblem(error.code))
    except BoundaryError as error:
        return ImportedShape(name=name, error=ShapeProblem(error.code))


def convert_feature(
    name: str, feature: Feature, province_center: Coordinate
) -> list[ImportedShape]:
    if not feature.outlines:
        return [ImportedShape(name=name, error=ShapeProblem.NOT_A_POLYGON)]
    if not feature.is_wgs84:
        return [ImportedShape(name=name, error=ShapeProblem.UNSUPPORTED_CRS)]
    if len(feature.outlines) == 1:
        return [convert_outline(name, feature.outlines[0], province_center)]
    return [
        convert_outline(join_name(name, f"({part_number})"), outline, province_center)
        for part_number, outline in enumerate(feature.outlines, start=1)
    ]


def read_shapes(
    content: bytes, *, language: Language, province_center: Coordinate
) -> list[ImportedShape]:
    """Return every shape of a boundary file in file order, each usable or with its problem."""
    shapes: list[ImportedShape] = []
    for feature_number, feature in enumerate(read_features(content), start=1):
        default_name = f"{DEFAULT_NAME.get_text(language)} {feature_number}"
        name = find_feature_name(feature.properties) or default_name
        shapes += convert_feature(name, feature, province_center)
    return shapes
