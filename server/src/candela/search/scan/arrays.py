"""Array types and resampling that the Scan modules share."""

from typing import Any

import cv2
import numpy as np
from numpy.typing import NDArray

Floats = NDArray[np.float32]
Pixels = NDArray[Any]
"""Height × width (× RGB), uint8 or float32, in [0, 255] unless it is a mask."""


def resize_image(image: Pixels, width: int, height: int) -> Pixels:
    interpolation = cv2.INTER_AREA if width < image.shape[1] else cv2.INTER_LINEAR
    return cv2.resize(image, (width, height), interpolation=interpolation)


def scale_image(image: Pixels, scale: float) -> Pixels:
    height, width = image.shape[:2]
    return resize_image(image, max(1, round(width * scale)), max(1, round(height * scale)))


def normalize_rows(rows: Floats) -> Floats:
    norms = np.sqrt(np.einsum("...i,...i->...", rows, rows))[..., None]
    normalized: Floats = rows / np.maximum(norms, 1e-9)
    return normalized
