from tests.builders import create_user
from tests.engagement.builders import ClientPage, create_lookbook_link


def drain_engagement_events(events):
    return [event for event in events.drain() if event.name == "engagement"]


def test_activity_lists_every_kind_newest_first(
    client, page, member, member_client, products, advance_clock
):
    page.send_event("open")
    advance_clock(minutes=1)
    ClientPage(client, create_lookbook_link(member, products).token).send_event("open")
    advance_clock(minutes=1)
    ClientPage(client, create_lookbook_link(member, products[:1]).token).send_event("open")
    advance_clock(minutes=1)
    page.send_response("changesRequested", note="Brass, please")

    entries = member_client.get("/activity").json

    assert [(entry["kind"], entry["linkKind"], entry["productCount"]) for entry in entries] == [
        ("changesRequested", "quotation", 0),
        ("opened", "product", 1),
        ("opened", "lookbook", 2),
        ("opened", "quotation", 0),
    ]
    assert (entries[0]["customerName"], entries[0]["noteExcerpt"]) == (
        "Sample Client",
        "Brass, please",
    )


def test_lookbook_visit_names_its_most_viewed_product(
    client, member, member_client, products, advance_clock
):
    page = ClientPage(client, create_lookbook_link(member, products).token)
    page.send_event("open")
    advance_clock(seconds=30)

    page.send_event("close", seconds=25, items=[{"productId": str(products[1].id), "seconds": 20}])

    [entry] = member_client.get("/activity").json
    assert (entry["productId"], entry["seconds"]) == (str(products[1].id), 25)


def test_activity_holds_only_the_callers_own(page, admin_client, sign_in):
    page.send_event("open")
    page.send_response()

    assert admin_client.get("/activity").json == []
    assert sign_in(create_user()).get("/activity").json == []


def test_open_is_published_to_the_owner_only(page, member, member_client, events):
    page.send_event("open")

    [event] = drain_engagement_events(events)
    assert event.user_id == str(member.id)
    assert [event.payload] == member_client.get("/activity").json


def test_heartbeat_and_close_are_published_with_the_time_so_far(page, events, advance_clock):
    page.send_event("open")
    advance_clock(seconds=10)
    page.send_event("heartbeat", seconds=5)
    page.send_event("close", seconds=8)

    payloads = [event.payload for event in drain_engagement_events(events)]

    assert [(payload["isLive"], payload["seconds"]) for payload in payloads] == [
        (True, 0),
        (True, 5),
        (False, 8),
    ]


def test_transferred_quotation_notifies_its_new_owner(page, quotation, events):
    colleague = create_user()
    quotation.owner_id = colleague.id

    page.send_event("open")
    page.send_response()

    assert [event.user_id for event in drain_engagement_events(events)] == [str(colleague.id)] * 2


def test_longest_name_and_note_fit_in_an_event(page, quotation, events):
    quotation.customer.name = "\x01" * 200

    assert page.send_response("changesRequested", note="\x01" * 1000).status_code == 200
    assert len(drain_engagement_events(events)) == 1
