"""The member's preview: a single-use token sets a cookie that turns off tracking."""

from datetime import timedelta

from flask import request
from sqlalchemy import update
from werkzeug import Response

from candela.clock import get_current_time
from candela.database import session
from candela.settings import get_settings
from candela.sharing.links import create_token, get_link_url, is_well_formed
from candela.sharing.models import ShareLink

PREVIEW_TOKEN_LIFETIME = timedelta(minutes=5)
PREVIEW_COOKIE_NAME = "candela_preview"
# The longest lifetime that browsers allow. Each preview renews it.
PREVIEW_COOKIE_LIFETIME = timedelta(days=400)


def create_preview_url(link: ShareLink) -> str:
    """Issue a preview token for `link`, replacing any unused one."""
    link.preview_token = create_token()
    link.preview_expires_at = get_current_time() + PREVIEW_TOKEN_LIFETIME
    return f"{get_link_url(link.token)}/preview/{link.preview_token}"


def redeem_preview_token(link: ShareLink, preview_token: str) -> bool:
    """Consume `preview_token`. Of concurrent calls, only one returns True."""
    if not is_well_formed(preview_token):
        return False
    link_id = session.scalar(
        update(ShareLink)
        .where(
            ShareLink.id == link.id,
            ShareLink.preview_token == preview_token,
            ShareLink.preview_expires_at > get_current_time(),
        )
        .values(preview_token=None, preview_expires_at=None)
        .returning(ShareLink.id)
    )
    return link_id is not None


def mark_preview_browser(response: Response) -> None:
    # The value is unsigned, because forging it only hides the forger's own visits.
    response.set_cookie(
        PREVIEW_COOKIE_NAME,
        "1",
        max_age=PREVIEW_COOKIE_LIFETIME,
        path="/s/",
        secure=get_settings().public_url.startswith("https:"),
        httponly=True,
        samesite="Lax",
    )


def is_preview_browser() -> bool:
    return PREVIEW_COOKIE_NAME in request.cookies
