import numpy as np
import pytest
import shapely

from cemre.imagery.field_grid import select_pixel_centers

WINDOW_SHAPE = (30, 40)


@pytest.mark.parametrize("seed", range(10))
def test_scanline_fill_matches_shapely_on_concave_parts_beyond_the_window(seed):
    centers = np.random.default_rng(seed).uniform(-5, 45, (80, 2))
    geometry = shapely.MultiPoint(centers).buffer(3, quad_segs=2)
    rows, columns = np.indices(WINDOW_SHAPE)
    expected = shapely.contains_xy(geometry, columns + 0.5, rows + 0.5)

    assert np.array_equal(select_pixel_centers(geometry, WINDOW_SHAPE), expected)


def test_empty_geometry_selects_no_pixel():
    assert not select_pixel_centers(shapely.Polygon(), WINDOW_SHAPE).any()
