from uuid import uuid4

import pytest

from tests.engagement.builders import ClientPage, create_sent_quotation


@pytest.mark.parametrize(
    "fields",
    [
        {"kind": "scroll"},
        {"seconds": -1},
        {"seconds": 10**12},
        {"seconds": "soon"},
        {"visitId": "x" * 65},
        {"visitId": "a\x00b"},
        {"viewerId": "line\n"},
        {"device": "watch"},
        {"itemId": "not-a-uuid"},
        {"items": [{}] * 501},
    ],
)
def test_invalid_event_is_refused(client, page, fields):
    reply = client.post(f"/s/{page.token}/events", json={"kind": "open", **fields})

    assert (reply.status_code, reply.json["code"]) == (422, "validation_error")


@pytest.mark.parametrize("body", ["", "{", "[]", '{"kind": "close", "seconds": NaN}', "[" * 40_000])
@pytest.mark.parametrize("route", ["events", "response"])
def test_malformed_body_is_a_client_error(client, page, route, body):
    reply = client.post(f"/s/{page.token}/{route}", data=body, content_type="application/json")

    assert reply.status_code in (400, 422)


@pytest.mark.parametrize("token", ["A" * 22, "short", "%00"])
def test_unknown_token_is_not_found(client, token):
    page = ClientPage(client, token)

    assert (page.send_event("open").status_code, page.send_response().status_code) == (404, 404)


def test_event_that_reports_five_hundred_items_fits(page):
    items = [{"itemId": str(uuid4()), "seconds": 99_999} for _ in range(500)]

    assert page.send_event("heartbeat", seconds=5, items=items).status_code == 204


def test_oversized_body_is_refused(page):
    assert page.send_event("open", padding="x" * 50_000).status_code == 413
    assert page.send_response(padding="x" * 50_000).status_code == 413


def test_events_past_the_rate_are_refused_for_that_link_only(client, page, member):
    other_page = ClientPage(client, create_sent_quotation(member).share_token)

    statuses = [page.send_event("heartbeat").status_code for _ in range(601)]

    assert statuses[-2:] == [204, 429]
    assert other_page.send_event("open").status_code == 204


def test_responses_past_the_rate_are_refused(page):
    statuses = [page.send_response(note=f"Note {index}").status_code for index in range(11)]

    assert statuses[-2:] == [200, 429]
