"""Close-ups of leaves, drawn for the sample notes."""

import math
from functools import cache
from io import BytesIO
from random import Random

from PIL import Image, ImageDraw, ImageFilter

WIDTH, HEIGHT = 800, 600
SEGMENT_COUNT = 40
VEIN_COUNT = 14
# Leaf count, half-width and blur radius in pixels, from the background to the foreground.
LAYERS = [(26, 22, 9.0), (8, 34, 3.5), (3, 62, 0.8)]

Color = tuple[int, int, int]


def scale_color(color: Color, factor: float) -> Color:
    red, green, blue = (min(255, round(channel * factor)) for channel in color)
    return red, green, blue


def draw_leaf(
    image: Image.Image, random: Random, half_width: int, color: Color, spot_color: Color | None
) -> None:
    canvas = ImageDraw.Draw(image)
    base_x = random.uniform(half_width * 3, WIDTH - half_width * 3)
    lean = random.uniform(-320, 320)
    brightness = random.uniform(0.8, 1.2)

    def compute_point(along: float, across: float) -> tuple[float, float]:
        offset = across * half_width * math.sqrt(1 - along**3)
        return base_x + lean * along**2 + offset, HEIGHT * (1.05 - 1.15 * along)

    positions = [index / SEGMENT_COUNT for index in range(SEGMENT_COUNT + 1)]
    right_edge = [compute_point(along, 1) for along in reversed(positions)]
    for index in range(VEIN_COUNT):
        across = 2 * index / VEIN_COUNT - 1
        shade = brightness * (1 - 0.16 * across + random.uniform(-0.05, 0.05))
        vein = [compute_point(along, across) for along in positions]
        canvas.polygon(vein + right_edge, fill=scale_color(color, shade))
    if spot_color is None:
        return
    for _ in range(160):
        x, y = compute_point(random.triangular(0.1, 0.9), random.choice([-0.6, -0.3, 0.2, 0.5]))
        radius = random.uniform(1.5, 4.5)
        bounds = (x - radius, y - 2 * radius, x + radius, y + 2 * radius)
        canvas.ellipse(bounds, fill=scale_color(spot_color, random.uniform(0.8, 1.15)))


@cache
def draw_leaf_photo(seed: int, leaf_color: Color, spot_color: Color | None) -> bytes:
    random = Random(seed)
    image = Image.new("RGB", (WIDTH, HEIGHT), scale_color(leaf_color, 0.4))
    for leaf_count, half_width, blur_radius in LAYERS:
        for _ in range(leaf_count):
            color = scale_color(leaf_color, 1 - blur_radius / 30)
            draw_leaf(image, random, half_width, color, spot_color if blur_radius < 1 else None)
        image = image.filter(ImageFilter.GaussianBlur(blur_radius))
    output = BytesIO()
    image.save(output, "JPEG", quality=90)
    return output.getvalue()
