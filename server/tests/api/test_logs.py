import logging

import pytest
from sqlalchemy import text

from candela.database import session
from candela.team import service
from tests.builders import PASSWORD


@pytest.fixture
def app(create_test_app):
    """An application of its own, because a test adds a route."""
    return create_test_app()


def test_sign_in_logs_no_password_or_token(client, member, caplog):
    caplog.set_level(logging.INFO)

    tokens = client.post("/auth/login", json={"email": member.email, "password": PASSWORD}).json
    client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"] + "x"})
    client.post("/auth/login", json={"email": [], "password": PASSWORD})

    for secret in [PASSWORD, tokens["token"], tokens["refreshToken"]]:
        assert secret not in caplog.text


def test_database_error_logs_no_parameters(admin_client, caplog, monkeypatch):
    def run_invalid_query(user_input):
        session.execute(text("SELECT :value FROM missing_table"), {"value": user_input.password})

    monkeypatch.setattr(service, "create_user", run_invalid_query)
    body = {"name": "N", "email": "new@example.com", "role": "member", "password": PASSWORD}

    response = admin_client.post("/users", json=body)

    assert (response.status_code, response.json["code"]) == (500, "internal_error")
    assert "missing_table" in caplog.text
    assert PASSWORD not in caplog.text


def test_unhandled_error_logs_the_route_instead_of_the_token(app, client, caplog):
    app.add_url_rule("/failing/<token>", "failing", lambda token: 1 / 0)

    client.get("/failing/the-share-token")

    assert "/failing/<token>" in caplog.text
    assert "the-share-token" not in caplog.text
