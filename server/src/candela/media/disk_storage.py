import os
import tempfile
from contextlib import suppress
from pathlib import Path
from uuid import uuid4

from flask import Response, send_file
from werkzeug.security import safe_join

from candela.settings import StartupError


class DiskStorage:
    def __init__(self, directory: Path) -> None:
        self._directory = directory.resolve()

    def check_access(self) -> None:
        try:
            self._directory.mkdir(parents=True, exist_ok=True)
            tempfile.TemporaryFile(dir=self._directory).close()
        except OSError as error:
            raise StartupError(
                f"Cannot write to {self._directory}: set MEDIA_DIRECTORY to a writable "
                f"directory ({error.strerror})."
            ) from None

    def write(self, key: str, data: bytes) -> None:
        path = self._get_path(key)
        path.parent.mkdir(parents=True, exist_ok=True)
        temporary_path = path.with_name(f".{uuid4().hex}.tmp")
        try:
            with temporary_path.open("wb") as file:
                file.write(data)
                file.flush()
                os.fsync(file.fileno())
            temporary_path.replace(path)
        finally:
            temporary_path.unlink(missing_ok=True)

    def read(self, key: str) -> bytes:
        return self._get_path(key).read_bytes()

    def delete(self, key: str) -> None:
        path = self._get_path(key)
        path.unlink(missing_ok=True)
        if path.parent.parent.is_relative_to(self._directory):
            # Fails, as intended, while the directory holds other objects.
            with suppress(OSError):
                path.parent.rmdir()

    def send(self, key: str) -> Response:
        return send_file(self._get_path(key))

    def _get_path(self, key: str) -> Path:
        path = safe_join(str(self._directory), key)
        if path is None:
            raise FileNotFoundError(f"The key {key!r} is outside the media directory")
        return Path(path)
