from enum import StrEnum, auto

from pydantic import Field

from cemre.core.schemas import Coordinate, ResponseModel


class ShapeProblem(StrEnum):
    NOT_A_POLYGON = auto()
    INVALID_COORDINATES = auto()
    UNSUPPORTED_CRS = auto()
    SWAPPED_COORDINATES = auto()
    TOO_COMPLEX = auto()
    # The codes of the `BoundaryError` subclasses.
    TOO_FEW_POINTS = auto()
    SELF_INTERSECTING = auto()
    AREA_TOO_SMALL = auto()
    AREA_TOO_LARGE = auto()


class ImportedShape(ResponseModel):
    """A boundary that can be saved as a field, or an `error` with an empty `polygon`."""

    name: str
    polygon: list[Coordinate] = Field(default_factory=list)
    area_ha: float | None = None
    error: ShapeProblem | None = None
    dropped_hole_count: int = 0
    is_simplified: bool = False
