import math
from random import Random

from dev.simulators.cameras.scenes.canvas import SHADOW_COLOR, Canvas, Span, scale_brightness

LEAF_COLORS = ("#2f5233", "#3c6a3d", "#4d7f46", "#63944f")
METAL_COLOR = "#2b2f33"


def draw_tiled_floor(canvas: Canvas, x: tuple[int, int], z: tuple[int, int], color: str) -> None:
    random = Random(color)
    canvas.draw_horizontal_face(x, 0, z, scale_brightness(color, 0.8))
    for tile_x in range(*x):
        for tile_z in range(*z):
            shade = scale_brightness(color, random.uniform(0.95, 1.04))
            canvas.draw_horizontal_face((tile_x, tile_x + 0.97), 0, (tile_z, tile_z + 0.95), shade)


def draw_foliage(canvas: Canvas, x: float, y: float, z: float, radius: float) -> None:
    random = Random(x + z)
    for color in LEAF_COLORS:
        for _ in range(45):
            angle, distance = random.uniform(0, math.tau), radius * math.sqrt(random.random())
            center = (x + distance * math.cos(angle), y + distance * math.sin(angle), z)
            canvas.draw_ellipse(center, (radius * 0.16, radius * 0.11), color)


def draw_potted_plant(canvas: Canvas, x: float, z: float) -> None:
    canvas.draw_ellipse((x, 0, z + 0.1), (0.45, 0.12), SHADOW_COLOR)
    canvas.draw_box((x - 0.25, x + 0.25), (0, 0.6), (z, z + 0.5), "#4a4a4d")
    draw_foliage(canvas, x, 1.1, z + 0.25, 0.5)


def draw_glass_doors(canvas: Canvas, x: tuple[int, int], z: float, glass_color: str) -> None:
    canvas.draw_front_face((x[0] - 0.06, x[1] + 0.06), (0, 3), z, METAL_COLOR)
    for left in range(*x):
        pane = (left + 0.05, left + 0.95)
        canvas.draw_front_face(pane, (0.12, 2.25), z, glass_color)
        canvas.draw_front_face(pane, (2.35, 2.92), z, glass_color)
        reflection = [(pane[0], 0.7, z), (pane[1], 1.8, z), (pane[1], 2.25, z), (pane[0], 1.4, z)]
        canvas.draw_polygon(reflection, "#ffffff28")
    middle = sum(x) / 2
    for handle_x in (middle - 0.15, middle + 0.15):
        canvas.draw_line((handle_x, 0.8, z), (handle_x, 1.5, z), 0.04, "#8d949a")


def draw_person(canvas: Canvas, x: float, z: float, seconds: float, shirt_color: str) -> None:
    stride = math.sin(seconds * math.tau) * 0.26
    sleeve_color = scale_brightness(shirt_color, 0.78)
    canvas.draw_ellipse((x, 0, z), (0.42, 0.09), SHADOW_COLOR)
    canvas.draw_line((x, 1.4, z), (x + stride, 0.85, z), 0.09, sleeve_color)
    for foot_x, color in ((x - stride, "#20252e"), (x + stride, "#2e3644")):
        canvas.draw_line((x, 0.95, z), (foot_x, 0.05, z), 0.15, color)
        canvas.draw_ellipse((foot_x, 0.04, z), (0.12, 0.05), "#17181a")
    canvas.draw_front_face((x - 0.15, x + 0.15), (0.85, 1.35), z, shirt_color)
    canvas.draw_ellipse((x, 1.35, z), (0.15, 0.15), shirt_color)
    canvas.draw_line((x, 1.38, z), (x - stride, 0.87, z), 0.09, sleeve_color)
    canvas.draw_ellipse((x - stride, 0.84, z), (0.045, 0.055), "#b98868")
    canvas.draw_ellipse((x, 1.61, z), (0.095, 0.12), "#b98868")
    canvas.draw_ellipse((x - 0.02, 1.68, z), (0.1, 0.07), "#2a211c")


def draw_car(canvas: Canvas, x: float, z: float, color: str) -> None:
    """Draw a car that faces the camera, with its front bumper at `z`."""
    body: Span = (x - 0.88, x + 0.88)
    roof: Span = (x - 0.66, x + 0.66)
    canvas.draw_horizontal_face((x - 1.05, x + 1.05), 0, (z - 0.1, z + 4.3), "#00000060")
    for wheel_z in (z + 3, z + 0.4):
        for wheel_x in (x - 0.9, x + 0.66):
            canvas.draw_box((wheel_x, wheel_x + 0.24), (0, 0.6), (wheel_z, wheel_z + 0.6), "#111")
    canvas.draw_box(body, (0.25, 0.85), (z, z + 4.2), color)
    for body_x, roof_x in zip(body, roof, strict=True):
        lower_edge = [(body_x, 0.85, z + 1.1), (body_x, 0.85, z + 4)]
        upper_edge = [(roof_x, 1.42, z + 3.4), (roof_x, 1.42, z + 1.8)]
        canvas.draw_polygon(lower_edge + upper_edge, "#1b242b")
    lower_edge = [(body[0], 0.85, z + 1.1), (body[1], 0.85, z + 1.1)]
    upper_edge = [(roof[1], 1.42, z + 1.8), (roof[0], 1.42, z + 1.8)]
    canvas.draw_polygon(lower_edge + upper_edge, "#2d3c47")
    canvas.draw_horizontal_face(roof, 1.42, (z + 1.8, z + 3.4), scale_brightness(color, 1.2))
    canvas.draw_front_face((x - 0.42, x + 0.42), (0.52, 0.74), z, "#17191b")
    canvas.draw_front_face((x - 0.24, x + 0.24), (0.33, 0.45), z, "#e8e8e0")
    for light_x in (x - 0.64, x + 0.64):
        canvas.draw_ellipse((light_x, 0.66, z), (0.17, 0.08), "#fff6d8")
