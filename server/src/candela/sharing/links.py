import re
import secrets

from sqlalchemy import select

from candela.database import session
from candela.settings import get_settings
from candela.sharing.models import ShareLink

TOKEN_LENGTH = 22
# Letters and digits only: chat apps read "_" as markup and drop a trailing "-" from a link.
TOKEN_ALPHABET = "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789"
TOKEN_PATTERN = re.compile(rf"[A-Za-z0-9]{{{TOKEN_LENGTH}}}")


def create_token() -> str:
    """Return a token with 130 random bits."""
    return "".join(secrets.choice(TOKEN_ALPHABET) for _ in range(TOKEN_LENGTH))


def is_well_formed(token: str) -> bool:
    return TOKEN_PATTERN.fullmatch(token) is not None


def get_link_path(token: str) -> str:
    return f"/s/{token}"


def get_link_url(token: str) -> str:
    return get_settings().public_url + get_link_path(token)


def find_link(token: str) -> ShareLink | None:
    """Return the link with this token, whether active or revoked."""
    if not is_well_formed(token):
        return None
    return session.scalar(select(ShareLink).where(ShareLink.token == token))


def find_active_link(token: str) -> ShareLink | None:
    link = find_link(token)
    return link if link and link.revoked_at is None else None
