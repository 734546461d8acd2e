"""The preview card that chat apps draw for a link."""

import hashlib
import io
from collections.abc import Iterable
from dataclasses import dataclass
from functools import lru_cache

from PIL import Image, ImageEnhance, ImageFilter, ImageOps

from candela.media.service import read_media
from candela.sharing.links import get_link_url

CARD_WIDTH, CARD_HEIGHT = 1200, 630
# WhatsApp drops a larger image from the preview.
MAX_CARD_BYTES = 300_000
MAX_TILE_COUNT = 3
TILE_GAP = 6
BACKGROUND_COLOR = "#12100d"
GLOW_COLOR = "#ffb224"
TOP_CENTER = (0.5, 0.0)


@dataclass(frozen=True, slots=True)
class Card:
    title: str
    description: str
    page_url: str
    image_url: str
    tile_urls: tuple[str, ...]


def build_card(token: str, title: str, description: str, image_urls: Iterable[str]) -> Card:
    tile_urls = tuple(dict.fromkeys(image_urls))[:MAX_TILE_COUNT]
    # Chat apps cache an image by its URL, so the URL changes with the pictures.
    version = hashlib.sha256("".join(tile_urls).encode()).hexdigest()[:8]
    page_url = get_link_url(token)
    return Card(title, description, page_url, f"{page_url}/card.jpg?v={version}", tile_urls)


@lru_cache(maxsize=64)
def render_card_image(tile_urls: tuple[str, ...]) -> bytes:
    """Return a JPEG of the pictures. A media URL's content never changes, so it can be cached."""
    pictures = [picture for url in tile_urls if (picture := _load_picture(url))]
    if not pictures:
        card = _draw_glow()
    elif len(pictures) == 1:
        card = _draw_centered(pictures[0])
    else:
        card = _draw_tiles(pictures)
    for quality in (85, 65, 40, 15):
        output = io.BytesIO()
        card.save(output, "JPEG", quality=quality, optimize=True)
        if output.tell() < MAX_CARD_BYTES:
            break
    return output.getvalue()


def _load_picture(url: str) -> Image.Image | None:
    try:
        return Image.open(io.BytesIO(read_media(url)), formats=["JPEG"]).convert("RGB")
    except FileNotFoundError:
        return None


def _draw_glow() -> Image.Image:
    gradient = Image.radial_gradient("L").point(lambda value: min(255, round(value * 1.6)))
    glow = ImageOps.colorize(gradient, black=GLOW_COLOR, white=BACKGROUND_COLOR)
    return ImageOps.pad(glow, (CARD_WIDTH, CARD_HEIGHT), color=BACKGROUND_COLOR)


def _draw_centered(picture: Image.Image) -> Image.Image:
    """Keep the whole picture in the centre, which is also the crop of a small square preview."""
    backdrop = ImageOps.fit(picture, (CARD_WIDTH // 10, CARD_HEIGHT // 10))
    backdrop = ImageEnhance.Brightness(backdrop.filter(ImageFilter.GaussianBlur(6))).enhance(0.6)
    card = backdrop.resize((CARD_WIDTH, CARD_HEIGHT))
    picture = ImageOps.contain(picture, card.size)
    card.paste(picture, ((CARD_WIDTH - picture.width) // 2, (CARD_HEIGHT - picture.height) // 2))
    return card


def _draw_tiles(pictures: list[Image.Image]) -> Image.Image:
    card = Image.new("RGB", (CARD_WIDTH, CARD_HEIGHT), BACKGROUND_COLOR)
    stride = (CARD_WIDTH + TILE_GAP) // len(pictures)
    for index, picture in enumerate(pictures):
        tile = ImageOps.fit(picture, (stride - TILE_GAP, CARD_HEIGHT), centering=TOP_CENTER)
        card.paste(tile, (index * stride, 0))
    return card
