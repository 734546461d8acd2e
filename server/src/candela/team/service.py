from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.orm import selectinload

from candela.auth.passwords import hash_password
from candela.auth.sessions import revoke_user_sessions
from candela.database import session
from candela.errors import ConflictError, NotFoundError
from candela.notifications.events import publish_event
from candela.quotations.models import IS_OPEN, Quotation
from candela.sync.revisions import allocate_revision
from candela.team import schemas
from candela.team.models import User
from candela.team.prefixes import choose_quote_prefix

QUOTATION_PAGE_SIZE = 100


def get_user(user_id: UUID) -> User:
    user = session.get(User, user_id, populate_existing=True)
    if user is None:
        raise NotFoundError()
    return user


def list_members() -> list[schemas.TeamMember]:
    open_count = select(func.count()).where(Quotation.owner_id == User.id, IS_OPEN)
    rows = session.execute(
        select(User, open_count.scalar_subquery()).order_by(func.lower(User.name), User.id)
    )
    return [
        schemas.TeamMember.model_validate(user).model_copy(update={"open_quotation_count": count})
        for user, count in rows
    ]


def create_user(user_input: schemas.UserInput) -> User:
    password_hash = hash_password(user_input.password)
    # The write lock serializes the uniqueness checks below.
    allocate_revision()
    if session.scalar(select(exists().where(User.email == user_input.email))):
        raise ConflictError("duplicate_email", "A member already has this email.", field="email")
    user = User(
        **user_input.model_dump(exclude={"password"}),
        password_hash=password_hash,
        quote_prefix=choose_quote_prefix(
            user_input.name, set(session.scalars(select(User.quote_prefix)))
        ),
    )
    session.add(user)
    session.flush()
    return user


def update_profile(user: User, changes: schemas.ProfileChanges) -> None:
    if changes.name is not None:
        user.name = changes.name
    if "phone" in changes.model_fields_set:
        user.phone = (changes.phone or "").strip() or None
    publish_event("sync", user_id=user.id)


def update_user(user_id: UUID, changes: schemas.UserChanges) -> User:
    password_hash = hash_password(changes.password) if changes.password else None
    # The write lock stops two admins from disabling each other at the same time.
    allocate_revision()
    user = get_user(user_id)
    update_profile(user, changes)
    if changes.role is not None:
        user.role = changes.role
    if changes.active is not None:
        user.active = changes.active
    if password_hash:
        user.password_hash = password_hash
    if not session.scalar(select(exists().where(User.active, User.role == "admin"))):
        raise ConflictError("last_admin", "The team needs at least one active admin.")
    if password_hash or not user.active:
        revoke_user_sessions(user.id)
    return user


def list_member_quotations(user_id: UUID, offset: int) -> schemas.MemberQuotations:
    member = get_user(user_id)
    rows = session.scalars(
        select(Quotation)
        .where(Quotation.owner_id == member.id, ~Quotation.deleted)
        .options(selectinload(Quotation.items), selectinload(Quotation.customer))
        .order_by(Quotation.created_at.desc(), Quotation.id)
        .offset(offset)
        .limit(QUOTATION_PAGE_SIZE + 1)
    ).all()
    quotations = rows[:QUOTATION_PAGE_SIZE]
    customers = {row.customer_id: row.customer for row in quotations if row.customer}
    return schemas.MemberQuotations.model_validate(
        {
            "member": member,
            "quotations": quotations,
            "customers": list(customers.values()),
            "next_offset": offset + len(quotations) if len(rows) > len(quotations) else None,
        }
    )
