"""The grid on which nearby fields share a forecast. A cell is 0.1°: about 11 × 9 km in Türkiye."""

from cemre.core.schemas import Coordinate

CELLS_PER_DEGREE = 10
COLUMN_COUNT = 360 * CELLS_PER_DEGREE + 1


def compute_cell_id(*, lat: float, lng: float) -> int:
    row = round((lat + 90) * CELLS_PER_DEGREE)
    column = round((lng + 180) * CELLS_PER_DEGREE)
    return row * COLUMN_COUNT + column


def compute_cell_center(cell_id: int) -> Coordinate:
    row, column = divmod(cell_id, COLUMN_COUNT)
    return Coordinate(
        lat=(row - 90 * CELLS_PER_DEGREE) / CELLS_PER_DEGREE,
        lng=(column - 180 * CELLS_PER_DEGREE) / CELLS_PER_DEGREE,
    )
