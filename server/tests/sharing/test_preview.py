from datetime import timedelta
from urllib.parse import urlsplit

import pytest
from sqlalchemy import update

from candela.clock import get_current_time
from candela.database import session
from candela.sharing.models import ShareLink
from tests.builders import create_product, create_quotation, create_user

UNTRACKED = 'data-is-tracked="false"'


@pytest.fixture
def page_path(share_quotation, member):
    return share_quotation(create_quotation(member))


@pytest.fixture
def preview_path(member_client, page_path):
    reply = member_client.post(f"/share/links/{page_path.removeprefix('/s/')}/preview")
    return urlsplit(reply.json["url"]).path


def test_preview_redirects_to_the_plain_link(client, page_path, preview_path):
    reply = client.get(preview_path)

    assert (reply.status_code, reply.location) == (303, page_path)


def test_preview_browser_is_untracked_on_every_link(client, preview_path, share_products):
    assert UNTRACKED in client.get(preview_path, follow_redirects=True).text
    assert UNTRACKED in client.get(share_products(create_product())).text


def test_used_preview_token_opens_a_tracked_page(app, client, preview_path):
    client.get(preview_path)

    reply = app.test_client().get(preview_path, follow_redirects=True)

    assert 'data-is-tracked="true"' in reply.text


def test_expired_preview_token_sets_no_cookie(client, preview_path):
    expires_at = get_current_time() - timedelta(seconds=1)
    session.execute(update(ShareLink).values(preview_expires_at=expires_at))
    session.commit()

    assert "Set-Cookie" not in client.get(preview_path).headers


def test_head_request_does_not_use_the_preview_token(client, preview_path):
    assert "Set-Cookie" not in client.head(preview_path).headers
    assert "Set-Cookie" in client.get(preview_path).headers


def test_client_page_sets_no_cookie(client, page_path):
    assert "Set-Cookie" not in client.get(page_path).headers


def test_colleague_cannot_create_a_preview(sign_in, page_path):
    reply = sign_in(create_user()).post(f"/share/links/{page_path.removeprefix('/s/')}/preview")

    assert reply.status_code == 404
