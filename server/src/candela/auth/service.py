from datetime import timedelta

from sqlalchemy import select

from candela.auth import schemas
from candela.auth.models import AuthSession
from candela.auth.passwords import hash_password, verify_password
from candela.auth.sessions import Principal, authenticate_token, require_active, revoke_sessions
from candela.auth.tokens import issue_access_token, issue_refresh_token, read_token
from candela.clock import get_current_time
from candela.database import session
from candela.errors import InvalidInputError, UnauthorizedError
from candela.team.models import User
from candela.team.schemas import User as UserReply

RECENT_SIGN_IN_PERIOD = timedelta(minutes=15)


def sign_in(credentials: schemas.Credentials) -> schemas.SignInReply:
    user = session.scalar(select(User).where(User.email == credentials.email))
    is_verified = verify_password(credentials.password, user.password_hash if user else None)
    if user is None or not is_verified or not _lock_unchanged_password(user):
        raise UnauthorizedError("invalid_credentials", "Incorrect email or password")
    require_active(user)
    auth_session = AuthSession(user_id=user.id)
    session.add(auth_session)
    session.flush()
    token, expires_at = issue_access_token(auth_session)
    return schemas.SignInReply(
        token=token,
        expires_at=expires_at,
        refresh_token=issue_refresh_token(auth_session),
        user=UserReply.model_validate(user),
    )


def refresh_access_token(refresh_token: str) -> schemas.TokenReply:
    principal = authenticate_token(refresh_token, "refresh")
    token, expires_at = issue_access_token(principal.auth_session)
    return schemas.TokenReply(
        token=token, expires_at=expires_at, user=UserReply.model_validate(principal.user)
    )


def sign_out(refresh_token: str) -> None:
    revoke_sessions(AuthSession.id == read_token(refresh_token, "refresh").session_id)


def reauthenticate(principal: Principal, password: str) -> None:
    _require_password(principal.user, password, field="password")
    principal.auth_session.authenticated_at = get_current_time()


def change_password(principal: Principal, change: schemas.PasswordChange) -> None:
    user, auth_session = principal.user, principal.auth_session
    if get_current_time() - auth_session.authenticated_at > RECENT_SIGN_IN_PERIOD:
        raise UnauthorizedError("reauthentication_required", "Enter your password to continue.")
    new_hash = hash_password(change.new_password)
    _require_password(user, change.current_password, field="currentPassword")
    user.password_hash = new_hash
    revoke_sessions(AuthSession.user_id == user.id, AuthSession.id != auth_session.id)


def _require_password(user: User, password: str, *, field: str) -> None:
    if not verify_password(password, user.password_hash) or not _lock_unchanged_password(user):
        raise InvalidInputError("incorrect_password", "Incorrect password", field=field)


def _lock_unchanged_password(user: User) -> bool:
    """Lock the user's row, and report whether its hash is still the one that was verified.

    Verification is slow. Without this, a sign-in could outlive a concurrent password reset.
    """
    verified_hash = user.password_hash
    session.refresh(user, with_for_update={"key_share": True})
    return user.password_hash == verified_hash
