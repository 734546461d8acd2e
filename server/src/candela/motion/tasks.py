from functools import partial
from pathlib import Path
from tempfile import TemporaryDirectory

from PIL import Image

from candela.jobs.runner import JobError, handle_job, report_progress
from candela.media.images import decode_image
from candela.media.service import read_media, store_public_file
from candela.motion.models import MotionJob
from candela.motion.service import MAX_FRAME_SIDE


@handle_job(MotionJob, timeout_seconds=180)
def render_motion(job: MotionJob) -> None:
    # Web processes import this module too, and do not need OpenCV or FFmpeg in memory.
    from candela.motion.renderer import render_video

    off_image, on_image = _load_frame(job.off_image_url), _load_frame(job.on_image_url)
    with TemporaryDirectory() as directory:
        video_path = Path(directory, "video.mp4")
        job.width, job.height = render_video(
            off_image, on_image, job.duration_sec, video_path, partial(report_progress, job)
        )
        job.video_url = store_public_file("video.mp4", video_path.read_bytes())


def _load_frame(url: str) -> Image.Image:
    try:
        return decode_image(read_media(url), MAX_FRAME_SIDE)
    except FileNotFoundError:
        raise JobError("The photos are no longer on the server. Choose them again.") from None
