from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import func, select

from candela.database import session
from candela.team import service
from candela.team.models import User
from candela.team.prefixes import choose_quote_prefix
from tests.builders import PASSWORD, create_quotation, create_user

NEW_USER = {
    "name": "Trade Member",
    "email": "Trade@Example.com",
    "role": "member",
    "password": PASSWORD,
}


def post_login(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def test_added_member_can_sign_in(admin_client, client):
    response = admin_client.post("/users", json=NEW_USER)

    assert response.status_code == 201
    assert (response.json["email"], response.json["quotePrefix"]) == ("trade@example.com", "TM")
    assert post_login(client, "trade@example.com").status_code == 200


def test_duplicate_email_is_a_field_error(admin_client):
    create_user(email="trade@example.com")

    response = admin_client.post("/users", json=NEW_USER)

    assert (response.status_code, list(response.json["details"])) == (409, ["email"])


@pytest.mark.parametrize(
    ("field", "value"), [("name", "  "), ("email", "trade"), ("password", "short"), ("role", "x")]
)
def test_invalid_field_is_named(admin_client, field, value):
    response = admin_client.post("/users", json={**NEW_USER, field: value})

    assert (response.status_code, list(response.json["details"])) == (422, [field])


@pytest.mark.parametrize(
    ("name", "taken", "expected"),
    [
        ("Showroom Member", [], "SM"),
        ("Showroom Member", ["SM", "SMA"], "SMB"),
        ("Éclairage Projects Member", [], "EM"),
        ("Showroom", [], "SH"),
        ("शोरूम", ["Q"], "QA"),
    ],
)
def test_quote_prefix_is_unique_letters(name, taken, expected):
    assert choose_quote_prefix(name, taken) == expected


def test_list_counts_open_quotations(admin_client, member):
    for fields in [{}, {"state": "viewed"}, {"state": "won"}, {"deleted": True}]:
        create_quotation(member, **fields)

    users = admin_client.get("/users").json

    assert [(user["name"], user["openQuotationCount"]) for user in users] == [
        ("Demo Admin", 0),
        ("Showroom Member", 2),
    ]


@pytest.mark.parametrize("changes", [{"active": False}, {"role": "member"}])
def test_last_active_admin_is_protected(admin, admin_client, changes):
    create_user(role="admin", active=False)

    response = admin_client.patch(f"/users/{admin.id}", json=changes)

    assert (response.status_code, response.json["code"]) == (409, "last_admin")
    assert admin_client.get("/users").status_code == 200


def test_two_admins_cannot_disable_each_other(admin, sign_in):
    other_admin = create_user(role="admin")
    requests = [(sign_in(admin), other_admin.id), (sign_in(other_admin), admin.id)]

    with ThreadPoolExecutor() as executor:
        for client, user_id in requests:
            executor.submit(client.patch, f"/users/{user_id}", json={"active": False})

    assert session.scalar(select(func.count()).where(User.active)) == 1


def test_demoted_admin_loses_admin_routes_at_once(admin_client, sign_in):
    other_admin = create_user(role="admin")
    other_client = sign_in(other_admin)

    admin_client.patch(f"/users/{other_admin.id}", json={"role": "member"})

    assert other_client.get("/users").status_code == 403


def test_admin_pages_through_a_members_quotations(admin_client, member, monkeypatch):
    monkeypatch.setattr(service, "QUOTATION_PAGE_SIZE", 2)
    oldest = create_quotation(member)
    for fields in [{}, {}, {"deleted": True}]:
        create_quotation(member, **fields)

    first = admin_client.get(f"/users/{member.id}/quotations").json
    second = admin_client.get(f"/users/{member.id}/quotations?offset={first['nextOffset']}").json

    assert (len(first["quotations"]), second["nextOffset"]) == (2, None)
    assert [row["id"] for row in second["quotations"]] == [str(oldest.id)]
    assert [row["id"] for row in second["customers"]] == [str(oldest.customer_id)]


def test_command_creates_the_first_admin(app, client):
    arguments = ["--name", "Demo Admin", "--email", "admin@example.com", "--password", PASSWORD]

    app.test_cli_runner().invoke(args=["create-admin", *arguments], catch_exceptions=False)

    assert post_login(client, "admin@example.com").json["user"]["role"] == "admin"


def test_command_refuses_a_short_password_without_printing_it(app):
    arguments = ["--name", "Demo Admin", "--email", "admin@example.com", "--password", "tiny"]

    result = app.test_cli_runner().invoke(args=["create-admin", *arguments])

    assert result.exit_code == 1
    assert "--password" in result.output
    assert "tiny" not in result.output


def test_command_resets_a_password(app, client, admin, admin_client):
    arguments = ["reset-password", "--email", admin.email, "--password", "a new password"]

    app.test_cli_runner().invoke(args=arguments, catch_exceptions=False)

    assert post_login(client, admin.email, "a new password").status_code == 200
    assert admin_client.get("/users").status_code == 401
