from unittest.mock import DEFAULT, Mock
from uuid import UUID

import numpy as np
import pytest
from rasterio.errors import RasterioIOError

from cemre.imagery import chunks, measurement
from cemre.imagery.geometry import build_polygon
from cemre.imagery.measurement import measure_fields
from cemre.imagery.scene_reader import SceneReader, open_scene
from tests.support.scenes import build_raster, build_rectangle

# Three fields from west to east, each in a window of 10 x 10 pixels.
POLYGONS = {
    UUID(int=index): build_polygon(build_rectangle(left + 0.1, 10.1, left + 9.9, 19.9))
    for index, left in enumerate([0, 20, 40])
}


@pytest.mark.parametrize(
    ("limit_name", "limit"), [("MAX_CHUNK_FIELD_COUNT", 2), ("MAX_CHUNK_PIXEL_COUNT", 150)]
)
def test_chunk_ends_at_its_limit(catalogue, monkeypatch, limit_name, limit):
    monkeypatch.setattr(chunks, limit_name, limit)

    with open_scene(catalogue.add_scene()) as reader:
        field_counts = [len(grids) for grids in chunks.build_grid_chunks(reader, POLYGONS)]

    assert field_counts == [2, 1]


def test_each_field_keeps_its_own_result_across_chunks(catalogue, monkeypatch):
    monkeypatch.setattr(chunks, "MAX_CHUNK_FIELD_COUNT", 2)
    scene = catalogue.add_scene(
        ndvi=build_raster(0.5, np.s_[:, 40:], 0.8),
        is_cloud=build_raster(False, np.s_[:, 20:30], True),
    )

    measurements = measure_fields(scene, POLYGONS)

    west, middle, east = (measurements[field_id] for field_id in POLYGONS)
    assert middle is None
    assert (west.health_index, east.health_index) == pytest.approx((0.5, 0.8), abs=0.001)


@pytest.mark.parametrize("stage_name", ["detect_field_zones", "draw_overlays", "encode_overlays"])
def test_failure_in_a_stage_omits_only_that_field(catalogue, monkeypatch, stage_name):
    outcomes = [DEFAULT, ArithmeticError, DEFAULT]
    stage = Mock(wraps=getattr(measurement, stage_name), side_effect=outcomes)
    monkeypatch.setattr(measurement, stage_name, stage)

    assert set(measure_fields(catalogue.add_scene(), POLYGONS)) == {UUID(int=0), UUID(int=2)}


def test_unreadable_block_is_requested_once_across_chunks(catalogue, monkeypatch):
    read_band = Mock(side_effect=RasterioIOError)
    monkeypatch.setattr(SceneReader, "read_band", read_band)
    monkeypatch.setattr(chunks, "MAX_CHUNK_FIELD_COUNT", 2)

    assert measure_fields(catalogue.add_scene(), POLYGONS) == {}
    assert read_band.call_count == 1
