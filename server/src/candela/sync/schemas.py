from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from candela.basket.schemas import Basket
from candela.catalog.schemas import Product
from candela.company.schemas import Company
from candela.customers.schemas import Customer
from candela.quotations.schemas import Quotation
from candela.schemas import Reply, Schema, Text
from candela.team.schemas import User


class SyncQuery(Schema):
    since: Text = Field(default="", description="The previous page's cursor.")


class RemovedDocument(Reply):
    type: Literal["quotations", "customers"]
    id: UUID


class SyncPage(Reply):
    products: list[Product] = Field(default=[])
    quotations: list[Quotation] = Field(default=[])
    customers: list[Customer] = Field(default=[])
    baskets: list[Basket] = Field(default=[])
    removed: list[RemovedDocument] = Field(
        default=[], description="Documents that were transferred to a colleague."
    )
    company: Company | None = Field(default=None, description="Null when it has not changed.")
    user: User
    cursor: str
    has_more: bool = False
    reset: bool = Field(
        default=False, description="`since` was unusable, so this page starts from the beginning."
    )
    server_time: datetime
