from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import Field

from candela.boq.models import BoqStatus
from candela.schemas import Reply, Schema


class BoqUpload(Schema):
    pages: list[UploadFile] = Field(min_length=1)


class BoqScanCreated(Reply):
    id: UUID


class BoqRow(Reply):
    raw_text: str = Field(description="The row as read. A sub-item follows its parent's text.")
    summary: str = Field(description="`rawText` without tender wording, sub-item first.")
    page_index: int
    qty: int | None = Field(description="Null when the row has no whole quantity from 1 to 9999.")
    matched_product_id: UUID | None
    confidence: float = Field(description="0 when unmatched. A match under 0.8 needs checking.")
    is_product_doubtful: bool
    is_qty_doubtful: bool


class BoqScan(Reply):
    id: UUID
    status: BoqStatus
    progress: float
    error: str | None
    page_urls: list[str] = Field(description="These need the bearer token.")
    rows: list[BoqRow]
