"""Builds the index in short steps, so that other jobs run in between and a restart loses little.

An update adds missing photos to the active generation. A rebuild fits a new generation, fills it
and then replaces the active one, which serves searches until that moment.
"""

import logging
import time
from collections.abc import Iterator
from functools import lru_cache
from uuid import UUID, uuid4

import numpy as np
from sqlalchemy import delete, func, select

from candela.database import session
from candela.errors import InvalidInputError
from candela.jobs.queue import enqueue_job
from candela.jobs.runner import report_progress
from candela.media.images import decode_image
from candela.media.service import get_variant_url, read_media
from candela.search.index import photos, storage
from candela.search.index.jobs import find_unfinished_job, request_rebuild, request_update
from candela.search.models import JobKind, ScanEntry, ScanGeneration, ScanJob
from candela.search.scan.arrays import Pixels
from candela.search.scan.fitting import fit_projections
from candela.search.scan.packshots import PACKSHOT_SIDE
from candela.search.scan.signatures import PhotoIndexer

logger = logging.getLogger(__name__)

STEP_SECONDS = 3
MAX_STEP_PHOTO_COUNT = 50
MAX_FIT_PHOTO_COUNT = 256
MIN_REFIT_PHOTO_COUNT = 8
"""A refit follows once the added photos number this many, and half of those at the last fit."""
ADVISORY_LOCKS: dict[JobKind, int] = {"update": 0x5CA1, "rebuild": 0x5CA2}


def run_step(job: ScanJob) -> None:
    _acquire_lock(job.kind)
    is_complete = _update_index() if job.kind == "update" else _rebuild_index(job)
    # Another unfinished job of this kind runs after this one, and continues its work.
    if not is_complete and find_unfinished_job(job.kind, other_than=job) is None:
        enqueue_job(ScanJob(kind=job.kind))


def _acquire_lock(kind: JobKind) -> None:
    session.execute(select(func.pg_advisory_xact_lock(ADVISORY_LOCKS[kind])))


def _update_index() -> bool:
    generation = photos.find_generation(is_active=True)
    if generation is None or generation.model_version != storage.get_model_version():
        request_rebuild()
        return True
    photos.delete_obsolete_entries(generation.id)
    generation.added_photo_count += _index_missing_photos(generation.id)
    missing_count = photos.count_photos() - photos.count_indexed_photos(generation.id)
    refit_threshold = max(MIN_REFIT_PHOTO_COUNT, generation.fitted_photo_count // 2)
    if generation.added_photo_count + missing_count >= refit_threshold:
        request_rebuild()
    return missing_count == 0


def _rebuild_index(job: ScanJob) -> bool:
    generation = photos.find_generation(is_active=False)
    if generation is None or generation.model_version != storage.get_model_version():
        _create_generation(job)
        return False
    _index_missing_photos(generation.id)
    if photos.find_missing_photos(generation.id, limit=1):
        return False
    _activate_generation(generation)
    return True


def _create_generation(job: ScanJob) -> None:
    urls = photos.list_photo_urls()
    sample_size = min(len(urls), MAX_FIT_PHOTO_COUNT)
    sample = [urls[index * len(urls) // sample_size] for index in range(sample_size)]

    def load_sample() -> Iterator[Pixels]:
        for index, url in enumerate(sample):
            report_progress(job, index / sample_size)
            if (photo := _load_photo(url)) is not None:
                yield photo

    projections = fit_projections(storage.get_encoder(), load_sample())
    session.execute(delete(ScanGeneration).where(~ScanGeneration.is_active))
    session.add(
        ScanGeneration(
            id=uuid4(),
            model_version=storage.get_model_version(),
            is_active=False,
            projections=storage.serialize_projections(projections),
            fitted_photo_count=len(urls),
        )
    )


def _activate_generation(generation: ScanGeneration) -> None:
    _acquire_lock("update")
    session.execute(delete(ScanGeneration).where(ScanGeneration.is_active))
    generation.is_active = True
    generation.added_photo_count = max(
        0, photos.count_indexed_photos(generation.id) - generation.fitted_photo_count
    )
    # A photo may have reached only the previous generation since the last step.
    request_update()


def _index_missing_photos(generation_id: UUID) -> int:
    """Add entries for STEP_SECONDS at most, and return their count."""
    deadline = time.monotonic() + STEP_SECONDS
    entry_count = 0
    for product_id, url in photos.find_missing_photos(generation_id, MAX_STEP_PHOTO_COUNT):
        photo = _load_photo(url)
        entry = ScanEntry(
            generation_id=generation_id,
            product_id=product_id,
            image_url=url,
            is_readable=photo is not None,
        )
        if photo is not None:
            storage.write_signature(entry, _get_indexer(generation_id).compute_signature(photo))
        session.add(entry)
        entry_count += 1
        if time.monotonic() >= deadline:
            break
    return entry_count


@lru_cache(maxsize=2)
def _get_indexer(generation_id: UUID) -> PhotoIndexer:
    return PhotoIndexer(storage.get_encoder(), storage.load_projections(generation_id))


def _load_photo(url: str) -> Pixels | None:
    try:
        return np.asarray(decode_image(read_media(get_variant_url(url, "medium")), PACKSHOT_SIDE))
    except (FileNotFoundError, InvalidInputError):
        logger.warning("The catalog photo %s is missing or damaged, and is not indexed", url)
        return None
