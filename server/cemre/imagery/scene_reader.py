"""Windowed reads from the bands of one scene."""

from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from functools import cache

import numpy as np
import rasterio
from numpy.typing import NDArray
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
    # Two rows of a cell's decoded blocks: a field on a block's border also reads the next row.
    "GDAL_CACHEMAX": 80 * 2**20,
    # Otherwise GDAL remembers a failed request, and the scene never recovers in this process.
    "CPL_VSIL_CURL_NON_CACHED": "/vsicurl/",
}

# Row and column.
BlockIndex = tuple[int, int]


@cache
def get_transformer(crs_wkt: str) -> Transformer:
    return Transformer.from_crs("EPSG:4326", crs_wkt, always_xy=True)


class AxisMapping:
    """The nearest row or column of a band for each row or column of the scene's grid."""

    def __init__(self, grid_length: int, band_length: int, *, scale: float, shift: float) -> None:
        band_indices = np.floor((np.arange(grid_length) + 0.5) * scale + shift).astype(int)
        self._start, end = band_indices.searchsorted([0, band_length]).tolist()
        self._band_indices = band_indices[self._start : end]

    def map_window(self, offset: int, length: int) -> tuple[slice, NDArray[np.int_]]:
        """Return the part of the window at `offset` that the band covers, and its band indices."""
        start = offset - self._start
        band_indices = self._band_indices[max(start, 0) : max(start + length, 0)]
        padding = max(-start, 0)
        return slice(padding, padding + len(band_indices)), band_indices


def build_axis_mappings(
    dataset: DatasetReader, red: DatasetReader
) -> tuple[AxisMapping, AxisMapping]:
    """Return the row and the column mapping from the grid of `red` to `dataset`."""
    to_band = ~dataset.transform @ red.transform
    return (
        AxisMapping(red.height, dataset.height, scale=to_band.e, shift=to_band.f),
        AxisMapping(red.width, dataset.width, scale=to_band.a, shift=to_band.c),
    )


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
        self._axis_mappings = {
            band: build_axis_mappings(dataset, red) for band, dataset in datasets.items()
        }
        self._block_shape: tuple[int, int] = red.block_shapes[0]
        self._transformer = get_transformer(red.crs.to_wkt())

    def project_vertices(self, geographic_vertices: FloatArray) -> FloatArray:
        """Return longitude-latitude points as column and row."""
        projected_vertices = np.column_stack(self._transformer.transform(*geographic_vertices.T))
        return apply_affine(self._to_pixels, projected_vertices)

    def locate_block(self, column: float, row: float) -> BlockIndex:
        """Return the raster block under the scene's pixel at `column` and `row`."""
        return int(row // self._block_shape[0]), int(column // self._block_shape[1])

    def read_band(self, band: Band, grid: FieldGrid) -> FloatArray:
        """Return physical values by nearest neighbour: NaN for nodata and outside the raster."""
        row_mapping, column_mapping = self._axis_mappings[band]
        height, width = grid.weights.shape
        row_slice, rows = row_mapping.map_window(grid.row_offset, height)
        column_slice, columns = column_mapping.map_window(grid.column_offset, width)
        values = np.full((height, width), np.nan, np.float32)
        if rows.size == 0 or columns.size == 0:
            return values

        top, left = int(rows[0]), int(columns[0])
        window = Window(left, top, int(columns[-1]) - left + 1, int(rows[-1]) - top + 1)
        stored = self._datasets[band].read(1, window=window, out_dtype=np.float64)
        stored[stored == band.nodata] = np.nan
        physical = stored * band.scale + band.offset
        if physical.shape != (rows.size, columns.size):
            physical = physical.take(columns - left, axis=1).take(rows - top, axis=0)
        values[row_slice, column_slice] = physical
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
