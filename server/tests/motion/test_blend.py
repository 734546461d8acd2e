import numpy as np

from candela.motion.blend import blend_frames, get_light_levels


def blend_pixel(off, on, level):
    images = (np.full((1, 1, 3), value, np.uint8) for value in (off, on))
    return int(next(blend_frames(*images, [level]))[0, 0, 0])


def test_levels_hold_at_both_ends():
    levels = get_light_levels(150)

    assert set(levels[:30]) == {0}
    assert set(levels[-50:]) == {1}


def test_levels_rise_without_a_jump():
    steps = np.diff(get_light_levels(150))

    assert steps.min() >= 0
    assert steps.max() < 0.04


def test_last_frame_equals_on_image_for_every_byte_value():
    on = np.arange(256, dtype=np.uint8).repeat(3).reshape(16, 16, 3)

    *_, last_frame = blend_frames(on[::-1], on, [0, 0.5, 1])

    assert np.array_equal(last_frame, on)


def test_half_light_is_brighter_than_the_mean_of_encoded_values():
    assert blend_pixel(0, 100, 0.5) == 74


def test_lamp_brightens_ahead_of_the_wall():
    lamp_progress = (blend_pixel(100, 255, 0.2) - 100) / (255 - 100)
    wall_progress = (blend_pixel(60, 100, 0.2) - 60) / (100 - 60)

    assert lamp_progress > 2.5 * wall_progress
