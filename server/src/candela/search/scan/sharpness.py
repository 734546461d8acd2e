"""Detects blurred photos."""

import cv2
import numpy as np

from candela.search.scan.arrays import Floats, Pixels, scale_image

MIN_SHARPNESS = 1.45
MEASURE_SIDE = 480
PEAK_SHARE = 0.005


def _measure_peak_gradients(gray: Pixels, sigma: float) -> Floats:
    """Return the mean of the strongest gradients at scale `sigma`, in each of four directions."""
    smoothed = cv2.GaussianBlur(gray, (0, 0), sigma)
    dx, dy = cv2.Sobel(smoothed, -1, 1, 0).ravel(), cv2.Sobel(smoothed, -1, 0, 1).ravel()
    peak_count = max(1, int(len(dx) * PEAK_SHARE))
    gradients = np.abs([dx, dy, dx + dy, dx - dy])
    peaks: Floats = np.partition(gradients, -peak_count)[:, -peak_count:].mean(axis=1)
    return peaks


def is_blurred(photo: Pixels) -> bool:
    """Return whether smoothing barely weakens the edges in some direction, or there are none.

    A ratio does not depend on contrast, so a plain ceiling with one sharp downlight passes.
    """
    scale = MEASURE_SIDE / max(photo.shape[:2])
    gray = scale_image(cv2.cvtColor(photo, cv2.COLOR_RGB2GRAY), scale).astype(np.float32)
    ratios = _measure_peak_gradients(gray, 0.7) / (_measure_peak_gradients(gray, 3) + 1)
    return bool(ratios.min() < MIN_SHARPNESS)
