from uuid import uuid4

import pytest
from sqlalchemy import update

from candela.clock import get_current_time
from candela.database import session
from candela.sharing.links import create_token
from candela.sharing.models import ShareLink
from tests.builders import create_user
from tests.engagement.builders import ClientPage, create_quotation_link


def revoke_links():
    session.execute(update(ShareLink).values(revoked_at=get_current_time()))


def test_open_event_moves_sent_to_viewed(page, quotation):
    assert page.send_event("open").status_code == 204

    assert (quotation.state, quotation.open_count) == ("viewed", 1)
    assert quotation.first_opened_at == quotation.last_opened_at is not None


def test_open_syncs_without_counting_as_an_edit(page, quotation, member_client):
    before = member_client.get("/sync").json

    page.send_event("open")

    [synced] = member_client.get("/sync", query_string={"since": before["cursor"]}).json[
        "quotations"
    ]
    assert synced["openCount"] == 1
    for field in ("updatedAt", "version", "stateChangedAt"):
        assert synced[field] == before["quotations"][0][field]


def test_reloads_within_a_visit_are_one_open(page, get_engagement):
    for _ in range(3):
        page.send_event("open")

    assert get_engagement()["openCount"] == 1


def test_each_open_without_ids_is_a_visit_of_its_own(client, page, get_engagement):
    for _ in range(2):
        client.post(f"/s/{page.token}/events", json={"kind": "open"})

    engagement = get_engagement()
    assert (engagement["openCount"], engagement["deviceCount"]) == (2, 1)


@pytest.mark.parametrize("kind", ["heartbeat", "itemView", "close"])
def test_only_open_creates_a_visit(page, quotation, get_engagement, kind):
    assert page.send_event(kind, seconds=5).status_code == 204

    assert (quotation.state, get_engagement()["openCount"]) == ("sent", 0)


@pytest.mark.parametrize("state", ["won", "lost"])
def test_open_leaves_a_closed_quotation_closed(page, quotation, state):
    quotation.state = state

    page.send_event("open")

    assert (quotation.state, quotation.open_count) == (state, 1)


def test_open_after_reverting_to_sent_gives_viewed_again(page, quotation):
    page.send_event("open")
    quotation.state = "sent"

    page.start_next_visit()

    assert quotation.state == "viewed"


def test_later_open_keeps_the_first_open_time(page, quotation, advance_clock):
    page.send_event("open")
    advance_clock(hours=2)

    page.start_next_visit()

    assert (quotation.last_opened_at - quotation.first_opened_at).total_seconds() == 7200


def test_devices_are_numbered_in_order_of_first_open(client, page, get_engagement, advance_clock):
    page.send_event("open", device="phone")
    advance_clock(hours=1)
    ClientPage(client, page.token).send_event("open", device="computer")
    advance_clock(hours=1)
    page.start_next_visit()

    engagement = get_engagement()

    assert engagement["deviceCount"] == 2
    assert [visit["deviceNumber"] for visit in engagement["visits"]] == [1, 2, 1]
    assert engagement["visits"][1]["device"] == "computer"


def test_revoked_link_records_nothing(page, get_engagement):
    revoke_links()

    assert page.send_event("open").status_code == 404
    assert get_engagement()["openCount"] == 0


def test_engagement_spans_a_revoked_and_a_new_link(client, page, quotation, get_engagement):
    page.send_event("open")
    revoke_links()
    link = create_quotation_link(quotation, create_token())

    ClientPage(client, link.token).send_event("open")

    assert get_engagement()["openCount"] == 2


def test_previewing_browser_records_nothing(page, member_client, get_engagement):
    preview_url = member_client.post(f"/share/links/{page.token}/preview").json["url"]
    page.client.get(preview_url.removeprefix("https://quotes.example.com"))

    assert page.send_event("open").status_code == 204
    assert page.send_response().status_code == 403
    assert get_engagement()["openCount"] == 0


def test_panel_lists_the_latest_fifty_visits_and_counts_all(page, get_engagement):
    for _ in range(52):
        page.start_next_visit()

    engagement = get_engagement()

    assert (len(engagement["visits"]), engagement["openCount"]) == (50, 52)


def test_only_the_owner_and_admins_read_engagement(client, sign_in, admin_client, quotation):
    url = f"/engagement/{quotation.id}"

    assert admin_client.get(url).status_code == 200
    assert sign_in(create_user()).get(url).status_code == 404
    assert client.get(url).status_code == 401
    assert admin_client.get(f"/engagement/{uuid4()}").status_code == 404
