import cv2
import numpy as np
import pytest

from candela.motion.framing import frame_pair
from tests.motion.frames import get_mean_difference, load_pair


def rotate_camera(image, pitch, yaw, roll):
    height, width = image.shape[:2]
    lens = np.array([[0.76 * width, 0, width / 2], [0, 0.76 * width, height / 2], [0, 0, 1]])
    rotation = cv2.Rodrigues(np.radians([pitch, yaw, roll]))[0]
    return cv2.warpPerspective(image, lens @ rotation @ np.linalg.inv(lens), (width, height))


def add_marker(image, center):
    return cv2.circle(image.copy(), center, 4, (255, 0, 255), cv2.FILLED)


def locate_marker(image):
    return np.argwhere((image[..., 2] > 200) & (image[..., 1] < 60)).mean(axis=0)


@pytest.mark.parametrize("pair_number", [1, 2])
@pytest.mark.parametrize("angles", [(1, -2, 1.5), (-3, 2.5, -3)])
def test_hand_held_photos_align_within_two_pixels(pair_number, angles):
    off, on = (add_marker(image, (250, 300)) for image in load_pair(pair_number))

    framed_off, framed_on = frame_pair(rotate_camera(off, *angles), on)

    assert np.linalg.norm(locate_marker(framed_off) - locate_marker(framed_on)) < 2


def test_crop_excludes_what_only_one_photo_shows():
    _, on = load_pair(2)

    framed_off, framed_on = frame_pair(on[40:, 60:].copy(), on[:-30, :-50].copy())

    assert framed_on.shape[:2] == pytest.approx((410, 610), abs=2)
    assert get_mean_difference(framed_off, framed_on) < 1


def test_tripod_photos_are_unchanged():
    off, on = load_pair(1)

    framed_off, framed_on = frame_pair(off, on)

    assert np.array_equal(framed_off, off)
    assert np.array_equal(framed_on, on)


def test_portrait_and_landscape_photos_give_their_common_view():
    off, on = (add_marker(image, (330, 300)) for image in load_pair(2))

    framed_off, framed_on = frame_pair(off[:, 200:560].copy(), on)

    assert framed_off.shape[:2] == pytest.approx((480, 360), abs=6)
    assert np.linalg.norm(locate_marker(framed_off) - locate_marker(framed_on)) < 2


def test_photo_stored_sideways_is_turned_to_match():
    off, on = (add_marker(image, (330, 300)) for image in load_pair(1))

    framed_off, framed_on = frame_pair(np.rot90(off).copy(), on)

    assert np.linalg.norm(locate_marker(framed_off) - locate_marker(framed_on)) < 2


def test_unrelated_photos_are_not_warped():
    (off, _), (_, on) = load_pair(1), load_pair(2)

    framed_off, _ = frame_pair(off, on)

    assert np.array_equal(framed_off, off)


@pytest.mark.parametrize(
    ("off_size", "on_size", "expected_size"),
    [
        ((1001, 751), (1001, 751), (1000, 750)),
        ((400, 300), (2048, 1536), (1440, 1080)),
        ((1152, 2048), (1152, 2048), (1080, 1920)),
        ((800, 600), (600, 800), (600, 600)),
        ((1, 1), (1, 1), (16, 16)),
        ((2048, 1), (1, 2048), (16, 16)),
    ],
)
def test_featureless_photos_get_an_even_size_within_1080p(off_size, on_size, expected_size):
    off, on = (np.full((*size[::-1], 3), 90, np.uint8) for size in (off_size, on_size))

    framed_off, framed_on = frame_pair(off, on)

    assert framed_off.shape == framed_on.shape == (*expected_size[::-1], 3)
