from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, delete, select

from candela.auth.models import AuthSession
from candela.auth.tokens import TokenType, read_token
from candela.database import session
from candela.errors import ForbiddenError, UnauthorizedError
from candela.notifications.events import publish_revocation
from candela.team.models import User

_SELECT_PRINCIPAL = (
    select(User, AuthSession)
    .outerjoin(
        AuthSession, and_(AuthSession.user_id == User.id, AuthSession.id == bindparam("session_id"))
    )
    .where(User.id == bindparam("user_id"))
)


@dataclass(frozen=True)
class Principal:
    user: User
    auth_session: AuthSession


def authenticate_token(token: str, expected_type: TokenType) -> Principal:
    claims = read_token(token, expected_type)
    row = session.execute(_SELECT_PRINCIPAL, vars(claims)).first()
    if row is None:
        raise UnauthorizedError()
    user, auth_session = row
    # Disabling also revokes the session; the app must be told the more specific reason.
    require_active(user)
    if auth_session is None:
        raise UnauthorizedError()
    return Principal(user, auth_session)


def require_active(user: User) -> None:
    if not user.active:
        raise ForbiddenError("access_removed", "Access removed, contact your admin")


def revoke_sessions(*conditions: ColumnElement[bool]) -> None:
    """Delete the matching sessions and disconnect their sockets."""
    revoked_ids = session.scalars(delete(AuthSession).where(*conditions).returning(AuthSession.id))
    for session_id in revoked_ids.all():
        publish_revocation(session_id)


def revoke_user_sessions(user_id: UUID) -> None:
    revoke_sessions(AuthSession.user_id == user_id)
