"""Perspective drawing. Coordinates are metres: x to the right, y up, z away from the camera."""

from collections.abc import Sequence

from PIL import Image, ImageColor, ImageDraw

Point = tuple[float, float, float]
Span = tuple[float, float]

# Twice the video's size: reducing the image anti-aliases it.
CANVAS_SIZE = (1280, 720)
VANISHING_POINT = (640, 170)
FOCAL_LENGTH_PIXELS = 820
CAMERA_HEIGHT_METRES = 2.6
SHADOW_COLOR = "#00000030"


def project_point(point: Point) -> tuple[float, float]:
    x, y, z = point
    scale = FOCAL_LENGTH_PIXELS / z
    return VANISHING_POINT[0] + x * scale, VANISHING_POINT[1] + (CAMERA_HEIGHT_METRES - y) * scale


def scale_brightness(color: str, factor: float) -> str:
    red, green, blue = (min(255, int(value * factor)) for value in ImageColor.getrgb(color)[:3])
    return f"#{red:02x}{green:02x}{blue:02x}"


class Canvas:
    """Has no depth buffer: draw far objects first."""

    def __init__(self, image: Image.Image) -> None:
        self.image_draw = ImageDraw.Draw(image, "RGBA")

    def draw_polygon(self, points: Sequence[Point], color: str) -> None:
        self.image_draw.polygon([project_point(point) for point in points], color)

    def draw_horizontal_face(self, x: Span, y: float, z: Span, color: str) -> None:
        points = [(x[0], y, z[0]), (x[1], y, z[0]), (x[1], y, z[1]), (x[0], y, z[1])]
        self.draw_polygon(points, color)

    def draw_front_face(self, x: Span, y: Span, z: float, color: str) -> None:
        points = [(x[0], y[0], z), (x[1], y[0], z), (x[1], y[1], z), (x[0], y[1], z)]
        self.draw_polygon(points, color)

    def draw_side_face(self, x: float, y: Span, z: Span, color: str) -> None:
        points = [(x, y[0], z[0]), (x, y[0], z[1]), (x, y[1], z[1]), (x, y[1], z[0])]
        self.draw_polygon(points, color)

    def draw_box(self, x: Span, y: Span, z: Span, color: str) -> None:
        self.draw_side_face(min(x, key=abs), y, z, scale_brightness(color, 0.8))
        if y[1] < CAMERA_HEIGHT_METRES:
            self.draw_horizontal_face(x, y[1], z, scale_brightness(color, 1.15))
        self.draw_front_face(x, y, z[0], color)

    def draw_line(self, start: Point, end: Point, width: float, color: str) -> None:
        width_pixels = max(1, round(width * FOCAL_LENGTH_PIXELS * 2 / (start[2] + end[2])))
        self.image_draw.line([project_point(start), project_point(end)], color, width_pixels)

    def draw_ellipse(self, center: Point, radii: Span, color: str) -> None:
        x, y, z = center
        top_left = project_point((x - radii[0], y + radii[1], z))
        bottom_right = project_point((x + radii[0], y - radii[1], z))
        self.image_draw.ellipse([top_left, bottom_right], color)
