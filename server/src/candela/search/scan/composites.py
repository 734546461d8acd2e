"""Simulates phone photos of a product from its packshot."""

from dataclasses import dataclass

import cv2
import numpy as np

from candela.search.scan.arrays import Pixels, scale_image
from candela.search.scan.packshots import VIEW_SIDE, Packshot, View
from candela.search.scan.scenes import generate_background, generate_shading

LIT_PROBABILITY = 0.5
BACKGROUND_PROBABILITY = 0.92
_SIZE = (VIEW_SIDE, VIEW_SIDE)


@dataclass(frozen=True)
class Composite(View):
    homography: Pixels
    """Maps the packshot's pixels to this image's."""


def _sample_corners(rng: np.random.Generator, corners: Pixels) -> Pixels:
    """Return `corners` mirrored, skewed and rotated at random, near the centre of the view."""
    angle = rng.normal(0, 0.09)
    rotation = np.array([[np.cos(angle), -np.sin(angle)], [np.sin(angle), np.cos(angle)]])
    mirror = [rng.choice([-1, 1]), 1]
    distortion = rng.uniform(0.85, 1.12, 2) * rng.normal(1, 0.08, (4, 2)) * mirror
    centered = (corners - corners.mean(axis=0)) * distortion
    target: Pixels = centered @ rotation + VIEW_SIDE * rng.normal(0.5, 0.025, 2)
    return target.astype(np.float32)


def _simulate_glow(rng: np.random.Generator, product: Pixels, alpha: Pixels) -> Pixels:
    """Return the warm light that the product's pale parts emit when it is switched on."""
    paleness = np.minimum(np.minimum(product[..., 0], product[..., 1]), product[..., 2])
    emission = np.clip((paleness - rng.uniform(110, 190)) / 40, 0, 1) * alpha
    bloom = cv2.GaussianBlur(scale_image(emission, 0.25), (0, 0), rng.uniform(1, 5))
    intensity = emission * rng.uniform(30, 110) + cv2.resize(bloom, _SIZE) * rng.uniform(20, 90)
    tint = np.array([1, rng.uniform(0.82, 1), rng.uniform(0.55, 0.9)], np.float32)
    glow: Pixels = intensity[..., None] * tint
    return glow


def _simulate_camera(rng: np.random.Generator, scene: Pixels) -> Pixels:
    """Return `scene` as uint8, with a random white balance, gamma, veiling glare and softness."""
    shift = rng.normal(0.04, 0.06)
    levels = np.clip(np.linspace(0, 1, 256)[:, None] * [1 + shift, 1, 1 - 1.5 * shift], 0, 1)
    curve = 255 * levels ** np.exp(rng.normal(0, 0.2)) + rng.uniform(0, 15)
    table = np.clip(curve, 0, 255).astype(np.uint8)[None]
    exposed = cv2.LUT(np.clip(scene, 0, 255).astype(np.uint8), table)
    return cv2.GaussianBlur(exposed, (0, 0), rng.uniform(0.3, 1.2))


def generate_composite(rng: np.random.Generator, packshot: Packshot) -> Composite:
    """Return the product warped, relit and placed on a random background."""
    left, top, right, bottom = packshot.box
    scale = VIEW_SIDE * rng.uniform(0.55, 0.92) / max(right - left, bottom - top)
    corners = np.array([[left, top], [right, top], [right, bottom], [left, bottom]]) * scale
    target = _sample_corners(rng, corners)
    matrix = cv2.getPerspectiveTransform(corners.astype(np.float32), target)
    product = cv2.warpPerspective(
        scale_image(packshot.image, scale), matrix, _SIZE, borderMode=cv2.BORDER_REPLICATE
    ).astype(np.float32)
    alpha = cv2.warpPerspective(scale_image(packshot.alpha, scale), matrix, _SIZE)

    scene: Pixels = product * (rng.uniform(0.65, 1.05) * generate_shading(rng, VIEW_SIDE, 3, 0.12))
    if rng.random() < BACKGROUND_PROBABILITY:
        scene = cv2.blendLinear(scene, generate_background(rng, VIEW_SIDE), alpha, 1 - alpha)
    if packshot.is_segmented and rng.random() < LIT_PROBABILITY:
        scene += _simulate_glow(rng, product, alpha)
    box = np.clip(np.concatenate([target.min(axis=0), target.max(axis=0)]) / VIEW_SIDE, 0, 1)
    return Composite(_simulate_camera(rng, scene), box, matrix @ np.diag([scale, scale, 1]))
