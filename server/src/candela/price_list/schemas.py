from typing import Literal
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import Field

from candela.price_list.headers import ColumnField
from candela.price_list.sheets import MAX_COLUMN_COUNT
from candela.schemas import GstRate, Money, Reply, Schema, Text

RowStatus = Literal["new", "changed", "unchanged", "invalid", "skipped"]


class PriceListForm(Schema):
    file: UploadFile


class PriceListColumn(Reply):
    letter: str
    heading: str
    samples: list[str]
    suggested_field: ColumnField | None
    suggests_included_gst: bool


class PriceListSheet(Reply):
    name: str | None
    row_count: int
    columns: list[PriceListColumn]


class PriceList(Reply):
    id: UUID
    sheets: list[PriceListSheet]
    suggested_sheet_index: int


class ImportSettings(Schema):
    sheet_index: int = Field(default=0, ge=0)
    fields: list[ColumnField | None] = Field(max_length=MAX_COLUMN_COUNT)
    """The product field of each column, in column order. None leaves the column out."""
    prices_include_gst: bool
    default_brand: Text = ""
    default_type: Text = ""
    default_gst_rate: GstRate = 18


class FieldChange(Reply):
    label: str
    before: str
    after: str


class PreviewRow(Reply):
    row_number: int
    status: RowStatus
    model_no: str
    name: str
    price: Money | None
    changes: list[FieldChange]
    reason: str | None


class ImportCounts(Reply):
    new_count: int
    changed_count: int
    unchanged_count: int
    invalid_count: int
    skipped_count: int


class ImportPreview(Reply):
    counts: ImportCounts
    rows: list[PreviewRow]
