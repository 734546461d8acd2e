"""Hands a disabled member's open quotations, and their customers, to a colleague."""

from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.orm import selectinload

from candela.customers.models import Customer
from candela.customers.schemas import CustomerContent
from candela.database import session
from candela.errors import ConflictError, InvalidInputError
from candela.quotations.models import IS_OPEN, Quotation
from candela.sync.models import DocumentRemoval
from candela.sync.revisions import allocate_revision, mark_changed
from candela.team.models import User
from candela.team.schemas import TransferResult
from candela.team.service import get_user


def transfer_open_quotations(from_user_id: UUID, to_user_id: UUID) -> TransferResult:
    allocate_revision()
    if get_user(from_user_id).active:
        raise ConflictError("member_active", "Disable this member before moving their quotations.")
    recipient = session.get(User, to_user_id)
    if recipient is None or not recipient.active:
        raise InvalidInputError("validation_error", "Choose an active colleague.", field="toUserId")

    quotations = session.scalars(
        select(Quotation)
        .where(Quotation.owner_id == from_user_id)
        .options(selectinload(Quotation.customer))
    ).all()
    open_ids = set(
        session.scalars(select(Quotation.id).where(Quotation.owner_id == from_user_id, IS_OPEN))
    )
    transferred = [quotation for quotation in quotations if quotation.id in open_ids]
    customers = {quotation.customer for quotation in transferred if quotation.customer}

    _detach_customers([row for row in quotations if row.id not in open_ids], customers)
    for quotation in transferred:
        _change_owner(quotation, recipient)
    for customer in customers:
        _change_owner(customer, recipient)
    return TransferResult(quotation_count=len(transferred), customer_count=len(customers))


def _detach_customers(remaining_quotations: list[Quotation], customers: set[Customer]) -> None:
    """Give quotations that stay behind a copy of each customer that moves.

    Their version is kept, because the client's response refers to it and the content is the same.
    """
    copies: dict[Customer, Customer] = {}
    for quotation in remaining_quotations:
        customer = quotation.customer
        if customer is None or customer not in customers:
            continue
        if customer not in copies:
            copies[customer] = _copy_customer(customer)
        quotation.customer = copies[customer]
        mark_changed(quotation)


def _copy_customer(customer: Customer) -> Customer:
    copy = Customer(
        **CustomerContent.model_validate(customer).model_dump(),
        id=uuid4(),
        owner_id=customer.owner_id,
        updated_at=customer.updated_at,
    )
    mark_changed(copy)
    session.add(copy)
    return copy


def _change_owner(document: Quotation | Customer, recipient: User) -> None:
    # A document that returns to an earlier owner must not also be listed as removed for them.
    session.execute(
        delete(DocumentRemoval).where(
            DocumentRemoval.id == document.id, DocumentRemoval.owner_id == recipient.id
        )
    )
    session.add(
        DocumentRemoval(
            id=document.id,
            owner_id=document.owner_id,
            type=document.__tablename__,
            revision=allocate_revision(),
        )
    )
    document.owner_id = recipient.id
    mark_changed(document)
