from datetime import datetime
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field, RootModel, field_validator
from pydantic_core import PydanticCustomError

from candela.catalog.schemas import MAX_EXTRA_SPEC_COUNT, HsnCode, SpecLabel, SpecValue
from candela.schemas import (
    Amount,
    CalendarDate,
    GstRate,
    LongText,
    MediaUrls,
    Money,
    Percentage,
    Reply,
    Schema,
    Text,
    Timestamp,
    limit_text,
)
from candela.sync.documents import Document, DocumentContent, DocumentInput, SavedDocument

MAX_ITEM_COUNT = 500

QuotationState = Literal["draft", "sent", "viewed", "won", "lost"]


class Spec(Schema):
    label: SpecLabel
    value: SpecValue


class QuoteItemInput(Schema):
    id: UUID = Field(default_factory=uuid4)
    product_id: UUID | None = None
    name_snapshot: Annotated[str, limit_text(300)]
    model_no_snapshot: Text = ""
    qty: int = Field(ge=1, le=9999)
    unit_price: Money
    discount_pct: Percentage = Decimal(0)
    gst_rate: GstRate = 18
    room: Annotated[str, limit_text(100)] | None = None
    note: Annotated[str, limit_text(1000)] | None = None
    brand: Text | None = None
    hsn_code: HsnCode | None = None
    catalog_price: Money | None = None
    image_urls: MediaUrls = Field(default=[])
    specs: list[Spec] = Field(default=[], max_length=MAX_EXTRA_SPEC_COUNT + 10)


class QuoteItem(QuoteItemInput, Reply):
    pass


class QuotationDetails(Schema):
    customer_id: UUID | None = None
    quote_discount_pct: Percentage = Decimal(0)
    terms: LongText = ""
    valid_until: CalendarDate


class QuotationContent(QuotationDetails, DocumentContent):
    items: list[QuoteItemInput] = Field(max_length=MAX_ITEM_COUNT)

    @field_validator("items")
    @classmethod
    def check_unique_ids(cls, items: list[QuoteItemInput]) -> list[QuoteItemInput]:
        if len({item.id for item in items}) < len(items):
            raise PydanticCustomError("duplicate_id", "Each item needs its own id")
        return items


class QuotationInput(QuotationContent, DocumentInput):
    number: str = Field(pattern=r"^Q-[0-9]{4}-[A-Z]{0,8}[0-9]{4,8}(-[0-9]{1,6})?$")
    state: QuotationState = "draft"
    state_changed_at: Timestamp | None = None
    created_at: Timestamp | None = None


class ClientResponse(Reply):
    kind: Literal["accepted", "changesRequested"]
    note: str
    version: int
    grand_total: Amount
    at: datetime


class Quotation(QuotationDetails, DocumentContent, Document):
    owner_id: UUID
    number: str
    state: QuotationState
    state_changed_at: datetime | None
    items: list[QuoteItem]
    subtotal: Amount
    discount_total: Amount
    tax_total: Amount
    grand_total: Amount
    created_at: datetime
    earlier_version_count: int
    share_token: str | None
    sent_at: datetime | None
    first_opened_at: datetime | None
    last_opened_at: datetime | None
    open_count: int
    response: ClientResponse | None


class SavedQuotation(Quotation, SavedDocument):
    pass


class EarlierVersion(QuotationDetails, Reply):
    id: UUID
    version: int
    reason: Literal["conflict", "sharedEdit"]
    items: list[QuoteItem]
    grand_total: Amount
    updated_at: datetime = Field(description="When this content was edited.")
    created_at: datetime = Field(description="When it was replaced.")


class EarlierVersions(RootModel[list[EarlierVersion]]):
    pass
