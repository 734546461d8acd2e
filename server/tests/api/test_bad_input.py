"""The app retries a 5xx forever, so input that cannot be stored must get a 4xx."""

import json
from uuid import uuid4

import pytest

from tests.builders import PASSWORD, build_item, build_quotation_body, build_timestamp

EXTREME_VALUES = [
    "a\x00b",
    "\ud800",
    "x" * 20_000,
    "0001-01-01T00:00:00+14:00",
    "9999-12-31T23:59:59-12:00",
    "0001-01-01",
    2**31,
    -1,
    10**30,
    "1e999999",
    "1e-999999",
    float("nan"),
    float("inf"),
    None,
    [],
    {"a\x00": "b"},
    {"\ud800": "b"},
]


def build_document(**fields):
    return {"updatedAt": build_timestamp(), "version": 0, "writeId": None, **fields}


def build_requests(user_id):
    """Return a valid request, with every field present, for each JSON route of the core."""
    item = build_item(room="Living", specs=[{"label": "CRI", "value": "90"}])
    quotation = build_quotation_body(items=[item], terms="", quoteDiscountPct=0, customerId=None)
    quotation |= {"createdAt": build_timestamp(), "stateChangedAt": None, "state": "draft"}
    product = {"modelNo": "M", "name": "N", "price": 1, "wattage": 1, "extraSpecs": {"CRI": "90"}}
    product |= {"brand": "", "hsnCode": "", "gstRate": 18, "renderImageUrls": []}
    customer = {"name": "N", "phone": "", "email": "", "gstin": "", "address": ""}
    company = {"name": "N", "email": None, "gstin": None, "timeZone": "UTC", "defaultTerms": ""}
    return {
        "quotation": ("PUT", f"/docs/quotations/{uuid4()}", build_document(**quotation)),
        "product": ("PUT", f"/docs/products/{uuid4()}", build_document(**product)),
        "customer": ("PUT", f"/docs/customers/{uuid4()}", build_document(**customer)),
        "basket": ("PUT", f"/docs/baskets/{user_id}", build_document(productIds=[str(uuid4())])),
        "company": ("PUT", "/company", company | {"defaultValidityDays": 30}),
        "profile": ("PATCH", "/auth/profile", {"name": "N", "phone": ""}),
        "user": (
            "POST",
            "/users",
            {"name": "N", "email": "new@example.com", "role": "member", "password": PASSWORD},
        ),
        "login": ("POST", "/auth/login", {"email": "no@example.com", "password": PASSWORD}),
        "refresh": ("POST", "/auth/refresh", {"refreshToken": "token"}),
    }


def replace_each_value(value, replacement):
    """Yield copies of `value`, each with one nested value replaced."""
    yield replacement
    if isinstance(value, dict):
        for key, child in value.items():
            yield from ({**value, key: new} for new in replace_each_value(child, replacement))
    elif isinstance(value, list) and value:
        yield from ([new] for new in replace_each_value(value[0], replacement))


@pytest.mark.parametrize("name", build_requests(None))
def test_extreme_value_in_any_field_gives_no_server_error(admin, admin_client, name):
    method, path, valid_body = build_requests(admin.id)[name]
    bodies = [body for value in EXTREME_VALUES for body in replace_each_value(valid_body, value)]

    failures = [
        ascii(body)[:1000]
        for body in bodies
        if admin_client.open(path, method=method, data=json.dumps(body)).status_code >= 500
    ]

    assert failures == []
    assert admin_client.get("/sync").status_code == 200


@pytest.mark.parametrize(
    "data", [b"", b"{", b"\xff\xfe\xfd", b"[" * 100_000, b"1" * 10_000], ids=lambda data: data[:3]
)
@pytest.mark.parametrize(("method", "path"), [("PUT", "/company"), ("POST", "/auth/login")])
def test_unreadable_json_is_a_bad_request(admin_client, method, path, data):
    response = admin_client.open(path, method=method, data=data)

    assert (response.status_code, response.json["code"]) == (400, "bad_request")


def test_oversized_body_is_refused(admin_client):
    response = admin_client.put("/company", data=b" " * 5_000_000)

    assert (response.status_code, response.json["code"]) == (413, "too_large")


@pytest.mark.parametrize("path", ["/missing", "/users/1/quotations", "/media/a%00/large.jpg"])
def test_unknown_path_has_the_error_shape(admin_client, path):
    assert admin_client.get(path).json["code"] == "not_found"
