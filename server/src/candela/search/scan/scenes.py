"""Draws random backgrounds, and generic fixtures for catalogs with too few photos."""

from itertools import pairwise

import cv2
import numpy as np

from candela.search.scan.arrays import Pixels

SHAPE_COUNTS = (0, 2, 6, 14, 28)
BACKDROP_LEVEL = 246


def generate_shading(
    rng: np.random.Generator, side: int, grid_size: int, deviation: float
) -> Pixels:
    """Return a smooth gain around 1, of shape (side, side, 1)."""
    grid = rng.normal(1, deviation, (grid_size, grid_size)).astype(np.float32)
    return cv2.resize(grid, (side, side), interpolation=cv2.INTER_CUBIC)[..., None]


def _sample_color(rng: np.random.Generator) -> list[float]:
    """Return a mostly unsaturated, slightly warm colour, as in an interior."""
    color = rng.uniform(25, 235) + rng.normal(0, 1, 3) * rng.choice([6, 15, 45])
    warmth = np.array([1, 0, -1]) * rng.uniform(0, 22)
    return [float(channel) for channel in np.clip(color + warmth, 0, 255)]


def _draw_clutter(rng: np.random.Generator, canvas: Pixels) -> None:
    side = len(canvas)
    x, y = rng.integers(0, side, 2).tolist()
    width, height = (side * np.exp(rng.uniform(-3.5, -0.4, 2))).astype(int).tolist()
    color = _sample_color(rng)
    match rng.choice(["box", "frame", "ellipse", "line", "stripes", "triangle"]):
        case "box" | "frame" as shape:
            thickness = cv2.FILLED if shape == "box" else int(rng.integers(1, 6))
            cv2.rectangle(
                canvas, (x - width, y - height), (x + width, y + height), color, thickness
            )
        case "ellipse":
            axes, angle = (width // 3 + 1, height // 3 + 1), rng.uniform(0, 180)
            cv2.ellipse(canvas, (x, y), axes, angle, 0, 360, color, cv2.FILLED, cv2.LINE_AA)
        case "line":
            start = (x - side, y - int(rng.normal(0, 20)))
            cv2.line(canvas, start, (x + side, y), color, int(rng.integers(1, 9)), cv2.LINE_AA)
        case "stripes":
            period = int(rng.integers(4, 16))
            top, bottom = y - 2 * height, y + 2 * height
            for column in range(x - width, x + width, period):
                cv2.line(canvas, (column, top), (column, bottom), color, period // 3)
        case _:
            vertices = rng.integers(-side // 2, side * 3 // 2, (3, 2), np.int32)
            cv2.fillPoly(canvas, [vertices], color, cv2.LINE_AA)


def generate_background(rng: np.random.Generator, side: int) -> Pixels:
    """Return a float32 image of random shapes, tilted and unevenly lit."""
    canvas = np.full((side, side, 3), _sample_color(rng)).astype(np.uint8)
    for _ in range(rng.choice(SHAPE_COUNTS)):
        _draw_clutter(rng, canvas)
    angle = rng.normal(0, 8) + 90 * (rng.random() < 0.2)
    matrix = cv2.getRotationMatrix2D((side / 2, side / 2), angle, 1.1)
    tilted = cv2.warpAffine(canvas, matrix, (side, side), borderMode=cv2.BORDER_REFLECT)
    grid_size = int(rng.choice([2, 3, 6, 24]))
    shaded = tilted * generate_shading(rng, side, grid_size, 0.15 if grid_size < 10 else 0.05)
    return cv2.GaussianBlur(np.clip(shaded, 0, 255), (0, 0), rng.uniform(0.4, 1.6))


def _generate_radii(rng: np.random.Generator, row_count: int, max_radius: float) -> Pixels:
    """Return the profile of a solid of revolution: a globe, a dome, a cone or a stem."""
    position = np.linspace(0, 1, row_count)
    profiles = (
        np.sqrt(1 - (2 * position - 1) ** 2),
        np.sqrt(1 - (1 - position) ** 2),
        np.interp(position, (0, 1), rng.uniform(0.3, 1, 2)),
        np.full(row_count, 0.08),
    )
    radii: Pixels = profiles[rng.integers(len(profiles))] * max_radius * rng.uniform(0.4, 1)
    return radii


def generate_fixture(rng: np.random.Generator, side: int) -> Pixels:
    """Return a packshot of stacked, shaded solids of revolution, sometimes side by side."""
    canvas = np.full((side, side, 3), BACKDROP_LEVEL, np.float32)
    copy_count = int(rng.choice([1, 1, 1, 3]))
    pitch = 0.8 * side / copy_count
    columns = np.arange(side) - 0.1 * side
    offsets = columns - pitch * (np.clip(columns // pitch, 0, copy_count - 1) + 0.5)
    shares = np.cumsum(rng.uniform(0.2, 1, rng.integers(2, 5)))
    edges = (side * (0.12 + 0.76 * np.append(0, shares / shares[-1]))).astype(int)
    for top, bottom in pairwise(edges):
        radii = _generate_radii(rng, bottom - top, 0.47 * pitch)
        lateral = offsets / np.maximum(radii, 1)[:, None]
        ribs = 1 + rng.choice([0, 0, 0.15]) * np.sin(lateral * rng.uniform(15, 40))
        lighting = 0.55 + 0.5 * np.exp(-((lateral + 0.3) ** 2) / rng.uniform(0.1, 1))
        surface = (ribs * lighting)[..., None] * _sample_color(rng)
        np.copyto(canvas[top:bottom], surface, where=abs(lateral)[..., None] < 1)
    return np.clip(cv2.GaussianBlur(canvas, (0, 0), 0.8), 0, 255).astype(np.uint8)
