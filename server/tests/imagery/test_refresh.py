import numpy as np
import pytest

from cemre.imagery import tasks
from cemre.imagery.measurement import measure_fields
from tests.support.concurrency import run_concurrently
from tests.support.scenes import build_raster, build_rectangle

WEST_TO_EAST_NDVI = build_raster(0.8, np.s_[:, 42:], 0.5)
EASTERN_RECTANGLE = build_rectangle(left=44, right=58)


@pytest.fixture
def measured_scenes(monkeypatch):
    scenes = []

    def record_scene(scene, polygons):
        scenes.append(scene)
        return measure_fields(scene, polygons)

    monkeypatch.setattr(tasks, "measure_fields", record_scene)
    return scenes


@pytest.fixture
def interrupt_scene(monkeypatch):
    """Call `action` once, when the worker is about to measure `target_scene`."""

    def interrupt(target_scene, action):
        original_function = tasks.measure_fields

        def measure_after_action(scene, polygons):
            if scene == target_scene:
                monkeypatch.setattr(tasks, "measure_fields", original_function)
                action()
            return original_function(scene, polygons)

        monkeypatch.setattr(tasks, "measure_fields", measure_after_action)

    return interrupt


def test_backfill_covers_twelve_months_newest_first(catalogue, analyse_field, measured_scenes):
    _, oldest, newest, middle = (catalogue.add_scene(age_days=age) for age in (370, 360, 1, 100))

    analyse_field()

    assert measured_scenes == [newest, middle, oldest]


def test_nearby_fields_share_one_search_and_one_read(
    catalogue, create_field, runtime, measured_scenes
):
    scene = catalogue.add_scene(ndvi=WEST_TO_EAST_NDVI)
    fields = [create_field(), create_field(EASTERN_RECTANGLE)]

    runtime.task_queue.run_tasks(runtime)

    assert (catalogue.search_count, measured_scenes) == (1, [scene])
    assert [field.list_health_indices() for field in fields] == [[0.8], [0.5]]


def test_daily_refresh_reads_only_unseen_scenes(
    catalogue, analyse_field, run_scheduler, measured_scenes
):
    catalogue.add_scene(ndvi=0.5, age_days=1)
    catalogue.add_scene(is_cloud=True, age_days=2)
    field = analyse_field()
    measured_scenes.clear()
    late_scene = catalogue.add_scene(ndvi=0.4, age_days=4)
    new_scene = catalogue.add_scene(ndvi=0.6, age_days=0)

    run_scheduler(days=1)

    assert measured_scenes == [new_scene, late_scene]
    assert field.list_health_indices() == [0.4, 0.5, 0.6]


def test_refreshed_field_is_not_due_again(catalogue, analyse_field, run_scheduler):
    analyse_field()

    run_scheduler(seconds=0)

    assert catalogue.search_count == 1


def test_lost_task_is_recovered_by_the_scheduler(catalogue, create_field, runtime, run_scheduler):
    catalogue.add_scene(ndvi=0.7)
    field = create_field()
    runtime.task_queue.tasks.clear()

    run_scheduler(minutes=1)

    assert field.list_health_indices() == [0.7]


@pytest.mark.parametrize("is_clearest_first", [True, False])
def test_clearest_scene_of_a_date_is_kept(
    catalogue, analyse_field, count_overlay_files, is_clearest_first
):
    catalogue.add_scene(ndvi=0.5, is_cloud=build_raster(False, np.s_[:12], True))
    catalogue.add_scene(ndvi=0.7)
    if is_clearest_first:
        catalogue.scenes.reverse()

    assert analyse_field().list_health_indices() == [0.7]
    assert count_overlay_files() == 2


def test_observations_expire_after_twelve_months(
    catalogue, analyse_field, run_scheduler, count_overlay_files
):
    catalogue.add_scene(ndvi=0.5, age_days=365)
    catalogue.add_scene(ndvi=0.7)
    field = analyse_field()

    run_scheduler(days=1)

    assert field.list_health_indices() == [0.7]
    assert count_overlay_files() == 2


def test_redraw_discards_the_old_results_at_once(catalogue, analyse_field, count_overlay_files):
    catalogue.add_scene()
    field = analyse_field()

    field.save_field(EASTERN_RECTANGLE)

    assert field.get_analysis()["status"] == "analysing"
    assert (field.list_observations(), count_overlay_files()) == ([], 0)


def test_redraw_during_the_backfill_keeps_only_the_new_boundary(
    catalogue, create_field, runtime, interrupt_scene, count_overlay_files
):
    catalogue.add_scene(ndvi=WEST_TO_EAST_NDVI)
    older_scene = catalogue.add_scene(ndvi=WEST_TO_EAST_NDVI, age_days=6)
    field = create_field()
    interrupt_scene(older_scene, lambda: field.save_field(EASTERN_RECTANGLE))

    runtime.task_queue.run_tasks(runtime)

    assert field.list_health_indices() == [0.5, 0.5]
    assert count_overlay_files() == 4


def test_deletion_during_the_backfill_leaves_no_file(
    catalogue, create_field, runtime, interrupt_scene, count_overlay_files
):
    catalogue.add_scene()
    older_scene = catalogue.add_scene(age_days=6)
    interrupt_scene(older_scene, create_field().delete_field)

    runtime.task_queue.run_tasks(runtime)

    assert count_overlay_files() == 0


def test_killed_worker_is_resumed_after_its_lease_expires(
    catalogue, create_field, runtime, measured_scenes, interrupt_scene, run_scheduler
):
    def kill_worker():
        raise SystemExit

    scenes = [catalogue.add_scene(ndvi=0.7), catalogue.add_scene(ndvi=0.5, age_days=100)]
    field = create_field()
    interrupt_scene(scenes[1], kill_worker)
    with pytest.raises(SystemExit):
        runtime.task_queue.run_tasks(runtime)

    run_scheduler(minutes=11)

    assert measured_scenes == scenes
    assert field.list_health_indices() == [0.5, 0.7]


def test_slow_worker_does_not_damage_the_results_of_its_successor(
    catalogue, create_field, runtime, interrupt_scene, run_scheduler, count_overlay_files
):
    interrupt_scene(catalogue.add_scene(ndvi=0.7), lambda: run_scheduler(minutes=11))
    field = create_field()

    runtime.task_queue.run_tasks(runtime)

    assert (field.list_health_indices(), count_overlay_files()) == ([0.7], 2)


def test_concurrent_workers_measure_a_scene_once(catalogue, create_field, runtime, measured_scenes):
    scene = catalogue.add_scene()
    create_field()
    create_field(EASTERN_RECTANGLE)
    arguments = dict(runtime.task_queue.tasks)[tasks.refresh_cell_imagery]

    run_concurrently([lambda: tasks.refresh_cell_imagery(runtime, **arguments)] * 4)

    assert measured_scenes == [scene]
