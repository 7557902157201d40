"""Writes a `Surface` as the GeoTIFFs of a Sentinel-2 L2A scene."""

import math
from dataclasses import dataclass
from datetime import UTC, date, datetime, time
from pathlib import Path

import numpy as np
import rasterio
from pyproj import Transformer
from shapely.geometry.base import BaseGeometry

from cemre.imagery.field_grid import PIXEL_SIZE_METERS
from cemre.imagery.geometry import FloatArray
from cemre.providers.scenes import BASELINE_OFFSET, DIGITAL_NUMBER_SCALE, Band, Scene
from dev.providers.landscape import Surface

VEGETATION_CLASS, SOIL_CLASS, CLOUD_CLASS = 4, 5, 9
CLOUD_REFLECTANCE = 0.6
COARSE_PIXEL_SIZE_METERS = 2 * PIXEL_SIZE_METERS


@dataclass(frozen=True)
class RasterGrid:
    """A north-up UTM grid of 10 m pixels."""

    crs: str
    left: float
    top: float
    width: int
    height: int

    def compute_pixel_coordinates(self) -> tuple[FloatArray, FloatArray]:
        """Return the longitude and the latitude of each pixel centre."""
        eastings, northings = np.meshgrid(
            self.left + (np.arange(self.width) + 0.5) * PIXEL_SIZE_METERS,
            self.top - (np.arange(self.height) + 0.5) * PIXEL_SIZE_METERS,
        )
        transformer = Transformer.from_crs(self.crs, "EPSG:4326", always_xy=True)
        longitudes, latitudes = transformer.transform(eastings, northings)
        return longitudes, latitudes


def build_raster_grid(footprint: BaseGeometry) -> RasterGrid:
    center = footprint.centroid
    zone = int((center.x + 180) // 6) % 60 + 1
    crs = f"EPSG:{(32600 if center.y >= 0 else 32700) + zone}"
    transformer = Transformer.from_crs("EPSG:4326", crs, always_xy=True)
    left, bottom, right, top = (
        math.floor(meters / COARSE_PIXEL_SIZE_METERS) * COARSE_PIXEL_SIZE_METERS
        for meters in transformer.transform_bounds(*footprint.bounds)
    )
    return RasterGrid(
        crs, left, top, (right - left) // PIXEL_SIZE_METERS, (top - bottom) // PIXEL_SIZE_METERS
    )


def encode_bands(surface: Surface) -> dict[str, np.ndarray]:
    """Return the stored values by file name. As in a real scene, two bands have 20 m pixels."""

    def encode_reflectance(reflectance: FloatArray) -> np.ndarray:
        visible_reflectance = np.where(surface.is_cloud, CLOUD_REFLECTANCE, reflectance)
        digital_numbers = (visible_reflectance - BASELINE_OFFSET) / DIGITAL_NUMBER_SCALE
        return digital_numbers.round().astype(np.uint16)

    ndvi, ndmi = surface.ndvi, surface.ndmi
    near_infrared = 0.22 + 0.25 * ndvi
    classes = np.select([surface.is_cloud, ndvi > 0.4], [CLOUD_CLASS, VEGETATION_CLASS], SOIL_CLASS)
    return {
        "B04.tif": encode_reflectance(near_infrared * (1 - ndvi) / (1 + ndvi)),
        "B08.tif": encode_reflectance(near_infrared),
        "B11.tif": encode_reflectance(near_infrared * (1 - ndmi) / (1 + ndmi))[::2, ::2],
        "SCL.tif": classes.astype(np.uint8)[::2, ::2],
    }


def write_band(path: Path, grid: RasterGrid, values: np.ndarray, **options: object) -> None:
    height, width = values.shape
    pixel_size = PIXEL_SIZE_METERS * grid.width / width
    transform = rasterio.Affine(pixel_size, 0, grid.left, 0, -pixel_size, grid.top)
    profile = {"width": width, "height": height, "count": 1, "dtype": values.dtype}
    with rasterio.open(path, "w", crs=grid.crs, transform=transform, **profile, **options) as band:
        band.write(values, 1)


def write_scene_files(directory: Path, grid: RasterGrid, surface: Surface) -> None:
    directory.mkdir(parents=True, exist_ok=True)
    for file_name, values in encode_bands(surface).items():
        write_band(directory / file_name, grid, values, driver="GTiff")


def build_scene(scene_id: str, scene_date: date, footprint: BaseGeometry, location: str) -> Scene:
    """`location` is the directory or URL of the files that `encode_bands` names."""

    def build_reflectance_band(file_name: str) -> Band:
        return Band(f"{location}/{file_name}", scale=DIGITAL_NUMBER_SCALE, offset=BASELINE_OFFSET)

    return Scene(
        id=scene_id,
        date=scene_date,
        processed_at=datetime.combine(scene_date, time(), UTC),
        footprint=footprint,
        red=build_reflectance_band("B04.tif"),
        near_infrared=build_reflectance_band("B08.tif"),
        shortwave_infrared=build_reflectance_band("B11.tif"),
        classification=Band(f"{location}/SCL.tif"),
    )
