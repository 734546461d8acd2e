import cv2
import numpy as np
import pytest

from candela.media.images import decode_image
from candela.search.scan.packshots import segment_packshot
from candela.search.scan.sharpness import is_blurred


@pytest.fixture
def downlight_photo(read_phone_photo):
    return np.asarray(decode_image(read_phone_photo("LS-DL07"), 640))


def draw_lamp_on_gradient():
    backdrop = np.linspace(215, 250, 400, dtype=np.uint8)
    image = np.ascontiguousarray(np.broadcast_to(backdrop[:, None, None], (400, 400, 3)))
    return cv2.rectangle(image, (100, 150), (300, 250), (180, 90, 60), cv2.FILLED)


def test_finds_the_product_on_a_gradient_backdrop():
    packshot = segment_packshot(draw_lamp_on_gradient())

    assert packshot.box == pytest.approx((100, 150, 300, 250), abs=4)
    assert (packshot.alpha[200, 200], packshot.alpha[50, 50]) == pytest.approx((1, 0), abs=1e-3)


def test_leaves_a_logo_out_of_the_product():
    image = cv2.circle(draw_lamp_on_gradient(), (350, 350), 12, (0, 0, 0), cv2.FILLED)

    assert segment_packshot(image).box == pytest.approx((100, 150, 300, 250), abs=4)


def test_uses_the_whole_of_a_room_scene(read_phone_photo):
    packshot = segment_packshot(np.asarray(decode_image(read_phone_photo("KV-FL140"), 448)))

    assert (packshot.is_segmented, packshot.box) == (False, (0, 0, 336, 448))


def test_sharp_light_on_a_plain_ceiling_is_not_blurred(downlight_photo):
    assert not is_blurred(downlight_photo)


def test_detects_defocus(downlight_photo):
    assert is_blurred(cv2.GaussianBlur(downlight_photo, (0, 0), 4))


def test_detects_camera_shake(downlight_photo):
    assert is_blurred(cv2.blur(downlight_photo, (25, 1)))
