from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field, RootModel, StringConstraints

from candela.customers.schemas import Customer
from candela.quotations.schemas import Quotation
from candela.schemas import Phone, Reply, RequiredText, Schema, limit_text

Role = Literal["admin", "member"]
Password = Annotated[str, limit_text(256)]
NewPassword = Annotated[Password, StringConstraints(min_length=8)]


def normalize_email(email: str) -> str:
    return email.strip().lower()


class User(Reply):
    id: UUID
    email: str
    name: str
    role: Role
    active: bool
    phone: str | None
    quote_prefix: str
    created_at: datetime


class TeamMember(User):
    open_quotation_count: int = 0


class TeamMembers(RootModel[list[TeamMember]]):
    pass


class UserInput(Schema):
    name: RequiredText
    email: Annotated[EmailStr, AfterValidator(normalize_email)]
    role: Role
    password: NewPassword
    phone: Phone | None = None


class ProfileChanges(Schema):
    name: RequiredText | None = None
    phone: Phone | None = None


class UserChanges(ProfileChanges):
    active: bool | None = None
    role: Role | None = None
    password: NewPassword | None = None


class TransferInput(Schema):
    to_user_id: UUID


class TransferResult(Reply):
    quotation_count: int
    customer_count: int


class MemberQuotationsQuery(Schema):
    offset: int = Field(default=0, ge=0, le=10_000_000)


class MemberQuotations(Reply):
    member: User
    quotations: list[Quotation]
    customers: list[Customer]
    next_offset: int | None
