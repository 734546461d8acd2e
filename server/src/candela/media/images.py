"""Decodes untrusted image files into upright RGB pixels without metadata."""

import io
from threading import BoundedSemaphore
from typing import IO, Protocol

from PIL import Image, ImageCms, ImageOps
from pillow_heif import register_heif_opener

from candela.errors import InvalidInputError, TooLargeError

MAX_IMAGE_BYTES = 25 * 1024 * 1024
MAX_PIXEL_COUNT = 60_000_000
ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP", "HEIF"]

register_heif_opener()
# Pillow only warns up to twice its own limit; `_decode_pixels` enforces MAX_PIXEL_COUNT instead.
Image.MAX_IMAGE_PIXELS = None
# A 60-megapixel PNG takes 240 MB, so concurrent uploads must queue.
_decoding_semaphore = BoundedSemaphore(2)


class Readable(Protocol):
    def read(self, size: int, /) -> bytes: ...


def decode_image(file: IO[bytes] | Readable | bytes, max_side: int) -> Image.Image:
    """Return `file` as sRGB on a white background, at most `max_side` pixels on either side."""
    data = file if isinstance(file, bytes) else file.read(MAX_IMAGE_BYTES + 1)
    if len(data) > MAX_IMAGE_BYTES:
        raise TooLargeError("This photo is over the 25 MB limit.")
    try:
        with _decoding_semaphore:
            return _decode_pixels(data, max_side)
    except (TooLargeError, MemoryError):
        raise
    except Exception:
        # Pillow's parsers raise many types for damaged data, IndexError and SyntaxError among them.
        raise InvalidInputError(
            "invalid_image", "This file is damaged, or is not a JPEG, PNG, WebP or HEIC photo."
        ) from None


def encode_jpeg(image: Image.Image, quality: int = 85) -> bytes:
    buffer = io.BytesIO()
    image.save(buffer, "JPEG", quality=quality, optimize=True)
    return buffer.getvalue()


def shrink_image(image: Image.Image, max_side: int) -> Image.Image:
    """Scale `image` down to fit `max_side`; a smaller image is returned as it is."""
    size = _fit_size(image.size, max_side)
    if size == image.size:
        return image
    return image.resize(size, Image.Resampling.LANCZOS, reducing_gap=2)


def _fit_size(size: tuple[int, int], max_side: int) -> tuple[int, int]:
    scale = min(1, max_side / max(size))
    return max(1, round(size[0] * scale)), max(1, round(size[1] * scale))


def _decode_pixels(data: bytes, max_side: int) -> Image.Image:
    source = Image.open(io.BytesIO(data), formats=ACCEPTED_FORMATS)
    if source.width * source.height > MAX_PIXEL_COUNT:
        raise TooLargeError("This photo is over the 60 megapixel limit.")
    # A JPEG is decoded directly at a fraction of its size.
    source.draft(None, _fit_size(source.size, max_side))
    source.load()
    image = ImageOps.exif_transpose(shrink_image(_convert_mode(source), max_side))
    if image.mode == "RGBA":
        image = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image).convert("RGB")
    image = _convert_to_srgb(image, source.info.get("icc_profile"))
    image.info.clear()
    return image


def _convert_mode(image: Image.Image) -> Image.Image:
    """Convert to a mode that can be resampled: RGB, RGBA or CMYK."""
    if image.mode == "I;16":
        # A direct conversion would clip 16-bit grey to white.
        image = image.point(lambda value: value / 257)
    mode = "RGBA" if image.has_transparency_data else "CMYK" if image.mode == "CMYK" else "RGB"
    return image if image.mode == mode else image.convert(mode)


def _convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    """Apply the embedded profile: phones shoot in Display P3, and print catalogs use CMYK."""
    if icc_profile:
        try:
            converted = ImageCms.profileToProfile(
                image, io.BytesIO(icc_profile), ImageCms.createProfile("sRGB"), outputMode="RGB"
            )
        except ImageCms.PyCMSError:
            # A damaged or mismatched profile leaves the pixels usable.
            converted = None
        if converted:
            return converted
    return image if image.mode == "RGB" else image.convert("RGB")
