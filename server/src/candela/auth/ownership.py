"""A member reads and writes their own rows. An admin also reads everyone else's."""

from typing import Protocol, TypeVar
from uuid import UUID

from candela.database import session
from candela.errors import ForbiddenError, NotFoundError
from candela.team.models import User


class Owned(Protocol):
    @property
    def owner_id(self) -> UUID: ...


Row = TypeVar("Row", bound=Owned)


def check_ownership(owner_id: UUID, user: User, *, write: bool) -> None:
    if owner_id == user.id:
        return
    if not user.is_admin:
        raise NotFoundError()
    if write:
        raise ForbiddenError(message="Only its owner can change this.")


def get_readable(model: type[Row], row_id: UUID, user: User) -> Row:
    return _get_row(model, row_id, user, write=False)


def get_writable(model: type[Row], row_id: UUID, user: User) -> Row:
    return _get_row(model, row_id, user, write=True)


def _get_row(model: type[Row], row_id: UUID, user: User, *, write: bool) -> Row:
    row = session.get(model, row_id)
    if row is None:
        raise NotFoundError()
    check_ownership(row.owner_id, user, write=write)
    return row
