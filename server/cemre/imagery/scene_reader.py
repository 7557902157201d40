"""Windowed reads from the bands of one scene."""

from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from functools import cache

import numpy as np
import rasterio
from pyproj import Transformer
from rasterio.io import DatasetReader
from rasterio.windows import Window

from cemre.core.errors import ProviderError
from cemre.imagery.field_grid import PIXEL_SIZE_METERS, FieldGrid
from cemre.imagery.geometry import FloatArray, apply_affine
from cemre.providers.scenes import Band, Scene

GDAL_OPTIONS = {
    "GDAL_DISABLE_READDIR_ON_OPEN": "EMPTY_DIR",
    "GDAL_INGESTED_BYTES_AT_OPEN": 32_768,
    "GDAL_HTTP_MERGE_CONSECUTIVE_RANGES": "YES",
    "GDAL_HTTP_TIMEOUT": 30,
    "GDAL_HTTP_MAX_RETRY": 2,
    "GDAL_HTTP_RETRY_DELAY": 0.5,
    # Fields are read in block order, so one row of decoded blocks is enough.
    "GDAL_CACHEMAX": 48 * 2**20,
    # Otherwise GDAL remembers a failed request, and the scene never recovers in this process.
    "CPL_VSIL_CURL_NON_CACHED": "/vsicurl/",
}


@cache
def get_transformer(crs_wkt: str) -> Transformer:
    return Transformer.from_crs("EPSG:4326", crs_wkt, always_xy=True)


class SceneReader:
    """Reads every band on the grid of the red band."""

    def __init__(self, scene: Scene, datasets: dict[Band, DatasetReader]) -> None:
        red = datasets[scene.red]
        if not np.allclose(red.res, PIXEL_SIZE_METERS, rtol=0.01):
            raise ProviderError(f"red resolution={red.res}, expected {PIXEL_SIZE_METERS} m")
        if any(other.crs != red.crs or other.transform.b != 0 for other in datasets.values()):
            raise ProviderError(f"scene id={scene.id}: expected north-up bands in one CRS")
        self.scene = scene
        self._datasets = datasets
        self._to_pixels = np.reshape(~red.transform, (3, 3))[:2]
        self._band_transforms = {
            band: ~dataset.transform @ red.transform for band, dataset in datasets.items()
        }
        self._block_shape: tuple[int, int] = red.block_shapes[0]
        self._transformer = get_transformer(red.crs.to_wkt())

    def project_vertices(self, geographic_vertices: FloatArray) -> FloatArray:
        """Return longitude-latitude points as column and row."""
        projected_vertices = np.column_stack(self._transformer.transform(*geographic_vertices.T))
        return apply_affine(self._to_pixels, projected_vertices)

    def locate_block(self, scene_vertices: FloatArray) -> tuple[float, float]:
        """Return the row and column of the first raster block under `scene_vertices`."""
        column, row = scene_vertices.min(axis=0)
        return row // self._block_shape[0], column // self._block_shape[1]

    def read_band(self, band: Band, grid: FieldGrid) -> FloatArray:
        """Return physical values by nearest neighbour: NaN for nodata and outside the raster."""
        dataset, to_band = self._datasets[band], self._band_transforms[band]
        height, width = grid.weights.shape
        rows = np.floor((np.arange(height) + grid.row_offset + 0.5) * to_band.e + to_band.f)
        columns = np.floor((np.arange(width) + grid.column_offset + 0.5) * to_band.a + to_band.c)
        top, bottom = rows.searchsorted([0, dataset.height])
        left, right = columns.searchsorted([0, dataset.width])
        values = np.full((height, width), np.nan, np.float32)
        if top == bottom or left == right:
            return values

        row_indices = (rows[top:bottom] - rows[top]).astype(int)
        column_indices = (columns[left:right] - columns[left]).astype(int)
        window = Window(columns[left], rows[top], column_indices[-1] + 1, row_indices[-1] + 1)
        stored = dataset.read(1, window=window)[row_indices][:, column_indices]
        values[top:bottom, left:right] = np.where(
            stored == band.nodata, np.nan, stored * band.scale + band.offset
        )
        return values


@contextmanager
def open_scene(scene: Scene) -> Iterator[SceneReader]:
    bands = {scene.red, scene.near_infrared, scene.shortwave_infrared, scene.classification}
    with rasterio.Env(**GDAL_OPTIONS), ExitStack() as resources:
        datasets = {
            band: resources.enter_context(rasterio.open(band.url, driver=band.driver))
            for band in bands
        }
        yield SceneReader(scene, datasets)
