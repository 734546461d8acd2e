from collections.abc import Sequence
from typing import IO
from uuid import UUID

from PIL import Image
from sqlalchemy import select

from candela.auth.ownership import get_writable
from candela.database import run_after_commit, session
from candela.errors import ConflictError
from candela.jobs.queue import enqueue_job
from candela.media.images import decode_image, encode_jpeg, shrink_image
from candela.media.service import VARIANT_SIDES, get_storage_key, store_public_file
from candela.media.storage import get_storage
from candela.motion.models import MotionJob
from candela.team.models import User

# A little over the video's 1920 pixels, because alignment crops the edges.
MAX_FRAME_SIDE = 2048
# JPEG blocks in a dark wall would be visible for the whole opening hold.
FRAME_JPEG_QUALITY = 95
RECENT_JOB_COUNT = 20


def create_job(
    owner: User, off_file: IO[bytes], on_file: IO[bytes], duration_sec: int
) -> MotionJob:
    off_image = decode_image(off_file, MAX_FRAME_SIDE)
    on_image = decode_image(on_file, MAX_FRAME_SIDE)
    thumbnail = shrink_image(on_image, VARIANT_SIDES["thumbnail"])
    job = MotionJob(
        owner_id=owner.id,
        off_image_url=_store_frame("off.jpg", off_image),
        on_image_url=_store_frame("on.jpg", on_image),
        thumbnail_url=store_public_file("thumbnail.jpg", encode_jpeg(thumbnail)),
        duration_sec=duration_sec,
    )
    enqueue_job(job)
    return job


def list_recent_jobs(owner: User) -> Sequence[MotionJob]:
    return session.scalars(
        select(MotionJob)
        .where(MotionJob.owner_id == owner.id)
        .order_by(MotionJob.created_at.desc())
        .limit(RECENT_JOB_COUNT)
    ).all()


def retry_job(job_id: UUID, user: User) -> MotionJob:
    """Queue a failed job again. A job in any other state is returned unchanged."""
    job = _lock_job(job_id, user)
    if job.job_state == "failed":
        enqueue_job(job)
    return job


def delete_job(job_id: UUID, user: User) -> None:
    job = _lock_job(job_id, user)
    if job.job_state == "running":
        raise ConflictError("job_running", "This video is still rendering. Try again in a moment.")
    urls = [job.off_image_url, job.on_image_url, job.thumbnail_url, job.video_url]
    storage = get_storage()

    def delete_files() -> None:
        for url in filter(None, urls):
            storage.delete(get_storage_key(url))

    session.delete(job)
    run_after_commit(delete_files)


def _lock_job(job_id: UUID, user: User) -> MotionJob:
    session.get(MotionJob, job_id, with_for_update=True)
    return get_writable(MotionJob, job_id, user)


def _store_frame(name: str, image: Image.Image) -> str:
    return store_public_file(name, encode_jpeg(image, FRAME_JPEG_QUALITY))
