from typing import Annotated
from uuid import UUID

from pydantic import Field

from candela.schemas import Reply, Schema, Timestamp

MAX_LOOKBOOK_PRODUCTS = 200


class ShareQuotationRequest(Schema):
    quotation_id: UUID


class ShareLookbookRequest(Schema):
    product_ids: Annotated[list[UUID], Field(min_length=1, max_length=MAX_LOOKBOOK_PRODUCTS)]


class SharedLink(Reply):
    token: str
    url: str


class LookbookLink(SharedLink):
    product_ids: list[UUID]
    created_at: Timestamp


class LookbookLinkQuery(Schema):
    offset: Annotated[int, Field(ge=0, le=1_000_000)] = 0
    owner_id: UUID | None = None


class LookbookLinkPage(Reply):
    links: list[LookbookLink]
    next_offset: int | None


class PreviewLink(Reply):
    url: str
