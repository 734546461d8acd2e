from uuid import UUID

import numpy as np
import pytest

from candela.search.hits import MAX_HIT_COUNT
from candela.search.scan import ranking
from candela.search.scan.arrays import normalize_rows
from candela.search.scan.query import QueryDescription
from candela.search.scan.ranking import (
    MIN_CANDIDATE_COUNT,
    SHORTLIST_SIZE,
    prune_candidates,
    rank_products,
    select_shortlist,
)
from candela.search.scan.similarity import CELL_SCALE, Signature


def generate_rows(seed, count):
    return normalize_rows(np.random.default_rng(seed).standard_normal((count, 512), np.float32))


def build_candidate(product_number, cells, baseline=0):
    signature = Signature(
        embedding=np.zeros(512, np.float32),
        cells=np.round(cells * CELL_SCALE).astype(np.int8),
        cell_weights=np.full(len(cells), 1 / len(cells), np.float32),
        baseline=baseline,
    )
    return UUID(int=product_number), signature


@pytest.fixture
def query():
    return QueryDescription(generate_rows(1, 20), cells=generate_rows(3, 64), coarse_maps=[])


def test_shortlist_finds_a_similar_embedding_in_a_large_index(query):
    embeddings = generate_rows(2, 5000)
    embeddings[4321] = normalize_rows(embeddings[4321] + query.windows[7])

    rows = select_shortlist(query, embeddings)

    assert (rows[0], len(rows)) == (4321, SHORTLIST_SIZE)


@pytest.mark.parametrize("count", [0, 1, 3])
def test_shortlist_keeps_every_row_of_a_small_index(query, count):
    assert sorted(select_shortlist(query, generate_rows(2, count))) == list(range(count))


def test_pruning_keeps_the_candidate_with_matching_cells(query):
    candidates = [build_candidate(number, generate_rows(100 + number, 64)) for number in range(99)]
    candidates.append(build_candidate(99, query.cells))

    product_ids = [product_id for product_id, _ in prune_candidates(query, candidates)]

    assert UUID(int=99) in product_ids
    assert len(product_ids) == MIN_CANDIDATE_COUNT


def test_pruning_keeps_enough_products_when_each_has_many_photos(query):
    candidates = [build_candidate(index // 5, query.cells, index / 1000) for index in range(100)]

    product_ids = {product_id for product_id, _ in prune_candidates(query, candidates)}

    assert len(product_ids) == MAX_HIT_COUNT


@pytest.mark.parametrize(
    ("margin", "lamp_probability", "expected_hit_count"),
    [(0.3, 0, 1), (0.21, 1, 1), (0.21, 0, 0), (0.15, 1, 0)],
)
def test_lamp_probability_decides_only_a_borderline_score(
    query, monkeypatch, margin, lamp_probability, expected_hit_count
):
    monkeypatch.setattr(ranking, "measure_lamp_probability", lambda *_: lamp_probability)
    candidate = build_candidate(1, query.cells, baseline=2 / 3 - margin)

    assert len(rank_products(None, query, [candidate], min_score=0.45)) == expected_hit_count
