from typing import Annotated

from pydantic import Field, WithJsonSchema

from candela.schemas import GstRate, MediaUrls, Money, Text, limit_text
from candela.sync.documents import Document, DocumentContent, DocumentInput, SavedDocument

MAX_EXTRA_SPEC_COUNT = 40

ProductName = Annotated[str, limit_text(300, required=True)]
HsnCode = Annotated[str, limit_text(20)]
SpecLabel = Annotated[str, limit_text(100)]
SpecValue = Annotated[str, limit_text(500)]
ExtraSpecs = Annotated[
    dict[SpecLabel, SpecValue],
    Field(max_length=MAX_EXTRA_SPEC_COUNT),
    WithJsonSchema({"type": "object", "additionalProperties": {"type": "string"}}),
]


class ProductContent(DocumentContent):
    model_no: Annotated[str, limit_text(100, required=True)]
    name: ProductName
    brand: Text = ""
    type: Text = ""
    wattage: Annotated[float, Field(ge=0, le=100_000)] | None = None
    cct: Text = ""
    dimensions: Text = ""
    cut_out: Text = ""
    beam_angle: Text = ""
    ip_rating: Text = ""
    extra_specs: ExtraSpecs = Field(default={})
    price: Money
    hsn_code: HsnCode | None = None
    gst_rate: GstRate = 18
    catalog_image_urls: MediaUrls = Field(default=[])
    render_image_urls: MediaUrls = Field(default=[])


class ProductInput(ProductContent, DocumentInput):
    pass


class Product(ProductContent, Document):
    pass


class SavedProduct(Product, SavedDocument):
    pass
