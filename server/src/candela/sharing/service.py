from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import selectinload

from candela.auth.ownership import check_ownership, get_writable
from candela.catalog.models import Product
from candela.clock import get_current_time
from candela.database import session
from candela.errors import InvalidInputError, NotFoundError
from candela.quotations.models import Quotation
from candela.sharing.links import create_token, find_link
from candela.sharing.models import LookbookItem, ShareLink
from candela.sync.revisions import allocate_revision, mark_changed
from candela.team.models import User

LINK_PAGE_SIZE = 50


def share_quotation(quotation_id: UUID, user: User) -> str:
    """Return the token of the quotation's active link, creating the link if there is none."""
    allocate_revision()
    quotation = get_writable(Quotation, quotation_id, user)
    if quotation.deleted:
        raise NotFoundError()
    if quotation.customer_id is None:
        raise InvalidInputError("quotation_incomplete", "Add a customer before you share this.")
    if not quotation.items:
        raise InvalidInputError("quotation_incomplete", "Add an item before you share this.")
    if quotation.share_token is not None:
        return quotation.share_token

    token = create_token()
    session.add(ShareLink(token=token, kind="quotation", owner_id=user.id, quotation=quotation))
    quotation.share_token = token
    quotation.sent_at = quotation.sent_at or get_current_time()
    if quotation.state == "draft":
        quotation.state = "sent"
    mark_changed(quotation)
    return token


def share_lookbook(product_ids: list[UUID], user: User) -> str:
    """Return the token of the user's active link to these products, creating it if necessary."""
    available_ids = set(
        session.scalars(select(Product.id).where(Product.id.in_(product_ids), ~Product.deleted))
    )
    shared_ids = [id_ for id_ in dict.fromkeys(product_ids) if id_ in available_ids]
    if not shared_ids:
        raise InvalidInputError("unknown_product", "These lights are no longer in the catalog.")

    # Serializes one user's requests, so that simultaneous taps create one link.
    session.execute(select(func.pg_advisory_xact_lock(func.hashtext(f"lookbook:{user.id}"))))
    if token := _find_lookbook_token(shared_ids, user):
        return token
    link = ShareLink(
        token=create_token(),
        kind="product" if len(shared_ids) == 1 else "lookbook",
        owner_id=user.id,
        lookbook_items=[
            LookbookItem(position=position, product_id=product_id)
            for position, product_id in enumerate(shared_ids)
        ],
    )
    session.add(link)
    return link.token


def _find_lookbook_token(product_ids: list[UUID], user: User) -> str | None:
    candidate_ids = select(LookbookItem.link_id).where(
        LookbookItem.product_id == product_ids[0], LookbookItem.position == 0
    )
    stored_ids = func.array_agg(aggregate_order_by(LookbookItem.product_id, LookbookItem.position))
    return session.scalar(
        select(ShareLink.token)
        .join(ShareLink.lookbook_items)
        .where(
            ShareLink.id.in_(candidate_ids),
            ShareLink.owner_id == user.id,
            ShareLink.revoked_at.is_(None),
        )
        .group_by(ShareLink.id)
        .having(stored_ids == product_ids)
    )


def list_lookbook_links(
    owner_id: UUID, offset: int, user: User
) -> tuple[list[ShareLink], int | None]:
    """Return a page of active look-book and product links, newest first, and the next offset."""
    check_ownership(owner_id, user, write=False)
    links = session.scalars(
        select(ShareLink)
        .where(
            ShareLink.owner_id == owner_id,
            ShareLink.kind != "quotation",
            ShareLink.revoked_at.is_(None),
        )
        .order_by(ShareLink.created_at.desc(), ShareLink.id)
        .offset(offset)
        .limit(LINK_PAGE_SIZE + 1)
        .options(selectinload(ShareLink.lookbook_items))
    ).all()
    next_offset = offset + LINK_PAGE_SIZE if len(links) > LINK_PAGE_SIZE else None
    return list(links[:LINK_PAGE_SIZE]), next_offset


def get_managed_link(token: str, user: User) -> ShareLink:
    """Return the link if `user` is an admin or the current owner of what it shows."""
    link = find_link(token)
    if link is None:
        raise NotFoundError()
    check_ownership((link.quotation or link).owner_id, user, write=False)
    return link


def revoke_link(token: str, user: User) -> None:
    """Idempotent. The quotation keeps its state and its engagement."""
    allocate_revision()
    link = get_managed_link(token, user)
    if link.revoked_at is not None:
        return
    link.revoked_at = get_current_time()
    if link.quotation is not None:
        link.quotation.share_token = None
        mark_changed(link.quotation)
