"""One suite for both storages. S3 runs when TEST_S3_ENDPOINT_URL names a server."""

import io
import os
import secrets

import boto3
import pytest
from botocore.exceptions import BotoCoreError, ClientError

from candela.media.service import read_media, store_private_file, store_public_file
from candela.media.storage import get_storage
from candela.settings import StartupError
from tests.builders import create_image_bytes
from tests.support.processes import wait_until

VIDEO = bytes(range(256)) * 1000


@pytest.fixture(scope="module")
def s3_settings():
    endpoint_url = os.environ.get("TEST_S3_ENDPOINT_URL")
    if not endpoint_url:
        pytest.skip("TEST_S3_ENDPOINT_URL is not set")
    bucket = f"candela-{secrets.token_hex(6)}"
    client = boto3.client(
        "s3",
        endpoint_url=endpoint_url,
        region_name="us-east-1",
        aws_access_key_id="test",
        aws_secret_access_key="test-secret",
    )

    def try_create_bucket():
        try:
            return client.create_bucket(Bucket=bucket)
        except (BotoCoreError, ClientError):
            return None

    wait_until(try_create_bucket)
    yield {
        "s3_bucket": bucket,
        "s3_endpoint_url": endpoint_url,
        "s3_access_key_id": "test",
        "s3_secret_access_key": "test-secret",
    }
    for stored in client.list_objects_v2(Bucket=bucket).get("Contents", []):
        client.delete_object(Bucket=bucket, Key=stored["Key"])
    client.delete_bucket(Bucket=bucket)


class TestStorage:
    @pytest.fixture(params=["disk", "s3"], autouse=True)
    def app(self, request, create_test_app):
        overrides = request.getfixturevalue("s3_settings") if request.param == "s3" else {}
        return create_test_app(**overrides)

    def test_write_replaces_the_object(self):
        get_storage().write("private/a/file.bin", b"first")
        get_storage().write("private/a/file.bin", b"second")

        assert get_storage().read("private/a/file.bin") == b"second"

    def test_deleted_object_is_not_found(self):
        key = store_private_file("page.jpg", b"page")

        get_storage().delete(key)
        get_storage().delete(key)

        with pytest.raises(FileNotFoundError):
            get_storage().read(key)

    def test_uploaded_image_is_public_and_cacheable(self, admin_client, client):
        form = {"file": (io.BytesIO(create_image_bytes()), "photo.jpg")}
        urls = admin_client.post("/media", data=form).json

        response = client.get(urls["thumbnailUrl"])

        assert (response.status_code, response.mimetype) == (200, "image/jpeg")
        assert response.data == read_media(urls["thumbnailUrl"])
        assert response.cache_control.immutable

    def test_video_is_served_whole(self, client):
        response = client.get(store_public_file("video.mp4", VIDEO))

        assert (response.mimetype, response.data) == ("video/mp4", VIDEO)

    @pytest.mark.parametrize(
        ("header", "start", "stop"),
        [("bytes=0-1", 0, 2), ("bytes=255000-", 255_000, 256_000), ("bytes=-10", 255_990, 256_000)],
    )
    def test_video_range_is_served(self, client, header, start, stop):
        response = client.get(store_public_file("video.mp4", VIDEO), headers={"Range": header})

        assert (response.status_code, response.data) == (206, VIDEO[start:stop])
        assert response.headers["Content-Range"] == f"bytes {start}-{stop - 1}/256000"

    def test_range_past_the_end_is_refused(self, client):
        url = store_public_file("video.mp4", VIDEO)

        assert client.get(url, headers={"Range": "bytes=999999-"}).status_code == 416

    def test_head_gives_the_length(self, client):
        assert client.head(store_public_file("video.mp4", VIDEO)).content_length == 256_000

    @pytest.mark.parametrize("prefix", ["", "private/", "../private/", "..%2Fprivate%2F"])
    def test_private_file_has_no_url(self, client, prefix):
        path = store_private_file("page.jpg", b"page").removeprefix("private/")

        assert client.get(f"/media/{prefix}{path}").status_code == 404


def test_missing_bucket_stops_start_up(create_test_app, s3_settings):
    with pytest.raises(StartupError, match="S3_BUCKET"):
        create_test_app(**s3_settings | {"s3_bucket": "candela-missing"})


def test_unwritable_directory_stops_start_up(create_test_app, tmp_path):
    (tmp_path / "file").touch()

    with pytest.raises(StartupError, match="MEDIA_DIRECTORY"):
        create_test_app(media_directory=tmp_path / "file" / "media")
