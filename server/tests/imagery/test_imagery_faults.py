from dataclasses import replace
from pathlib import Path

import pytest
import rasterio
from werkzeug import Response

from cemre.core.errors import ProviderError
from cemre.imagery import measurement
from cemre.imagery.batches import BATCH_TIMEOUT
from cemre.imagery.indices import measure_field
from tests.support.scenes import build_rectangle


def fail_search():
    raise ProviderError("STAC search failed")


def test_failed_search_keeps_the_results_and_their_age(catalogue, analyse_field, run_scheduler):
    catalogue.add_scene(ndvi=0.7)
    field = analyse_field()
    analysis = field.get_analysis()
    catalogue.before_search = fail_search

    run_scheduler(days=1)

    assert field.list_health_indices() == [0.7]
    assert field.get_analysis() == {**analysis, "status": "delayed"}


def test_failed_backfill_is_retried_within_minutes(catalogue, analyse_field, run_scheduler):
    catalogue.add_scene(ndvi=0.7, age_days=200)
    catalogue.before_search = fail_search
    field = analyse_field()
    catalogue.before_search = lambda: None

    run_scheduler(minutes=2)

    assert field.list_health_indices() == [0.7]
    assert field.get_analysis()["status"] == "up_to_date"


def test_slow_provider_ends_the_batch_within_its_lease(catalogue, analyse_field, clock):
    catalogue.add_scene()
    catalogue.before_search = lambda: clock.shift(BATCH_TIMEOUT)

    assert analyse_field().get_analysis()["status"] == "delayed"


@pytest.mark.parametrize(("age_days", "expected_status"), [(1, "delayed"), (50, "up_to_date")])
def test_corrupt_scene_does_not_stop_the_others(
    catalogue, analyse_field, age_days, expected_status
):
    catalogue.add_scene(ndvi=0.5, age_days=100)
    catalogue.add_scene(ndvi=0.7, age_days=5)
    Path(catalogue.add_scene(age_days=age_days).red.url).write_text("<html>")

    field = analyse_field()

    assert field.list_health_indices() == [0.5, 0.7]
    assert field.get_analysis()["status"] == expected_status


def test_scene_is_read_once_its_host_recovers(catalogue, analyse_field, run_scheduler, httpserver):
    scene = catalogue.add_scene(ndvi=0.7, age_days=100)
    content = Path(scene.red.url).read_bytes()
    catalogue.scenes = [replace(scene, red=replace(scene.red, url=httpserver.url_for("/B04.tif")))]
    httpserver.expect_request("/B04.tif").respond_with_data(status=404)
    field = analyse_field()
    httpserver.clear()
    httpserver.expect_request("/B04.tif").respond_with_handler(
        lambda request: Response(content).make_conditional(request, True, len(content))
    )

    run_scheduler(minutes=2)

    assert field.list_health_indices() == [0.7]


def test_unsupported_resolution_is_not_misread(catalogue, analyse_field):
    with rasterio.open(catalogue.add_scene().red.url, "r+") as dataset:
        dataset.transform @= rasterio.Affine.scale(3)

    field = analyse_field()

    assert (field.list_observations(), field.get_analysis()["status"]) == ([], "delayed")


def test_failing_field_does_not_stop_its_neighbor(catalogue, create_field, runtime, monkeypatch):
    def fail_small_field(reader, grid):
        if grid.is_low_confidence:
            raise ArithmeticError
        return measure_field(reader, grid)

    monkeypatch.setattr(measurement, "measure_field", fail_small_field)
    catalogue.add_scene()
    fields = [create_field(build_rectangle(10, 50, 12, 53)), create_field()]

    runtime.task_queue.run_tasks(runtime)

    assert [field.get_analysis()["status"] for field in fields] == ["delayed", "up_to_date"]


def test_sliver_across_a_province_is_never_searched(catalogue, analyse_field, run_scheduler):
    sliver = [{"lat": 37, "lng": 32}, {"lat": 38, "lng": 33}, {"lat": 38.0001, "lng": 33}]
    field = analyse_field(sliver)

    run_scheduler(days=1)

    assert (field.get_analysis()["status"], catalogue.search_count) == ("unsupported", 0)
