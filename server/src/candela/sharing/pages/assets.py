"""The pages' stylesheet, fonts and scripts, served from memory under a content hash."""

import hashlib
from dataclasses import dataclass
from functools import cache
from pathlib import Path

STATIC_DIRECTORY = Path(__file__).parent / "static"
STYLES_DIRECTORY = STATIC_DIRECTORY / "styles"
# In cascade order.
STYLESHEET_NAMES = (
    "fonts",
    "base",
    "components",
    "quotation",
    "items",
    "actions",
    "lookbook",
    "media",
)
MIME_TYPES_BY_SUFFIX = {".js": "text/javascript", ".svg": "image/svg+xml", ".woff2": "font/woff2"}


@dataclass(frozen=True, slots=True)
class Asset:
    content: bytes
    mime_type: str


@cache
def load_assets() -> dict[str, Asset]:
    """Return every asset by its path. The stylesheets are concatenated to save requests."""
    assets = {
        path.relative_to(STATIC_DIRECTORY).as_posix(): Asset(path.read_bytes(), mime_type)
        for path in sorted(STATIC_DIRECTORY.rglob("*"))
        if (mime_type := MIME_TYPES_BY_SUFFIX.get(path.suffix))
    }
    stylesheets = [STYLES_DIRECTORY / f"{name}.css" for name in STYLESHEET_NAMES]
    assets["styles.css"] = Asset(b"\n".join(path.read_bytes() for path in stylesheets), "text/css")
    return assets


@cache
def get_assets_version() -> str:
    contents = b"".join(asset.content for asset in load_assets().values())
    return hashlib.sha256(contents).hexdigest()[:12]
