from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel, StringConstraints, ValidationInfo, field_validator

from candela.quotations.schemas import ClientResponse
from candela.schemas import Reply, Schema, limit_text

MAX_EVENT_ITEM_COUNT = 500
MAX_NOTE_LENGTH = 1000

RandomKey = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,64}$")]
Seconds = Annotated[float, Field(ge=0, le=10**9, allow_inf_nan=False)]
DeviceKind = Literal["phone", "tablet", "computer"]
ResponseKind = Literal["accepted", "changesRequested"]
InsightKind = Literal[
    "accepted",
    "changesRequested",
    "cameBack",
    "expiringSoon",
    "expired",
    "notOpened",
    "topItem",
    "anotherDevice",
]


class ItemReference(Schema):
    item_id: UUID | None = None
    product_id: UUID | None = None


class ItemReport(ItemReference):
    seconds: Seconds = 0


class ShareEvent(ItemReference):
    """`seconds`, here and in `items`, is cumulative for the visit."""

    kind: Literal["open", "heartbeat", "itemView", "close"]
    visit_id: RandomKey | None = None
    viewer_id: RandomKey | None = None
    device: DeviceKind | None = None
    seconds: Seconds | None = None
    items: list[ItemReport] = Field(default_factory=list, max_length=MAX_EVENT_ITEM_COUNT)


class ResponseInput(Schema):
    kind: ResponseKind
    version: int = Field(ge=0, lt=2**31)
    note: Annotated[str, limit_text(MAX_NOTE_LENGTH)] = Field(default="", validate_default=True)

    @field_validator("note")
    @classmethod
    def require_note_for_changes(cls, note: str, info: ValidationInfo) -> str:
        if info.data.get("kind") == "changesRequested" and not note.strip():
            raise ValueError("Tell us what you would like to change.")
        return note.strip()


class Insight(Reply):
    kind: InsightKind
    text: str
    next_step: str | None
    at: datetime = Field(description="When the insight's cause last occurred.")


class ClientContact(Reply):
    """What the app needs to call the client or to write to them about a quotation."""

    name: str
    phone: str
    quotation_number: str
    link_url: str | None


class EngagementItem(Reply):
    item_id: UUID
    product_id: UUID | None
    name: str
    room: str | None
    image_url: str | None
    view_count: int = Field(description="The number of visits in which the item was on screen.")
    seconds: int
    is_removed: bool


class EngagementVisit(Reply):
    id: UUID
    opened_at: datetime
    seconds: int
    device: DeviceKind | None
    device_number: int | None = Field(description="1 for the first device that opened the link.")
    is_live: bool


class Engagement(Reply):
    first_opened_at: datetime | None
    last_opened_at: datetime | None
    open_count: int
    device_count: int
    total_seconds: int
    link_created_at: datetime | None = Field(description="Null without an active link.")
    items: list[EngagementItem] = Field(description="Longest time first.")
    visits: list[EngagementVisit] = Field(description="The latest 50, newest first.")
    response: ClientResponse | None
    is_response_outdated: bool
    insights: list[Insight] = Field(description="Most urgent first.")
    contact: ClientContact | None


class FollowUp(Reply):
    quotation_id: UUID
    contact: ClientContact
    insights: list[Insight] = Field(description="At least one; most urgent first.")


class FollowUpList(RootModel[list[FollowUp]]):
    pass


class ActivityEntry(Reply):
    """A visit or a response. It is also the payload of the `engagement` socket event."""

    id: UUID
    kind: Literal["opened", "accepted", "changesRequested"]
    link_kind: Literal["quotation", "lookbook", "product"]
    at: datetime
    quotation_id: UUID | None
    quotation_number: str | None
    customer_name: str | None
    product_id: UUID | None = Field(description="The look-book's most viewed product.")
    product_count: int
    seconds: int
    is_live: bool
    note_excerpt: str | None


class ActivityList(RootModel[list[ActivityEntry]]):
    pass
