"""Sample photos, and decoding of a rendered video."""

import io
from pathlib import Path

import av
import numpy as np
from PIL import Image

SAMPLE_DIRECTORY = Path(__file__).parents[3] / "dev/demo/catalog/motion"


def load_pair(pair_number, size=(720, 480)):
    paths = (SAMPLE_DIRECTORY / f"pair-{pair_number}-{state}.jpg" for state in ("off", "on"))
    images = (Image.open(io.BytesIO(path.read_bytes())) for path in paths)
    return [np.asarray(image.resize(size)) for image in images]


def decode_frames(video):
    with av.open(io.BytesIO(video)) as container:
        return [frame.to_ndarray(format="rgb24") for frame in container.decode(video=0)]


def get_mean_difference(first, second):
    return np.abs(first.astype(int) - second).mean()
