"""Object storage on local disk or in an S3 bucket. Keys are slash-separated paths."""

from typing import Protocol, cast

from flask import Flask, Response, current_app

from candela.media.disk_storage import DiskStorage
from candela.settings import Settings


class Storage(Protocol):
    def check_access(self) -> None:
        """Raise StartupError when the storage is unusable."""

    def write(self, key: str, data: bytes) -> None:
        """Store `data` atomically, replacing any object at `key`."""

    def read(self, key: str) -> bytes:
        """Raise FileNotFoundError when `key` does not exist."""

    def delete(self, key: str) -> None:
        """Do nothing when `key` does not exist."""

    def send(self, key: str) -> Response:
        """Stream the object, honouring the request's Range header. Raises FileNotFoundError."""


def create_storage(settings: Settings) -> Storage:
    if not settings.s3_bucket:
        return DiskStorage(settings.media_directory)
    # boto3 is slow to import.
    from candela.media.s3_storage import S3Storage

    return S3Storage(settings)


def init_storage(app: Flask, settings: Settings) -> None:
    app.extensions["storage"] = create_storage(settings)


def get_storage() -> Storage:
    return cast(Storage, current_app.extensions["storage"])
