from itertools import pairwise

import av
import numpy as np
import pytest
from PIL import Image

from candela.motion.renderer import render_video
from tests.motion.frames import decode_frames, get_mean_difference, load_pair


@pytest.fixture(scope="module")
def rendering(tmp_path_factory):
    path = tmp_path_factory.mktemp("motion") / "video.mp4"
    progress = []
    render_video(*map(Image.fromarray, load_pair(2)), 3, path, progress.append)
    return path, progress


@pytest.fixture(scope="module")
def frames(rendering):
    return decode_frames(rendering[0].read_bytes())


def test_first_and_last_frames_are_the_photos(frames):
    off, on = load_pair(2)

    assert get_mean_difference(frames[0], off) < 2.5
    assert get_mean_difference(frames[-1], on) < 2.5


def test_brightness_never_flickers(frames):
    assert min(np.diff([frame.mean() for frame in frames])) > -0.3


def test_color_space_is_tagged_as_bt709(rendering):
    with av.open(rendering[0]) as container:
        context = container.streams.video[0].cctx

        assert (context.colorspace, context.color_primaries, context.color_trc) == (1, 1, 1)


def test_progress_increases_in_several_steps(rendering):
    _, progress = rendering

    assert len(progress) == 6
    assert all(0 < earlier < later < 1 for earlier, later in pairwise(progress))
