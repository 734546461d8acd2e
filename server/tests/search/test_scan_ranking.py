import numpy as np
import pytest

from candela.search.scan.arrays import normalize_rows
from candela.search.scan.query import QueryDescription
from candela.search.scan.ranking import SHORTLIST_SIZE, select_shortlist


def generate_rows(seed, count):
    return normalize_rows(np.random.default_rng(seed).standard_normal((count, 512), np.float32))


@pytest.fixture
def query():
    return QueryDescription(generate_rows(1, 20), cells=np.empty(0), lamp_probability=0)


def test_shortlist_finds_a_similar_embedding_in_a_large_index(query):
    embeddings = generate_rows(2, 5000)
    embeddings[4321] = normalize_rows(embeddings[4321] + query.windows[7])

    rows = select_shortlist(query, embeddings)

    assert (rows[0], len(rows)) == (4321, SHORTLIST_SIZE)


@pytest.mark.parametrize("count", [0, 1, 3])
def test_shortlist_keeps_every_row_of_a_small_index(query, count):
    assert sorted(select_shortlist(query, generate_rows(2, count))) == list(range(count))
