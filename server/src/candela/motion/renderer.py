"""Rendering of a lights-off and a lights-on photo to a video file."""

from collections.abc import Callable, Iterator
from pathlib import Path

import numpy as np
from PIL import Image

from candela.motion.blend import RgbImage, blend_frames, get_light_levels
from candela.motion.encoder import FRAME_RATE, encode_video
from candela.motion.framing import frame_pair

# Alignment's share of the rendering time.
ALIGNMENT_PROGRESS = 0.15
FRAMES_PER_PROGRESS_REPORT = 15


def render_video(
    off_image: Image.Image,
    on_image: Image.Image,
    duration_seconds: int,
    output_path: Path,
    report_progress: Callable[[float], None],
) -> tuple[int, int]:
    """Write the video of two upright RGB images to `output_path`; return its width and height.

    `report_progress` receives increasing fractions below 1.
    """
    off, on = frame_pair(np.asarray(off_image), np.asarray(on_image))
    levels = get_light_levels(duration_seconds * FRAME_RATE)

    def generate_frames() -> Iterator[RgbImage]:
        for index, frame in enumerate(blend_frames(off, on, levels)):
            if index % FRAMES_PER_PROGRESS_REPORT == 0:
                report_progress(ALIGNMENT_PROGRESS + (1 - ALIGNMENT_PROGRESS) * index / len(levels))
            yield frame

    height, width = on.shape[:2]
    encode_video(generate_frames(), width, height, output_path)
    return width, height
