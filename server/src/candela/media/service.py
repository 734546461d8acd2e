"""Stored files. A public file's URL is `/media/<random directory>/<name>`."""

import secrets
from typing import IO, Literal

from flask import Response

from candela.errors import NotFoundError
from candela.media.images import Readable, decode_image, encode_jpeg, shrink_image
from candela.media.storage import get_storage

URL_PREFIX = "/media/"
# The longer side of each variant in pixels, largest first.
VARIANT_SIDES = {"large": 1600, "medium": 800, "thumbnail": 400}


def store_image(file: IO[bytes] | Readable | bytes) -> str:
    """Store every variant of an uploaded image and return the URL of the large one."""
    image = decode_image(file, VARIANT_SIDES["large"])
    base_url = _create_base_url()
    for variant, max_side in VARIANT_SIDES.items():
        image = shrink_image(image, max_side)
        get_storage().write(get_storage_key(f"{base_url}/{variant}.jpg"), encode_jpeg(image))
    return f"{base_url}/large.jpg"


def store_public_file(name: str, data: bytes) -> str:
    """Return the URL at which `data` is served."""
    url = f"{_create_base_url()}/{name}"
    get_storage().write(get_storage_key(url), data)
    return url


def store_private_file(name: str, data: bytes) -> str:
    """Return a storage key that no media URL reaches."""
    key = f"private/{secrets.token_urlsafe(16)}/{name}"
    get_storage().write(key, data)
    return key


def get_storage_key(url: str) -> str:
    return f"public/{url.removeprefix(URL_PREFIX)}"


def get_variant_url(url: str, variant: Literal["large", "medium", "thumbnail"]) -> str:
    return f"{url.rpartition('/')[0]}/{variant}.jpg"


def read_media(url: str) -> bytes:
    """Raise FileNotFoundError when nothing is stored at `url`."""
    return get_storage().read(get_storage_key(url))


def send_stored_file(key: str) -> Response:
    try:
        return get_storage().send(key)
    except FileNotFoundError:
        raise NotFoundError() from None


def _create_base_url() -> str:
    return URL_PREFIX + secrets.token_urlsafe(16)
