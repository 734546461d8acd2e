import pytest


def put_company(client, **fields):
    return client.put("/company", json={"name": "Sample Lighting Co.", **fields})


def test_members_read_what_an_admin_saves(admin_client, member_client):
    saved = put_company(admin_client, defaultValidityDays=15, timeZone="Asia/Dubai").json

    assert member_client.get("/company").json == saved
    assert (saved["defaultValidityDays"], saved["timeZone"]) == (15, "Asia/Dubai")


def test_gstin_is_normalized(admin_client):
    assert put_company(admin_client, gstin=" 27aapfu 0939f1zv").json["gstin"] == "27AAPFU0939F1ZV"


def test_blank_optional_fields_are_null(admin_client):
    saved = put_company(admin_client, gstin="", email=" ", phone="").json

    assert (saved["gstin"], saved["email"], saved["phone"]) == (None, None, None)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("gstin", "27AAPFU0939F1ZW"),
        ("gstin", "27AAPFU0939"),
        ("timeZone", "India"),
        ("email", "sales"),
        ("logoUrl", "https://example.com/logo.jpg"),
        ("defaultValidityDays", 0),
    ],
)
def test_invalid_field_is_named(admin_client, field, value):
    assert list(put_company(admin_client, **{field: value}).json["details"]) == [field]


def test_edit_notifies_every_phone(admin_client, events):
    put_company(admin_client)

    assert [(event.name, event.user_id) for event in events.drain()] == [("sync", None)]
