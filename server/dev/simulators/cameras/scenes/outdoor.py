import math

from dev.simulators.cameras.scenes.canvas import SHADOW_COLOR, Canvas
from dev.simulators.cameras.scenes.objects import (
    METAL_COLOR,
    draw_foliage,
    draw_glass_doors,
    draw_person,
    draw_potted_plant,
    draw_tiled_floor,
)

FENCE_Z = 5.5


def draw_entrance_background(canvas: Canvas) -> None:
    canvas.draw_front_face((-9, 9), (0, 5), 9, "#9a6a52")
    for row_index in range(25):
        y = row_index / 5
        canvas.draw_line((-9, y, 9), (9, y, 9), 0.015, "#b8957f")
        for column_index in range(-15, 15):
            x = (column_index + row_index % 2 / 2) / 2
            canvas.draw_line((x, y, 9), (x, y + 0.2, 9), 0.015, "#b8957f")
    draw_tiled_floor(canvas, (-8, 8), (3, 9), "#a9a7a1")
    canvas.draw_front_face((-2.7, 2.7), (0, 3.3), 9, "#cfc9bd")
    draw_glass_doors(canvas, (-2, 2), 9, "#647a80")
    canvas.draw_front_face((-2.7, 2.7), (2.7, 3.3), 9, SHADOW_COLOR)
    canvas.draw_box((-3, 3), (3.15, 3.45), (8, 9), METAL_COLOR)
    canvas.draw_front_face((2.25, 2.48), (1.15, 1.65), 9, METAL_COLOR)
    canvas.draw_front_face((2.29, 2.44), (1.45, 1.6), 9, "#7fc4e8")
    canvas.draw_horizontal_face((-1.1, 1.1), 0, (7.9, 8.9), "#3f3d3b")
    for side in (-1, 1):
        window_x = side * 5.3
        canvas.draw_front_face((window_x - 1.1, window_x + 1.1), (1.3, 3), 9, METAL_COLOR)
        canvas.draw_front_face((window_x - 1, window_x + 1), (1.4, 2.9), 9, "#7e98a3")
        for bush_index in range(4):
            draw_foliage(canvas, side * (4.2 + bush_index * 0.8), 0.6, 8.5, 0.55)
        draw_potted_plant(canvas, side * 3, 7.9)


def draw_entrance_motion(canvas: Canvas, seconds: float) -> None:
    draw_person(canvas, 6.5 - (seconds + 4) % 13, 7.3, seconds + 0.3, "#a8473d")
    draw_person(canvas, seconds % 10 - 5, 5.6, seconds, "#3d6b5a")


def draw_pool_background(canvas: Canvas) -> None:
    canvas.draw_front_face((-16, 16), (0, 8), 18, "#b9d8ea")
    for tree_x in (-12, -7, 4, 11):
        draw_foliage(canvas, tree_x, 3, 18, 1.9)
    canvas.draw_front_face((-16, 16), (0, 2), 17, "#ddd5c4")
    draw_tiled_floor(canvas, (-14, 14), (3, 17), "#cdbfa5")
    for bush_x in range(-13, 14):
        draw_foliage(canvas, bush_x, 0.6, 16.5, 0.7)
    canvas.draw_horizontal_face((-4.8, 3.8), 0, (8.7, 14.4), "#eeeae0")
    canvas.draw_horizontal_face((-4.5, 3.5), 0, (9, 14), "#3fa5c4")
    for lounger_z in (13, 11.2, 9.4):
        canvas.draw_horizontal_face((4.8, 6.8), 0, (lounger_z, lounger_z + 0.8), SHADOW_COLOR)
        canvas.draw_box((6.3, 6.6), (0.2, 0.8), (lounger_z, lounger_z + 0.7), "#dedcd5")
        canvas.draw_box((4.7, 6.3), (0.2, 0.35), (lounger_z, lounger_z + 0.7), "#dedcd5")


def draw_pool_motion(canvas: Canvas, seconds: float) -> None:
    for ripple_index in range(24):
        x = ripple_index * 2.7 % 6.4 - 4 + math.sin(seconds + ripple_index) * 0.25
        z = 9.2 + ripple_index * 0.19
        canvas.draw_line((x, 0, z), (x + 0.7, 0, z), 0.025, "#ffffff70")
    draw_person(canvas, seconds % 13 - 6.5, 7.6, seconds, "#d9a23a")
    draw_fence(canvas)


def draw_fence(canvas: Canvas) -> None:
    for bar_index in range(-22, 23):
        x = bar_index / 5
        canvas.draw_line((x, 0.1, FENCE_Z), (x, 1.2, FENCE_Z), 0.02, METAL_COLOR)
    for rail_y in (0.1, 1.2):
        canvas.draw_line((-5, rail_y, FENCE_Z), (5, rail_y, FENCE_Z), 0.04, METAL_COLOR)
    for post_x in (-3, -0.6, 0.6, 3):
        canvas.draw_line((post_x, 0, FENCE_Z), (post_x, 1.35, FENCE_Z), 0.09, METAL_COLOR)
    canvas.draw_front_face((-0.25, 0.25), (0.65, 1), FENCE_Z, "#f1efe8")
    canvas.draw_front_face((-0.25, 0.25), (0.9, 1), FENCE_Z, "#2f6ea5")
    canvas.draw_front_face((0.52, 0.68), (0.95, 1.18), FENCE_Z, "#aab0b4")
