from datetime import UTC, date, datetime

import pytest

from tests.engagement.builders import ClientPage, create_lookbook_link


def test_acceptance_is_stored_with_its_version_and_total(page, get_engagement):
    reply = page.send_response(note="  Please deliver by Friday. ")

    assert reply.status_code == 200
    assert reply.json | {"at": None} == {
        "kind": "accepted",
        "note": "Please deliver by Friday.",
        "version": 1,
        "grandTotal": 2360,
        "at": None,
    }
    assert get_engagement()["response"] == reply.json


def test_acceptance_does_not_mark_the_quotation_won(page, quotation):
    page.send_event("open")

    page.send_response()

    assert quotation.state == "viewed"


def test_response_reaches_the_phone_through_sync(page, member_client):
    cursor = member_client.get("/sync").json["cursor"]

    page.send_response("changesRequested", note="Brass, please")

    [synced] = member_client.get("/sync", query_string={"since": cursor}).json["quotations"]
    assert synced["response"]["note"] == "Brass, please"


def test_response_to_an_outdated_version_is_refused(page, quotation):
    quotation.version = 2

    reply = page.send_response(version=1)

    assert (reply.status_code, reply.json["code"]) == (409, "version_outdated")
    assert quotation.response is None


def test_later_edit_marks_the_response_as_outdated(page, quotation, get_engagement):
    page.send_response()
    assert get_engagement()["isResponseOutdated"] is False

    quotation.version = 2

    assert get_engagement()["isResponseOutdated"] is True


@pytest.mark.parametrize("state", ["won", "lost"])
def test_closed_quotation_cannot_be_accepted(page, quotation, state):
    quotation.state = state

    reply = page.send_response()

    assert (reply.status_code, reply.json["code"]) == (409, "quotation_closed")


@pytest.mark.parametrize(("second", "expected_status"), [((29, 59), 200), ((30, 0), 409)])
def test_acceptance_ends_with_the_last_valid_day(
    page, quotation, monkeypatch, second, expected_status
):
    quotation.valid_until = date(2027, 1, 31)
    now = datetime(2027, 1, 31, 18, *second, tzinfo=UTC)
    monkeypatch.setattr("candela.engagement.responses.get_current_time", lambda: now)

    assert page.send_response().status_code == expected_status


def test_client_can_ask_for_changes_to_an_expired_quotation(page, quotation):
    quotation.valid_until = date(2020, 1, 31)

    assert page.send_response("changesRequested", note="Please renew it").status_code == 200


@pytest.mark.parametrize("note", ["", "  \n", "x" * 1001, "a\x00b", "\ud800"])
def test_request_for_changes_needs_a_valid_note(page, note):
    reply = page.send_response("changesRequested", note=note)

    assert (reply.status_code, list(reply.json["details"])) == (422, ["note"])


def test_repeated_response_changes_nothing(page, member_client, events):
    first_reply = page.send_response()
    events.drain()

    assert page.send_response().json == first_reply.json
    assert events.drain() == []
    assert len(member_client.get("/activity").json) == 1


def test_client_can_change_their_response(page, quotation):
    page.send_response("changesRequested", note="Brass, please")

    page.send_response("accepted")

    assert (quotation.response_kind, quotation.response_note) == ("accepted", "")


@pytest.mark.parametrize(("version", "expected_kind"), [("1", "accepted"), ("7", None)])
def test_form_post_returns_to_the_page(client, page, quotation, version, expected_kind):
    reply = client.post(f"/s/{page.token}/response", data={"kind": "accepted", "version": version})

    assert reply.status_code == 303
    assert reply.location == f"https://quotes.example.com/s/{page.token}"
    assert quotation.response_kind == expected_kind


def test_lookbook_takes_no_response(client, member, products):
    page = ClientPage(client, create_lookbook_link(member, products).token)

    assert page.send_response().status_code == 404
