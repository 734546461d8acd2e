import re
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from candela.database import session
from tests.builders import create_quotation, create_user, save_row


def post_share(client, quotation):
    return client.post("/share/quote", json={"quotationId": str(quotation.id)})


def get_synced_quotation(client):
    return client.get("/sync").json["quotations"][0]


def test_sharing_returns_a_public_url_with_a_random_token(member_client, member):
    link = post_share(member_client, create_quotation(member)).json

    assert re.fullmatch(r"[A-Za-z0-9]{22}", link["token"])
    assert link["url"] == f"https://quotes.example.com/s/{link['token']}"


def test_sharing_moves_a_draft_to_sent(member_client, member):
    link = post_share(member_client, create_quotation(member)).json

    synced = get_synced_quotation(member_client)
    assert (synced["state"], synced["shareToken"]) == ("sent", link["token"])
    assert synced["sentAt"] is not None


def test_sharing_is_not_a_content_edit(member_client, member):
    quotation = create_quotation(member)
    before = get_synced_quotation(member_client)

    post_share(member_client, quotation)

    after = get_synced_quotation(member_client)
    assert after["revision"] > before["revision"]
    for field in ("updatedAt", "version", "stateChangedAt"):
        assert after[field] == before[field]


@pytest.mark.parametrize("state", ["viewed", "won", "lost"])
def test_sharing_keeps_a_later_state(member_client, member, state):
    post_share(member_client, create_quotation(member, state=state))

    assert get_synced_quotation(member_client)["state"] == state


def test_five_simultaneous_requests_create_one_link(sign_in, member):
    quotation = create_quotation(member)
    clients = [sign_in(member) for _ in range(5)]

    with ThreadPoolExecutor(5) as executor:
        replies = list(executor.map(lambda client: post_share(client, quotation), clients))

    assert len({reply.json["token"] for reply in replies}) == 1


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"items": []}, "Add an item before you share this."),
        ({"customer": None}, "Add a customer before you share this."),
    ],
)
def test_incomplete_quotation_stays_a_draft(member_client, member, fields, expected_message):
    reply = post_share(member_client, create_quotation(member, **fields))

    assert (reply.status_code, reply.json["message"]) == (422, expected_message)
    assert get_synced_quotation(member_client)["state"] == "draft"


def test_deleted_quotation_cannot_be_shared(member_client, member):
    assert post_share(member_client, create_quotation(member, deleted=True)).status_code == 404


def test_unknown_quotation_cannot_be_shared(member_client):
    reply = member_client.post("/share/quote", json={"quotationId": str(uuid4())})

    assert reply.status_code == 404


def test_only_the_owner_can_share(client, member_client, admin_client):
    quotation = create_quotation(create_user())

    replies = [post_share(caller, quotation) for caller in (client, member_client, admin_client)]

    assert [reply.status_code for reply in replies] == [401, 404, 403]


def test_revoking_clears_the_token_and_keeps_state_and_opens(member_client, member):
    quotation = create_quotation(member, state="viewed", open_count=3)
    token = post_share(member_client, quotation).json["token"]

    assert member_client.delete(f"/share/links/{token}").status_code == 204

    synced = get_synced_quotation(member_client)
    assert (synced["shareToken"], synced["state"], synced["openCount"]) == (None, "viewed", 3)


def test_sharing_after_revoking_creates_a_new_link(client, member_client, member):
    quotation = create_quotation(member)
    old_token = post_share(member_client, quotation).json["token"]
    member_client.delete(f"/share/links/{old_token}")

    new_token = post_share(member_client, quotation).json["token"]

    assert client.get(f"/s/{old_token}").status_code == 404
    assert client.get(f"/s/{new_token}").status_code == 200


def test_revoking_an_old_link_again_keeps_the_new_one(member_client, member):
    quotation = create_quotation(member)
    old_token = post_share(member_client, quotation).json["token"]
    member_client.delete(f"/share/links/{old_token}")
    new_token = post_share(member_client, quotation).json["token"]

    assert member_client.delete(f"/share/links/{old_token}").status_code == 204
    assert get_synced_quotation(member_client)["shareToken"] == new_token


def test_admin_can_revoke_and_a_colleague_cannot(member_client, admin_client, sign_in, member):
    token = post_share(member_client, create_quotation(member)).json["token"]

    assert sign_in(create_user()).delete(f"/share/links/{token}").status_code == 404
    assert admin_client.delete(f"/share/links/{token}").status_code == 204


def test_transferred_link_belongs_to_the_new_owner(member_client, sign_in, member):
    quotation = create_quotation(member)
    token = post_share(member_client, quotation).json["token"]
    colleague = create_user()
    session.refresh(quotation)
    quotation.owner_id = colleague.id
    save_row(quotation)

    assert member_client.delete(f"/share/links/{token}").status_code == 404
    assert sign_in(colleague).delete(f"/share/links/{token}").status_code == 204


@pytest.mark.parametrize("token", ["A" * 22, "short", "%00" * 22])
def test_revoking_an_unknown_token_is_not_found(member_client, token):
    assert member_client.delete(f"/share/links/{token}").status_code == 404
