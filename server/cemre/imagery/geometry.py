from collections.abc import Iterable, Mapping

import numpy as np
from numpy.typing import NDArray
from shapely import Polygon

FloatArray = NDArray[np.floating]
Mask = NDArray[np.bool_]


def build_polygon(points: Iterable[Mapping[str, float]]) -> Polygon:
    """Return a stored ring as a longitude-latitude polygon."""
    return Polygon([(point["lng"], point["lat"]) for point in points])


def fit_affine(source_points: FloatArray, target_points: FloatArray) -> FloatArray:
    """Return the 2 x 3 matrix that best maps `source_points` to `target_points`.

    Over one field, a change of map projection is affine to a fraction of a pixel.
    """
    homogeneous_points = np.column_stack([source_points, np.ones(len(source_points))])
    return np.linalg.lstsq(homogeneous_points, target_points)[0].T


def apply_affine(matrix: FloatArray, points: FloatArray) -> FloatArray:
    return points @ matrix[:, :2].T + matrix[:, 2]


def sum_neighborhoods(values: FloatArray | Mask) -> FloatArray:
    """Return the sum of the 3 x 3 pixels around each pixel."""
    height, width = values.shape
    padded = np.zeros((height + 2, width + 2), np.float32)
    padded[1:-1, 1:-1] = values
    column_sums: FloatArray = padded[:-2] + padded[1:-1] + padded[2:]
    return column_sums[:, :-2] + column_sums[:, 1:-1] + column_sums[:, 2:]


def dilate_mask(mask: Mask, distance: int) -> Mask:
    """Return the pixels at most `distance` rows and columns away from a pixel of `mask`."""
    dilated = mask.copy()
    for rows in (dilated, dilated.T):
        for _ in range(distance):
            rows[1:] |= rows[:-1]
            rows[:-1] |= rows[1:]
    return dilated
