"""Flat shapes on a canvas of 160 by 90 units."""

import math
from collections.abc import Iterable
from io import BytesIO

from PIL import Image, ImageDraw

WIDTH, HEIGHT = 160, 90
PIXELS_PER_UNIT = 12
# Pillow draws without antialiasing, so the image is drawn large and reduced.
SUPERSAMPLING_FACTOR = 2

Point = tuple[float, float]


def scale_points(points: Iterable[Point]) -> list[Point]:
    return [(x * PIXELS_PER_UNIT, y * PIXELS_PER_UNIT) for x, y in points]


class Canvas:
    def __init__(self, background_color: str) -> None:
        size = (WIDTH * PIXELS_PER_UNIT, HEIGHT * PIXELS_PER_UNIT)
        self._image = Image.new("RGB", size, background_color)
        self._draw = ImageDraw.Draw(self._image, "RGBA")

    def draw_polygon(self, color: str, *points: Point) -> None:
        self._draw.polygon(scale_points(points), color)

    def draw_circle(self, color: str, center: Point, radius: float) -> None:
        self._draw.circle(scale_points([center])[0], radius * PIXELS_PER_UNIT, color)

    def draw_rectangle(self, color: str, start: Point, end: Point, radius: float = 0) -> None:
        self._draw.rounded_rectangle(scale_points([start, end]), radius * PIXELS_PER_UNIT, color)

    def draw_leaf(self, color: str, base: Point, length: float, angle_degrees: float) -> None:
        """Draw a pointed oval from `base`, turned clockwise from vertical by `angle_degrees`."""
        sine, cosine = math.sin(math.radians(angle_degrees)), math.cos(math.radians(angle_degrees))
        points = []
        for step in range(-16, 16):
            axial, lateral = length * abs(step) / 16, length * math.sin(math.pi * step / 16) / 4
            points.append(
                (
                    base[0] + axial * sine + lateral * cosine,
                    base[1] - axial * cosine + lateral * sine,
                )
            )
        self.draw_polygon(color, *points)

    def draw_hill(self, color: str, mean_y: float, amplitude: float, phase: float) -> None:
        ridge = [(x, mean_y + amplitude * math.sin(x / 19 + phase)) for x in range(WIDTH + 1)]
        self.draw_polygon(color, *ridge, (WIDTH, HEIGHT), (0, HEIGHT))

    def encode_jpeg(self) -> BytesIO:
        output = BytesIO()
        self._image.reduce(SUPERSAMPLING_FACTOR).save(output, "JPEG", quality=95)
        output.seek(0)
        return output
