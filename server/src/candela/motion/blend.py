"""The frames of a lamp coming on, computed from an aligned lights-off and lights-on image."""

from collections.abc import Iterator

import cv2
import numpy as np
from numpy.typing import NDArray

RgbImage = NDArray[np.uint8]

OFF_HOLD_FRACTION = 0.2
ON_HOLD_FRACTION = 0.35

# A camera compresses highlights, so a white pixel is far brighter than 1.0 in the room. Expanding
# them before the blend makes the lamp reach full brightness ahead of the surfaces that it lights.
# At 0.9, white is ten times as bright as its encoded value.
HIGHLIGHT_COMPRESSION = 0.9

# Perceived brightness grows roughly as this root of the emitted light.
DIMMER_EXPONENT = 2.2


def get_light_levels(frame_count: int) -> list[float]:
    """Return the lamp's output for each frame: a hold at 0, an eased rise, and a hold at 1."""
    position = np.linspace(0, 1, frame_count)
    rise = (position - OFF_HOLD_FRACTION) / (1 - OFF_HOLD_FRACTION - ON_HOLD_FRACTION)
    rise = np.clip(rise, 0, 1)
    eased = rise * rise * (3 - 2 * rise)
    return [float(level) for level in eased**DIMMER_EXPONENT]


def blend_frames(off: RgbImage, on: RgbImage, levels: list[float]) -> Iterator[RgbImage]:
    """Yield one frame per level. Consecutive equal levels yield the same array object."""
    # A blended sample depends only on its (off, on) byte pair, so each frame is one table lookup.
    pair_indexes = off.astype(np.uint16) << 8 | on
    previous_level, frame = 0.0, off
    for level in levels:
        if level != previous_level:
            frame = np.asarray(cv2.LUT(pair_indexes, _build_blend_table(level)))
            previous_level = level
        yield frame


def _build_blend_table(level: float) -> NDArray[np.uint8]:
    """Return the blended byte for each index `off * 256 + on`."""
    light = _decode_to_light(np.arange(256) / 255)
    blended = np.add.outer((1 - level) * light, level * light)
    return np.asarray(np.rint(_encode_from_light(blended) * 255), np.uint8).ravel()


def _decode_to_light(srgb: NDArray[np.float64]) -> NDArray[np.float64]:
    linear = np.where(srgb <= 0.04045, srgb / 12.92, ((srgb + 0.055) / 1.055) ** 2.4)
    return np.asarray(linear / (1 - HIGHLIGHT_COMPRESSION * linear), np.float64)


def _encode_from_light(light: NDArray[np.float64]) -> NDArray[np.float64]:
    linear = light / (1 + HIGHLIGHT_COMPRESSION * light)
    srgb = np.where(linear <= 0.0031308, linear * 12.92, 1.055 * linear ** (1 / 2.4) - 0.055)
    return np.asarray(srgb, np.float64)
