"""Draws the frames of simulated cameras."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from functools import cache

from PIL import Image, ImageDraw, ImageFont

from dev.simulators.cameras.scenes import indoor, outdoor
from dev.simulators.cameras.scenes.canvas import CANVAS_SIZE, Canvas

FRAME_WIDTH, FRAME_HEIGHT = 640, 360
CAPTION_FONT = ImageFont.load_default(17)


@dataclass(frozen=True)
class Scene:
    draw_background: Callable[[Canvas], None]
    draw_motion: Callable[[Canvas, float], None]


LOBBY_SCENE = Scene(indoor.draw_lobby_background, indoor.draw_lobby_motion)
SCENES_BY_KEYWORD = {
    "parking": Scene(indoor.draw_garage_background, indoor.draw_garage_motion),
    "gate": Scene(outdoor.draw_pool_background, outdoor.draw_pool_motion),
    "entrance": Scene(outdoor.draw_entrance_background, outdoor.draw_entrance_motion),
}


def select_scene(camera_name: str) -> Scene:
    for keyword, scene in SCENES_BY_KEYWORD.items():
        if keyword in camera_name.lower():
            return scene
    return LOBBY_SCENE


@cache
def render_background(scene: Scene) -> Image.Image:
    image = Image.new("RGB", CANVAS_SIZE)
    scene.draw_background(Canvas(image))
    vignette = Image.radial_gradient("L").resize(CANVAS_SIZE).point(lambda value: value**2 // 600)
    image.paste("black", mask=vignette)
    return image


def render_frame(camera_name: str, local_time: datetime) -> Image.Image:
    scene = select_scene(camera_name)
    image = render_background(scene).copy()
    scene.draw_motion(Canvas(image), local_time.timestamp())
    frame = image.reduce(CANVAS_SIZE[0] // FRAME_WIDTH)
    # Centred, so that a tile that crops the sides still shows the whole caption.
    ImageDraw.Draw(frame).text(
        (FRAME_WIDTH / 2, 8),
        f"{camera_name}   {local_time:%Y-%m-%d  %H:%M:%S}",
        font=CAPTION_FONT,
        anchor="ma",
        fill="white",
        stroke_width=1,
        stroke_fill="black",
    )
    return frame
