"""Searches the active generation: embeddings from memory, then cells from PostgreSQL."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from threading import Lock
from typing import IO
from uuid import UUID

import numpy as np
from sqlalchemy import ARRAY, BigInteger, any_, func, literal, select
from sqlalchemy.exc import NoResultFound
from sqlalchemy.sql import ColumnElement

from candela.database import session
from candela.errors import ConflictError
from candela.media.images import decode_image
from candela.search.hits import Hit
from candela.search.index import photos, storage
from candela.search.models import ScanEntry
from candela.search.scan.arrays import Floats, Pixels
from candela.search.scan.fitting import WINDOW_DIMENSION
from candela.search.scan.query import QUERY_SIDE, describe_query
from candela.search.scan.ranking import rank_products, select_shortlist
from candela.search.scan.sharpness import is_blurred
from candela.settings import get_settings


@dataclass(frozen=True)
class _Embeddings:
    checksum: tuple[object, ...]
    entry_ids: list[int]
    matrix: Floats


def _has_id_in(entry_ids: list[int]) -> ColumnElement[bool]:
    # One array parameter, because a statement takes at most 65,535 parameters.
    return ScanEntry.id == any_(literal(entry_ids, ARRAY(BigInteger)))


class _EmbeddingCache:
    def __init__(self) -> None:
        self._lock = Lock()
        self._embeddings = _Embeddings((), [], np.empty((0, WINDOW_DIMENSION), np.float32))

    def get_embeddings(self, generation_id: UUID) -> _Embeddings:
        is_searchable = (ScanEntry.generation_id == generation_id) & ScanEntry.is_readable
        totals = select(func.count(), func.sum(ScanEntry.id)).where(is_searchable)
        with self._lock:
            checksum = (generation_id, *session.execute(totals).one())
            if checksum != self._embeddings.checksum:
                entry_ids = session.scalars(select(ScanEntry.id).where(is_searchable))
                self._embeddings = self._load_embeddings(checksum, set(entry_ids))
            return self._embeddings

    def _load_embeddings(self, checksum: tuple[object, ...], entry_ids: set[int]) -> _Embeddings:
        """Entries never change, so only those that are not in memory are read."""
        previous = self._embeddings
        rows = {}
        if previous.checksum[:1] == checksum[:1]:
            cached_rows = zip(previous.entry_ids, previous.matrix, strict=True)
            rows = {entry_id: row for entry_id, row in cached_rows if entry_id in entry_ids}
        new_entries = select(ScanEntry.id, ScanEntry.embedding).where(
            _has_id_in(sorted(entry_ids - rows.keys()))
        )
        for entry_id, embedding in session.execute(new_entries.execution_options(yield_per=2000)):
            rows[entry_id] = storage.read_floats(embedding)
        matrix = np.array(list(rows.values()), np.float32).reshape(-1, WINDOW_DIMENSION)
        return _Embeddings(checksum, list(rows), matrix)


_embedding_cache = _EmbeddingCache()


def search_photo(file: IO[bytes]) -> list[Hit]:
    """Return the products most like the photo in `file`; none if it is blurred or unlike any."""
    model_version = storage.get_model_version()
    photo = np.asarray(decode_image(file, QUERY_SIDE))
    if is_blurred(photo):
        return []
    while True:
        generation = photos.find_generation(is_active=True)
        if generation is None or generation.model_version != model_version:
            return _answer_without_index()
        hits = _search_generation(generation.id, photo)
        # Otherwise a rebuild replaced the generation during the search, and deleted its rows.
        if hits or photos.find_generation(is_active=True) is generation:
            return hits


def _answer_without_index() -> list[Hit]:
    if photos.count_photos() == 0:
        return []
    raise ConflictError(
        "scan_indexing", "Scan is learning the catalog. Try again in a few minutes."
    )


def _search_generation(generation_id: UUID, photo: Pixels) -> list[Hit]:
    try:
        projections = storage.load_projections(generation_id)
    except NoResultFound:
        return []
    encoder = storage.get_encoder()
    # The model runs while this thread, which owns the session, waits for PostgreSQL.
    with ThreadPoolExecutor(max_workers=1) as executor:
        query_future = executor.submit(describe_query, encoder, projections, photo)
        embeddings = _embedding_cache.get_embeddings(generation_id)
    query = query_future.result()
    shortlist = [embeddings.entry_ids[row] for row in select_shortlist(query, embeddings.matrix)]
    entries = session.scalars(
        select(ScanEntry).where(_has_id_in(shortlist), photos.IS_IN_CATALOG).order_by(ScanEntry.id)
    )
    candidates = [(entry.product_id, storage.read_signature(entry)) for entry in entries]
    return rank_products(encoder, query, candidates, get_settings().scan_min_score)
