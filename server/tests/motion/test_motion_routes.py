import io

import av
import numpy as np
import pytest
from PIL import Image
from sqlalchemy import update
from werkzeug.datastructures import FileStorage
from werkzeug.test import encode_multipart

from candela.database import session
from candela.media.service import get_storage_key
from candela.media.storage import get_storage
from candela.motion import renderer
from candela.motion.models import MotionJob
from tests.builders import create_image_bytes, create_user
from tests.motion.frames import decode_frames, get_mean_difference, load_pair

SMALL_IMAGE = create_image_bytes((64, 48))


def post_job(client, off=SMALL_IMAGE, on=SMALL_IMAGE, duration=3):
    # Encoded in memory: the test client would spool a large body to a file that it never closes.
    boundary, body = encode_multipart(
        {
            "offImage": FileStorage(io.BytesIO(off), "off.jpg"),
            "onImage": FileStorage(io.BytesIO(on), "on.jpg"),
            "durationSec": duration,
        }
    )
    return client.post(
        "/motion", data=body, content_type=f"multipart/form-data; boundary={boundary}"
    )


def encode_image(pixels, format="JPEG", **options):
    buffer = io.BytesIO()
    Image.fromarray(pixels).save(buffer, format, **options)
    return buffer.getvalue()


@pytest.fixture
def render(member_client, run_jobs):
    def render_job(*arguments):
        job_id = post_job(member_client, *arguments).json["id"]
        run_jobs()
        return member_client.get(f"/motion/{job_id}").json

    return render_job


def test_new_job_is_queued(member_client):
    response = post_job(member_client, duration=5)

    assert response.status_code == 202
    assert (response.json["status"], response.json["videoUrl"]) == ("queued", None)


def test_png_and_large_jpeg_give_a_video_that_chat_apps_accept(render, client):
    off, on = load_pair(1, (1001, 751))[0], load_pair(1, (4032, 3024))[1]

    job = render(encode_image(off, "PNG"), encode_image(on), 5)

    video = client.get(job["videoUrl"])
    assert (job["status"], job["progress"], video.mimetype) == ("done", 1, "video/mp4")
    assert len(video.data) < 16_000_000
    assert video.data.index(b"moov") < video.data.index(b"mdat")
    with av.open(io.BytesIO(video.data)) as container:
        context = container.streams.video[0].cctx
        assert container.duration == 5_000_000
        assert (context.name, context.profile, context.pix_fmt) == ("h264", "Main", "yuv420p")
        assert (context.width, context.height) == (job["width"], job["height"]) == (1440, 1080)
        picture_types = [frame.pict_type for frame in container.decode(video=0)]
    assert len(picture_types) == 150
    assert av.video.frame.PictureType.B not in picture_types


def test_exif_orientation_is_applied_to_the_video(render, client):
    off, on = load_pair(2, (300, 400))
    exif = Image.Exif()
    exif[0x0112] = 6

    job = render(encode_image(off), encode_image(np.rot90(on), exif=exif))

    assert get_mean_difference(decode_frames(client.get(job["videoUrl"]).data)[-1], on) < 4


def test_heic_named_jpg_is_accepted(render):
    assert render(create_image_bytes((64, 48), format="HEIF"))["status"] == "done"


def test_status_and_progress_are_visible_while_rendering(member_client, run_jobs, monkeypatch):
    job_id = post_job(member_client).json["id"]
    replies = []
    blend_frames = renderer.blend_frames

    def observe_frames(*arguments):
        for index, frame in enumerate(blend_frames(*arguments)):
            if index == 50:
                replies.append(member_client.get(f"/motion/{job_id}").json)
            yield frame

    monkeypatch.setattr(renderer, "blend_frames", observe_frames)
    run_jobs()

    assert [(reply["status"], reply["progress"]) for reply in replies] == [("rendering", 0.575)]


@pytest.mark.parametrize("duration", [2, 9, "5.5", "soon"])
def test_duration_outside_3_to_8_seconds_is_refused(member_client, duration):
    assert post_job(member_client, duration=duration).status_code == 422


def test_file_that_is_not_an_image_creates_no_job(member_client):
    response = post_job(member_client, on=b"not an image")

    assert (response.status_code, response.json["code"]) == (422, "invalid_image")
    assert member_client.get("/motion").json == []


def test_failed_job_succeeds_on_retry(member_client, run_jobs):
    job = post_job(member_client).json
    key = get_storage_key(job["offImageUrl"])
    get_storage().delete(key)
    run_jobs()
    assert member_client.get(f"/motion/{job['id']}").json["status"] == "failed"
    get_storage().write(key, SMALL_IMAGE)

    retried = member_client.post(f"/motion/{job['id']}/retry").json
    run_jobs()

    assert (retried["status"], retried["error"]) == ("queued", None)
    assert member_client.get(f"/motion/{job['id']}").json["status"] == "done"


def test_retry_leaves_a_finished_job_alone(render, member_client):
    job = render()

    assert member_client.post(f"/motion/{job['id']}/retry").json == job


def test_recent_jobs_are_the_callers_own_newest_first(member_client, sign_in):
    post_job(member_client, duration=3)
    post_job(sign_in(create_user()), duration=4)
    post_job(member_client, duration=5)

    assert [job["durationSec"] for job in member_client.get("/motion").json] == [5, 3]


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", "/retry"), ("DELETE", "")])
def test_another_members_job_is_not_found(member_client, sign_in, method, suffix):
    job_id = post_job(member_client).json["id"]

    response = sign_in(create_user()).open(f"/motion/{job_id}{suffix}", method=method)

    assert response.status_code == 404


def test_job_cannot_be_deleted_while_it_renders(member_client):
    job_id = post_job(member_client).json["id"]
    session.execute(update(MotionJob).values(job_state="running"))

    assert member_client.delete(f"/motion/{job_id}").status_code == 409


def test_delete_removes_the_job_and_its_files(render, member_client):
    job = render()

    member_client.delete(f"/motion/{job['id']}")

    assert member_client.get("/motion").json == []
    assert member_client.get(job["videoUrl"]).status_code == 404
    assert member_client.get(job["onImageUrl"]).status_code == 404
