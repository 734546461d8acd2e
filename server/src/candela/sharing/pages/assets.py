"""The pages' stylesheet, fonts and scripts, served from memory under a content hash."""

import base64
import hashlib
import re
from dataclasses import dataclass
from functools import cache
from pathlib import Path

STATIC_DIRECTORY = Path(__file__).parent / "static"
STYLES_DIRECTORY = STATIC_DIRECTORY / "styles"
# In cascade order.
STYLESHEET_NAMES = ("base", "components", "quotation", "items", "actions", "lookbook", "media")
MIME_TYPES_BY_SUFFIX = {".js": "text/javascript", ".svg": "image/svg+xml"}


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
    assets["fonts.css"] = Asset(_build_font_stylesheet().encode(), "text/css")
    return assets


def _build_font_stylesheet() -> str:
    """Embed the fonts, so that the first paint has them and no swap shifts the layout."""

    def embed_font(match: re.Match[str]) -> str:
        content = base64.b64encode((STYLES_DIRECTORY / match[1]).read_bytes()).decode()
        return f'url("data:font/woff2;base64,{content}")'

    return re.sub(
        r'url\("(.+?)"\)', embed_font, (STYLES_DIRECTORY / "fonts.css").read_text("utf-8")
    )


@cache
def get_assets_version() -> str:
    contents = b"".join(asset.content for asset in load_assets().values())
    return hashlib.sha256(contents).hexdigest()[:12]
