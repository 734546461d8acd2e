from datetime import date

import pytest

from tests.builders import create_quotation, save_row
from tests.support.pages import fetch_page


@pytest.fixture
def quotation(member):
    return create_quotation(member)


@pytest.fixture
def path(share_quotation, quotation):
    return share_quotation(quotation)


def get_fingerprint(client, path):
    return client.get(f"{path}/status").json["fingerprint"]


def test_status_matches_a_fresh_page(client, path):
    body = fetch_page(client, path).find_all("body")[0]

    assert body["data-fingerprint"] == get_fingerprint(client, path)


@pytest.mark.parametrize(
    ("field", "value", "is_update"),
    [
        ("version", 2, True),
        ("state", "won", True),
        ("valid_until", date(2020, 1, 1), True),
        ("state", "viewed", False),
        ("open_count", 4, False),
    ],
)
def test_only_visible_changes_are_updates(client, path, quotation, field, value, is_update):
    fingerprint = get_fingerprint(client, path)

    setattr(quotation, field, value)
    save_row(quotation)

    assert (get_fingerprint(client, path) != fingerprint) is is_update


def test_customer_edit_is_an_update(client, path, quotation):
    fingerprint = get_fingerprint(client, path)

    quotation.customer.version += 1
    save_row(quotation.customer)

    assert get_fingerprint(client, path) != fingerprint


def test_revoked_link_has_no_status(client, member_client, path):
    member_client.delete(f"/share/links/{path.removeprefix('/s/')}")

    assert client.get(f"{path}/status").status_code == 404
