"""Hand-made scenes on a small grid near Konya. Positions are in pixels of that grid."""

from datetime import timedelta

import numpy as np
from pyproj import Transformer
from shapely import box

from cemre.core.clock import get_current_date
from dev.providers.landscape import Surface
from dev.providers.scene_files import RasterGrid, build_scene, write_scene_files

# Far from the zone's central meridian, so that grid north differs from map north by 1.6 degrees.
GRID = RasterGrid("EPSG:32636", left=270_000, top=4_190_000, width=60, height=60)
TO_GEOGRAPHIC = Transformer.from_crs(GRID.crs, "EPSG:4326", always_xy=True)


def locate_pixel(column, row):
    lng, lat = TO_GEOGRAPHIC.transform(GRID.left + column * 10, GRID.top - row * 10)
    return {"lat": lat, "lng": lng}


def build_rectangle(left=10, top=10, right=40, bottom=40):
    corners = [(left, top), (right, top), (right, bottom), (left, bottom)]
    return [locate_pixel(*corner) for corner in corners]


def build_raster(value, patch=None, patch_value=None):
    """Return `value` on the whole grid, with `patch_value` in the index expression `patch`."""
    raster = np.full((GRID.height, GRID.width), value)
    if patch is not None:
        raster[patch] = patch_value
    return raster


class SceneCatalogue:
    def __init__(self, directory):
        self.directory = directory
        self.scenes = []
        self.search_count = 0
        self.before_search = lambda: None

    def add_scene(self, *, ndvi=0.7, ndmi=0.25, is_cloud=False, age_days=1):
        scene_id = f"scene-{len(self.scenes)}"
        directory = self.directory / scene_id
        surface = Surface(build_raster(ndvi), build_raster(ndmi), build_raster(is_cloud))
        write_scene_files(directory, GRID, surface)
        scene_date = get_current_date() - timedelta(days=age_days)
        self.scenes.append(build_scene(scene_id, scene_date, box(30, 37, 31, 38), str(directory)))
        return self.scenes[-1]

    def search_scenes(self, polygons, *, start_date):
        self.search_count += 1
        self.before_search()
        return [scene for scene in self.scenes if scene.date >= start_date]
