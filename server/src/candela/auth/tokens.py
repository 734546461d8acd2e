"""Signed tokens that name a user and one of their sessions."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Literal
from uuid import UUID

from flask import Flask
from flask_jwt_extended import JWTManager, create_access_token, create_refresh_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import ExpiredSignatureError, PyJWTError

from candela.auth.models import AuthSession
from candela.clock import get_current_time
from candela.errors import UnauthorizedError
from candela.settings import Settings, get_settings

TokenType = Literal["access", "refresh"]


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    session_id: UUID


def init_tokens(app: Flask, settings: Settings) -> None:
    app.config["JWT_ACCESS_TOKEN_EXPIRES"] = timedelta(seconds=settings.access_token_seconds)
    app.config["JWT_REFRESH_TOKEN_EXPIRES"] = False
    JWTManager(app)


def issue_access_token(auth_session: AuthSession) -> tuple[str, datetime]:
    """Return a token and its expiry."""
    lifetime = timedelta(seconds=get_settings().access_token_seconds)
    expires_at = get_current_time().replace(microsecond=0) + lifetime
    claims = {"sid": str(auth_session.id)}
    return create_access_token(str(auth_session.user_id), additional_claims=claims), expires_at


def issue_refresh_token(auth_session: AuthSession) -> str:
    claims = {"sid": str(auth_session.id)}
    return str(create_refresh_token(str(auth_session.user_id), additional_claims=claims))


def read_token(token: str, expected_type: TokenType) -> TokenClaims:
    """Verify the signature, expiry and type of `token`. Revocation is checked by the caller."""
    try:
        claims = decode_token(token)
    except ExpiredSignatureError:
        raise UnauthorizedError("token_expired", "Your session needs refreshing.") from None
    except (PyJWTError, JWTExtendedException, UnicodeError):
        raise UnauthorizedError() from None
    if claims["type"] != expected_type or "sid" not in claims:
        raise UnauthorizedError()
    return TokenClaims(user_id=UUID(claims["sub"]), session_id=UUID(claims["sid"]))
