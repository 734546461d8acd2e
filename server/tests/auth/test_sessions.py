from datetime import timedelta

import pytest
from flask_jwt_extended import create_access_token, decode_token
from sqlalchemy import update

from candela.auth import service
from candela.auth.models import AuthSession
from candela.clock import get_current_time
from candela.database import get_engine, session
from candela.team.models import User
from tests.builders import PASSWORD, create_user

NEW_PASSWORD = "a brand new password"


def post_login(client, user, password=PASSWORD, **options):
    return client.post("/auth/login", json={"email": user.email, "password": password}, **options)


def get_company(client, token):
    return client.get("/company", headers={"Authorization": f"Bearer {token}"})


def post_refresh(client, tokens):
    return client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


def post_password(client, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return client.post("/auth/password", json=body)


def get_outcome(response):
    return response.status_code, response.json["code"]


def age_sessions():
    an_hour_ago = get_current_time() - timedelta(hours=1)
    session.execute(update(AuthSession).values(authenticated_at=an_hour_ago))


@pytest.fixture
def tokens(client, member):
    return post_login(client, member).json


def test_sign_in_gives_a_working_token_and_no_password_hash(client, tokens):
    assert get_company(client, tokens["token"]).status_code == 200
    assert set(tokens) == {"token", "expiresAt", "refreshToken", "user"}
    assert "passwordHash" not in tokens["user"]


def test_email_ignores_case_and_surrounding_spaces(client):
    create_user(email="sales@example.com")

    body = {"email": "  Sales@Example.COM ", "password": PASSWORD}

    assert client.post("/auth/login", json=body).status_code == 200


def test_wrong_password_and_unknown_email_look_the_same(client, member):
    wrong = post_login(client, member, "wrong")
    unknown = client.post("/auth/login", json={"email": "no@example.com", "password": "wrong"})

    assert wrong.status_code == unknown.status_code == 401
    assert wrong.json == unknown.json
    assert wrong.json["message"] == "Incorrect email or password"


def test_disabled_account_is_revealed_only_to_its_password(client):
    user = create_user(active=False)

    assert get_outcome(post_login(client, user)) == (403, "access_removed")
    assert get_outcome(post_login(client, user, "wrong")) == (401, "invalid_credentials")


def test_sign_in_fails_when_the_password_is_reset_during_verification(client, member, monkeypatch):
    def verify_during_reset(_password, _password_hash):
        with get_engine().begin() as connection:
            connection.execute(update(User).values(password_hash="another hash"))
        return True

    monkeypatch.setattr(service, "verify_password", verify_during_reset)

    assert post_login(client, member).status_code == 401


class TestRateLimit:
    @pytest.fixture(autouse=True)
    def skip_hashing(self, monkeypatch):
        monkeypatch.setattr(service, "verify_password", lambda password, _: password == PASSWORD)

    def test_eleventh_attempt_after_ten_failures_is_refused(self, client, member):
        for _ in range(10):
            assert post_login(client, member, "wrong").status_code == 401

        assert get_outcome(post_login(client, member)) == (429, "rate_limited")

    def test_failures_lock_out_neither_a_colleague_nor_another_address(self, client, member):
        for _ in range(10):
            post_login(client, member, "wrong")

        elsewhere = {"REMOTE_ADDR": "192.0.2.1"}
        assert post_login(client, create_user()).status_code == 200
        assert post_login(client, member, environ_base=elsewhere).status_code == 200

    def test_successful_sign_ins_are_not_counted(self, client, member):
        assert {post_login(client, member).status_code for _ in range(12)} == {200}

    def test_one_address_cannot_try_many_emails(self, client):
        bodies = [{"email": f"{index}@example.com", "password": "x"} for index in range(101)]

        statuses = [client.post("/auth/login", json=body).status_code for body in bodies]

        assert statuses[-2:] == [401, 429]

    def test_current_password_cannot_be_guessed(self, member_client):
        body = {"password": "wrong"}

        statuses = [
            member_client.post("/auth/reauthenticate", json=body).status_code for _ in range(11)
        ]

        assert statuses[-2:] == [422, 429]


def test_expired_token_asks_for_a_refresh(client, member, tokens):
    claims = {"sid": decode_token(tokens["token"])["sid"]}
    token = create_access_token(str(member.id), False, timedelta(seconds=-1), claims)

    assert get_outcome(get_company(client, token)) == (401, "token_expired")


def test_refresh_token_can_be_used_repeatedly(client, tokens):
    post_refresh(client, tokens)

    assert get_company(client, post_refresh(client, tokens).json["token"]).status_code == 200


def test_refresh_token_does_not_expire(tokens):
    assert "exp" not in decode_token(tokens["refreshToken"])


def test_tokens_are_not_interchangeable(client, tokens):
    assert get_company(client, tokens["refreshToken"]).status_code == 401
    assert post_refresh(client, {"refreshToken": tokens["token"]}).status_code == 401


@pytest.mark.parametrize("token", ["", "abc", "a.b.c", "é.é.é", "a=b, c=d"])
def test_malformed_token_is_unauthorized(client, token):
    assert get_outcome(get_company(client, token)) == (401, "unauthorized")


def test_token_from_another_server_is_unauthorized(create_test_app, tokens):
    client = create_test_app(secret_key="another-secret-key-of-sufficient-length").test_client()

    assert get_outcome(get_company(client, tokens["token"])) == (401, "unauthorized")


def test_sign_out_revokes_only_that_session(client, member_client, tokens):
    response = client.post("/auth/logout", json={"refreshToken": tokens["refreshToken"]})

    assert response.status_code == 204
    assert get_company(client, tokens["token"]).status_code == 401
    assert post_refresh(client, tokens).status_code == 401
    assert member_client.get("/company").status_code == 200


def test_disabling_removes_access_at_once(client, member, tokens, admin_client):
    admin_client.patch(f"/users/{member.id}", json={"active": False})

    assert get_outcome(get_company(client, tokens["token"])) == (403, "access_removed")
    assert get_outcome(post_refresh(client, tokens)) == (403, "access_removed")


def test_enabling_does_not_revive_old_sessions(client, member, tokens, admin_client):
    admin_client.patch(f"/users/{member.id}", json={"active": False})
    admin_client.patch(f"/users/{member.id}", json={"active": True})

    assert post_refresh(client, tokens).status_code == 401
    assert post_login(client, member).status_code == 200


def test_password_reset_revokes_sessions(client, member, tokens, admin_client):
    admin_client.patch(f"/users/{member.id}", json={"password": NEW_PASSWORD})

    assert post_refresh(client, tokens).status_code == 401
    assert post_login(client, member, NEW_PASSWORD).status_code == 200


def test_password_change_revokes_only_the_other_sessions(client, member, member_client, tokens):
    assert post_password(member_client).status_code == 204

    assert member_client.get("/company").status_code == 200
    assert post_refresh(client, tokens).status_code == 401
    assert post_login(client, member, NEW_PASSWORD).status_code == 200


def test_password_change_needs_the_current_password(member_client):
    response = post_password(member_client, current_password="wrong")

    assert get_outcome(response) == (422, "incorrect_password")
    assert list(response.json["details"]) == ["currentPassword"]


def test_new_password_needs_eight_characters(member_client):
    response = post_password(member_client, new_password="1234567")

    assert list(response.json["details"]) == ["newPassword"]


def test_old_session_cannot_change_the_password_but_stays_signed_in(member_client):
    age_sessions()

    assert get_outcome(post_password(member_client)) == (401, "reauthentication_required")
    assert member_client.get("/company").status_code == 200


def test_reauthentication_allows_the_password_change(member_client):
    age_sessions()

    member_client.post("/auth/reauthenticate", json={"password": PASSWORD})

    assert post_password(member_client).status_code == 204


def test_member_sets_and_clears_their_phone(member_client):
    def update_profile(**changes):
        return member_client.patch("/auth/profile", json=changes).json["phone"]

    assert update_profile(phone="98765 43210") == "98765 43210"
    assert update_profile(name="Trade Member") == "98765 43210"
    assert update_profile(phone=None) is None


def test_member_cannot_promote_themselves(member_client):
    assert member_client.patch("/auth/profile", json={"role": "admin"}).json["role"] == "member"
