import math

from dev.simulators.cameras.scenes.canvas import SHADOW_COLOR, Canvas
from dev.simulators.cameras.scenes.objects import (
    METAL_COLOR,
    draw_car,
    draw_glass_doors,
    draw_person,
    draw_potted_plant,
    draw_tiled_floor,
)

BARRIER_Z = 7.0


def draw_lobby_background(canvas: Canvas) -> None:
    canvas.draw_horizontal_face((-5, 5), 3.6, (2, 13), "#d9d6cf")
    canvas.draw_front_face((-5, 5), (0, 3.6), 13, "#c9c1b3")
    canvas.draw_side_face(-5, (0, 3.6), (2, 13), "#7d5c40")
    canvas.draw_side_face(5, (0, 3.6), (2, 13), "#b8b0a2")
    draw_tiled_floor(canvas, (-5, 5), (3, 13), "#bfb7a8")
    for slat_index in range(28):
        slat_z = 6 + slat_index / 4
        canvas.draw_line((-5, 0, slat_z), (-5, 3.6, slat_z), 0.03, "#5d432e")
    for light_z in (6, 8, 11):
        for light_x in (-2.5, 0, 2.5):
            canvas.draw_ellipse((light_x, 3.6, light_z), (0.22, 0.04), "#fffdf2")
    draw_glass_doors(canvas, (-2, 2), 13, "#cfe3ea")
    canvas.draw_horizontal_face((-2, 2), 0, (7, 13), "#ffffff20")
    canvas.draw_horizontal_face((-1.2, 1.2), 0, (11.2, 12.9), "#4b4845")
    for lift_z in (7.2, 10):
        canvas.draw_side_face(5, (0, 2.35), (lift_z - 0.1, lift_z + 1.5), METAL_COLOR)
        canvas.draw_side_face(5, (0, 2.25), (lift_z, lift_z + 0.68), "#9aa1a6")
        canvas.draw_side_face(5, (0, 2.25), (lift_z + 0.72, lift_z + 1.4), "#a9b0b5")
        canvas.draw_side_face(5, (2.5, 2.62), (lift_z + 0.5, lift_z + 0.9), "#e0902f")
    draw_potted_plant(canvas, -2.9, 12.2)
    draw_potted_plant(canvas, 2.9, 12.2)
    canvas.draw_horizontal_face((-4, -2.6), 0, (6.8, 10.1), SHADOW_COLOR)
    canvas.draw_box((-3.8, -2.9), (0, 1.02), (7, 10), "#54402f")
    canvas.draw_box((-3.9, -2.8), (1.02, 1.1), (6.9, 10.1), "#d5d1c8")
    canvas.draw_box((-3.65, -3.15), (1.12, 1.48), (8, 8.05), "#1d2023")


def draw_lobby_motion(canvas: Canvas, seconds: float) -> None:
    progress = seconds % 12 / 12
    draw_person(canvas, -0.4 + progress * 3, 12.8 - progress * 10.4, seconds, "#3f5f8a")


def draw_garage_background(canvas: Canvas) -> None:
    canvas.draw_horizontal_face((-20, 20), 3.3, (2, 24), "#55585a")
    canvas.draw_horizontal_face((-20, 20), 0, (2, 24), "#626567")
    canvas.draw_front_face((-20, 20), (0, 3.3), 24, "#85888a")
    canvas.draw_front_face((-20, 20), (0.9, 1.4), 24, "#35648c")
    canvas.draw_front_face((-2.2, 2.2), (0, 2.8), 24, "#dfe8ec")
    for lane_x in (-2, 1.9):
        canvas.draw_horizontal_face((lane_x, lane_x + 0.1), 0, (2, 24), "#c9ab45")
    for light_z in (5, 8, 12, 18):
        canvas.draw_horizontal_face((-0.7, 0.7), 3.3, (light_z, light_z + 0.35), "#f6fbff")
        canvas.draw_ellipse((0, 0, light_z), (2.2, 3 / light_z), "#ffffff0c")
    for column_z in (19, 14):
        draw_columns(canvas, column_z)
    for car_x, color in ((-7.2, "#30343a"), (-4.8, "#b4b8bb"), (7.2, "#c8c6bd"), (4.8, "#31507a")):
        draw_car(canvas, car_x, 9.4, color)
    draw_columns(canvas, 8.6)
    canvas.draw_box((-2.5, -2.1), (0, 1.15), (BARRIER_Z, BARRIER_Z + 0.4), "#d9861f")


def draw_columns(canvas: Canvas, z: float) -> None:
    for x in ((-3.5, -3), (3, 3.5)):
        canvas.draw_box(x, (0, 1), (z, z + 0.5), "#c9ab45")
        canvas.draw_box(x, (1, 3.3), (z, z + 0.5), "#a3a5a3")


def draw_garage_motion(canvas: Canvas, seconds: float) -> None:
    cycle_seconds = seconds % 12
    car_z = 20 - cycle_seconds * 1.95
    open_ratio = max(0.0, min(1.0, (cycle_seconds - 4) / 1.5, (12 - cycle_seconds) / 1.5))
    if car_z > BARRIER_Z:
        draw_car(canvas, 0.2, car_z, "#8c2f2b")
    draw_barrier_arm(canvas, open_ratio * math.radians(80))
    if 0.3 < car_z <= BARRIER_Z:
        draw_car(canvas, 0.2, car_z, "#8c2f2b")


def draw_barrier_arm(canvas: Canvas, angle: float) -> None:
    """Draw a folding arm: its first four stripes rotate and the others stay level."""
    start = (-2.2, 1.0, BARRIER_Z)
    for stripe_index in range(8):
        stripe_angle = angle if stripe_index < 4 else 0
        x, y = start[0] + math.cos(stripe_angle) / 2, start[1] + math.sin(stripe_angle) / 2
        end = (x, y, BARRIER_Z)
        canvas.draw_line(start, end, 0.1, "#c2332c" if stripe_index % 2 else "#f0eee8")
        start = end
