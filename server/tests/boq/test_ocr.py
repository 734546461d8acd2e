from pathlib import Path

import numpy as np
import pytest
from PIL import Image

from candela.boq.ocr.reader import read_page
from candela.boq.table.rows import extract_rows

SAMPLE_PATH = Path(__file__).parents[3] / "benchmarks/data/boq/sample/boq-01-page-1.jpg"


@pytest.mark.parametrize("degrees", [25, 90, 170])
def test_page_is_read_at_any_rotation(degrees):
    with Image.open(SAMPLE_PATH) as photo:
        page = read_page(photo.rotate(degrees, Image.Resampling.BICUBIC, expand=True))

    assert [row.quantity.value for row in extract_rows([page])] == [24, 8, 3, 6]


@pytest.mark.parametrize("size", [(1, 1), (2400, 2), (600, 800)])
def test_noise_of_any_shape_has_no_rows(size):
    pixels = np.random.default_rng(0).integers(0, 256, size[::-1], np.uint8)

    assert extract_rows([read_page(Image.fromarray(pixels))]) == []
