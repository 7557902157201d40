"""Rendering of an index as a Web Mercator PNG that spans the field's bounding box."""

import math
from collections.abc import Mapping
from dataclasses import dataclass
from io import BytesIO

import numpy as np
from PIL import Image, ImageColor, ImageDraw

from cemre.imagery.field_grid import FieldGrid
from cemre.imagery.geometry import FloatArray, Mask, fit_affine, sum_neighborhoods
from cemre.imagery.models import OverlayLayer

# The legends of the app use the same ramps (src/shared/styles/colors.ts).
COLOR_RAMPS = {
    OverlayLayer.HEALTH: ["#FFF2B2", "#E0DC6E", "#9CC653", "#419A4C", "#0A5538"],
    OverlayLayer.WATER_STRESS: ["#E6F3F8", "#F6CE8A", "#E8914A", "#B54F2E", "#66203A"],
}
# Opaque, because a green base map under a cloud would pass for a healthy crop.
UNMEASURED_COLOR = ImageColor.getrgb("#A9AFAB")
# The palette indices from 1 to COLOR_COUNT are the values from 0 to 1.
TRANSPARENT_INDEX = 0
COLOR_COUNT = 64
UNMEASURED_INDEX = COLOR_COUNT + 1
# At this length of the longer side, the boundary line covers the steps of the image's edge.
MIN_SIDE_LENGTH = 160
MAX_SIDE_LENGTH = 512


@dataclass(frozen=True)
class IndexRaster:
    # Coloured from 0 to 1.
    values: FloatArray
    # The field's other pixels are grey.
    is_measured: Mask


def build_palette(ramp: list[str]) -> bytes:
    channels = np.array([ImageColor.getrgb(color) for color in ramp]).T
    positions = np.linspace(0, len(ramp) - 1, COLOR_COUNT)
    colors = np.column_stack([np.interp(positions, range(len(ramp)), row) for row in channels])
    palette = np.vstack([UNMEASURED_COLOR, colors, UNMEASURED_COLOR])
    return palette.round().astype(np.uint8).tobytes()


PALETTES = {layer: build_palette(ramp) for layer, ramp in COLOR_RAMPS.items()}


def extend_values(values: FloatArray, is_known: Mask) -> FloatArray:
    """Fill unknown pixels from their known neighbours, so that roads and clouds do not bleed in."""
    neighbor_counts = sum_neighborhoods(is_known)
    neighbor_means = np.divide(
        sum_neighborhoods(np.where(is_known, values, 0)),
        neighbor_counts,
        out=np.full_like(values, values[is_known].mean()),
        where=neighbor_counts > 0,
    )
    return np.where(is_known, values, neighbor_means)


class OverlayRenderer:
    def __init__(self, grid: FieldGrid) -> None:
        longitudes, latitudes = np.radians(grid.geographic_vertices).T
        mercator_vertices = np.column_stack([longitudes, -np.arcsinh(np.tan(latitudes))])
        mercator_vertices -= mercator_vertices.min(axis=0)
        extent = mercator_vertices.max(axis=0)
        side_length = min(max(*grid.weights.shape, MIN_SIDE_LENGTH), MAX_SIDE_LENGTH)
        size = np.ceil(extent / extent.max() * side_length)
        image_vertices = mercator_vertices / extent * size

        self._is_in_field = grid.weights > 0
        self._size = (int(size[0]), int(size[1]))
        self._enlargement = math.ceil(side_length / max(grid.weights.shape))
        enlarged_vertices = grid.pixel_vertices * self._enlargement
        self._to_enlarged_grid = fit_affine(image_vertices, enlarged_vertices).ravel().tolist()
        self._outside_mask = Image.new("1", self._size, 1)
        ImageDraw.Draw(self._outside_mask).polygon(image_vertices.ravel().tolist(), fill=0)

    def draw_color_indices(self, raster: IndexRaster) -> Image.Image:
        values = extend_values(raster.values, raster.is_measured)
        color_indices = values.clip(0, 1) * (COLOR_COUNT - 1) + 1
        source = Image.fromarray(color_indices.round().astype(np.uint8))
        image = self._warp_image(source)
        image.paste(TRANSPARENT_INDEX, mask=self._outside_mask)
        is_hidden = self._is_in_field & ~raster.is_measured
        if is_hidden.any():
            image.paste(UNMEASURED_INDEX, mask=self._warp_image(Image.fromarray(is_hidden)))
        return image

    def _warp_image(self, image: Image.Image) -> Image.Image:
        # A bilinear enlargement and a nearest-neighbour warp cost less than one bilinear warp.
        enlarged_size = (image.width * self._enlargement, image.height * self._enlargement)
        enlarged = image.resize(enlarged_size, Image.Resampling.BILINEAR)
        return enlarged.transform(self._size, Image.Transform.AFFINE, self._to_enlarged_grid)


def draw_overlays(
    grid: FieldGrid, layers: Mapping[OverlayLayer, IndexRaster]
) -> dict[OverlayLayer, Image.Image]:
    renderer = OverlayRenderer(grid)
    return {layer: renderer.draw_color_indices(raster) for layer, raster in layers.items()}


def encode_png(image: Image.Image, palette: bytes) -> bytes:
    image.putpalette(palette)
    output = BytesIO()
    image.save(output, "PNG", transparency=TRANSPARENT_INDEX, compress_level=2)
    return output.getvalue()


def encode_overlays(images: Mapping[OverlayLayer, Image.Image]) -> dict[OverlayLayer, bytes]:
    return {layer: encode_png(image, PALETTES[layer]) for layer, image in images.items()}
