"""Generates scenes around any field. The real pipeline analyses them."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, timedelta
from pathlib import Path
from threading import Lock

from shapely import Polygon, box, total_bounds

from cemre.core.clock import get_current_date
from cemre.providers.scenes import Scene
from dev.providers.landscape import REVISIT_DAYS, Landscape
from dev.providers.scene_files import build_raster_grid, build_scene, write_scene_files

CLUSTER_SIZE_DEGREES = 0.06
FOOTPRINT_STEP_DEGREES = 0.002
# Older scenes are sparser, which keeps the backfill of a test farm short.
SCENE_AGES_DAYS = [*range(0, 30, REVISIT_DAYS), *range(30, 366, 3 * REVISIT_DAYS)]


def list_scene_dates(start_date: date) -> list[date]:
    """Return the acquisition dates from `start_date` to yesterday, newest first."""
    yesterday = get_current_date() - timedelta(days=1)
    latest_date = yesterday - timedelta(days=yesterday.toordinal() % REVISIT_DAYS)
    scene_dates = [latest_date - timedelta(days=age_days) for age_days in SCENE_AGES_DAYS]
    return [scene_date for scene_date in scene_dates if scene_date >= start_date]


def list_footprints(polygons: Sequence[Polygon]) -> list[Polygon]:
    """Return one rectangle around each cluster of nearby `polygons`."""
    clusters = defaultdict(list)
    for polygon in polygons:
        key = tuple(round(degrees / CLUSTER_SIZE_DEGREES) for degrees in polygon.centroid.coords[0])
        clusters[key].append(polygon)
    step = FOOTPRINT_STEP_DEGREES
    footprints = []
    for cluster in clusters.values():
        west, south, east, north = (round(edge / step) * step for edge in total_bounds(cluster))
        footprints.append(box(west - step, south - step, east + step, north + step))
    return footprints


def write_missing_scenes(directory: Path, footprint: Polygon, scene_dates: list[date]) -> None:
    """Write one subdirectory of `directory` for each of `scene_dates`, which are newest first."""
    missing_dates = [day for day in scene_dates if not (directory / str(day)).exists()]
    if not missing_dates:
        return
    grid = build_raster_grid(footprint)
    landscape = Landscape(*grid.compute_pixel_coordinates())
    for scene_date in missing_dates:
        surface = landscape.compute_surface(scene_date, age_days=(scene_dates[0] - scene_date).days)
        # The rename is atomic, so a killed worker leaves no partial scene.
        write_scene_files(directory / "partial", grid, surface)
        (directory / "partial").rename(directory / str(scene_date))


class FakeImageryProvider:
    def __init__(self, scene_directory: Path) -> None:
        self._scene_directory = scene_directory
        self._lock = Lock()

    def search_scenes(self, polygons: Sequence[Polygon], *, start_date: date) -> list[Scene]:
        scene_dates = list_scene_dates(start_date)
        scenes = []
        for footprint in list_footprints(polygons):
            name = "_".join(f"{edge:.3f}" for edge in footprint.bounds)
            directory = self._scene_directory / name
            with self._lock:
                write_missing_scenes(directory, footprint, scene_dates)
            scenes += [
                build_scene(f"{name}_{day}", day, footprint, f"{directory}/{day}")
                for day in scene_dates
            ]
        return scenes
