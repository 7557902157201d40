"""Pictures for the sample articles. Each subject is centred, where a square thumbnail crops."""

from io import BytesIO
from itertools import cycle

from dev.seed.canvas import HEIGHT, WIDTH, Canvas, Point

DARK_GREEN, GREEN, MID_GREEN, LIGHT_GREEN = "#0F4430", "#1F6E48", "#3F9160", "#93BE6B"
GOLD, DARK_GOLD, CREAM, WHITE = "#F0C35C", "#D9A23A", "#FBEFCF", "#FFFFFF"
BROWN, DARK_BROWN, RED, CHARCOAL = "#7E4327", "#5C301B", "#C8452F", "#1C2822"
SKY_BLUE, BLUE, STEEL, DARK_STEEL = "#CFE7F3", "#2F86D0", "#E6EAE6", "#AEBBB6"


def draw_sun(canvas: Canvas, center: Point, radius: float, color: str = GOLD) -> None:
    for factor in (2.2, 1.55):
        canvas.draw_circle(f"{color}30", center, radius * factor)
    canvas.draw_circle(color, center, radius)


def draw_cloud(canvas: Canvas, x: float, y: float) -> None:
    canvas.draw_rectangle(WHITE, (x - 12, y), (x + 12, y + 6), 3)
    canvas.draw_circle(WHITE, (x - 3, y), 5)
    canvas.draw_circle(WHITE, (x + 4, y + 1), 3.8)


def draw_farmland(canvas: Canvas, horizon_y: float, colors: list[str]) -> None:
    canvas.draw_hill("#9CC4A0", horizon_y - 11, 5, 2.6)
    canvas.draw_hill("#5FA377", horizon_y - 5, 3, 5.2)
    for index, color in zip(range(-9, 9), cycle(colors)):
        far_x, near_x = WIDTH / 2 + index * 9, WIDTH / 2 + index * 30
        far_edge = [(far_x, horizon_y), (far_x + 9, horizon_y)]
        canvas.draw_polygon(color, *far_edge, (near_x + 30, HEIGHT), (near_x, HEIGHT))


def draw_wheat_ear(canvas: Canvas, x: float, top_y: float, color: str) -> None:
    canvas.draw_rectangle(color, (x - 0.6, top_y + 8), (x + 0.6, HEIGHT))
    canvas.draw_leaf(color, (x, top_y + 11), 12, 0)
    for row_index in range(5):
        for angle_degrees in (-42, 42):
            canvas.draw_leaf(color, (x, top_y + 17 + row_index * 8), 12, angle_degrees)


def draw_wheat(canvas: Canvas) -> None:
    for radius in (70, 54, 38):
        canvas.draw_circle("#3F916033", (80, 50), radius)
    for x, top_y in ((8, 44), (32, 34), (128, 34), (152, 44)):
        draw_wheat_ear(canvas, x, top_y, MID_GREEN)
    for x, top_y, color in ((56, 23, DARK_GOLD), (104, 23, DARK_GOLD), (80, 12, GOLD)):
        draw_wheat_ear(canvas, x, top_y, color)


def draw_seedling(canvas: Canvas, x: float, ground_y: float, height: float) -> None:
    canvas.draw_rectangle(GREEN, (x - 0.8, ground_y - height - 1), (x + 0.8, ground_y + 4), 0.8)
    canvas.draw_leaf(MID_GREEN, (x, ground_y - height * 0.7), height * 0.9, -58)
    canvas.draw_leaf(GREEN, (x, ground_y - height + 1), height * 1.1, 48)


def draw_seedlings(canvas: Canvas) -> None:
    draw_sun(canvas, (80, 52), 24)
    for x, height in ((16, 9), (42, 14), (80, 27), (120, 14), (146, 9)):
        draw_seedling(canvas, x, 64, height)
    for color, mean_y in (("#A0623B", 64), (BROWN, 73), (DARK_BROWN, 83)):
        canvas.draw_hill(color, mean_y, 1.5, mean_y)


def draw_irrigation(canvas: Canvas) -> None:
    draw_cloud(canvas, 28, 18)
    draw_cloud(canvas, 134, 25)
    draw_farmland(canvas, 60, [GREEN, LIGHT_GREEN])
    canvas.draw_circle("#FFFFFF66", (80, 43), 35)
    canvas.draw_circle(WHITE, (80, 43), 29)
    canvas.draw_circle(BLUE, (80, 50), 14)
    canvas.draw_polygon(BLUE, (80, 21), (92.2, 43.2), (67.8, 43.2))
    canvas.draw_leaf(SKY_BLUE, (78, 59), 10, -42)


def draw_orchard(canvas: Canvas) -> None:
    draw_sun(canvas, (132, 17), 7, CREAM)
    for index in range(26):
        canvas.draw_circle(CREAM, (index * 47 % WIDTH, 3 + index**2 * 7 % 38), 0.4)
    canvas.draw_hill(DARK_GREEN, 60, 4, 1)
    canvas.draw_hill(GREEN, 72, 2, 3.6)
    for x, size in ((28, 0.6), (132, 0.6), (80, 1.1)):
        y = 78 - 36 * size
        canvas.draw_rectangle(BROWN, (x - 2.4 * size, y), (x + 2.4 * size, 80), 1)
        for offset_x, offset_y in ((-11, 3), (11, 3), (0, -9), (0, 3)):
            canvas.draw_circle(LIGHT_GREEN, (x + offset_x * size, y + offset_y * size), 14 * size)
        for offset_x, offset_y in ((-16, 4), (-6, 10), (-7, -4), (2, -14), (6, 1), (16, 7)):
            canvas.draw_circle(RED, (x + offset_x * size, y + offset_y * size), 2.6 * size)


def draw_tractor(canvas: Canvas) -> None:
    draw_sun(canvas, (136, 20), 9)
    draw_cloud(canvas, 26, 18)
    draw_farmland(canvas, 60, ["#B9834F", "#A06D3E"])
    canvas.draw_rectangle(CHARCOAL, (98, 30), (100.5, 48), 1)
    canvas.draw_rectangle(CHARCOAL, (56, 23), (82, 52), 2)
    canvas.draw_rectangle(SKY_BLUE, (59, 27), (79, 45), 1.5)
    canvas.draw_rectangle(RED, (53, 20), (85, 25), 2)
    canvas.draw_rectangle(RED, (54, 45), (113, 65), 5)
    canvas.draw_rectangle(GOLD, (108, 50), (113, 54), 1)
    for x, radius in ((62, 17), (103, 11)):
        for color, factor in ((CHARCOAL, 1), (CREAM, 0.58), (RED, 0.2)):
            canvas.draw_circle(color, (x, 80 - radius), radius * factor)


def draw_silos(canvas: Canvas) -> None:
    draw_cloud(canvas, 24, 22)
    draw_cloud(canvas, 138, 14)
    draw_farmland(canvas, 68, [GOLD, DARK_GOLD])
    for x, top_y in ((55, 38), (105, 38), (80, 24)):
        canvas.draw_rectangle(WHITE, (x - 11, top_y), (x + 11, 70))
        canvas.draw_rectangle(STEEL, (x + 4, top_y), (x + 11, 70))
        for y in range(top_y + 7, 68, 7):
            canvas.draw_rectangle(DARK_STEEL, (x - 11, y), (x + 11, y + 0.5))
        canvas.draw_polygon(RED, (x - 12.5, top_y), (x, top_y - 10), (x + 12.5, top_y))


def draw_fields(canvas: Canvas) -> None:
    draw_sun(canvas, (84, 33), 14)
    draw_farmland(canvas, 52, [GREEN, GOLD, MID_GREEN, DARK_GREEN, LIGHT_GREEN])
    for x, height in ((20, 16), (28, 21), (35, 13), (128, 18), (136, 13)):
        canvas.draw_leaf(DARK_GREEN, (x, 53), height, 0)


ILLUSTRATIONS = {
    "wheat": (DARK_GREEN, draw_wheat),
    "seedlings": (CREAM, draw_seedlings),
    "irrigation": (SKY_BLUE, draw_irrigation),
    "orchard": ("#183C55", draw_orchard),
    "tractor": (SKY_BLUE, draw_tractor),
    "silos": ("#A9D3EA", draw_silos),
    "fields": (CREAM, draw_fields),
}


def render_illustration(name: str) -> BytesIO:
    background_color, draw_subject = ILLUSTRATIONS[name]
    canvas = Canvas(background_color)
    draw_subject(canvas)
    return canvas.encode_jpeg()
