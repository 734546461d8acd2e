"""The product attribute, label and parser behind each column field."""

from collections.abc import Callable
from functools import partial
from typing import NamedTuple

from candela.price_list import values
from candela.price_list.headers import ColumnField
from candela.price_list.sheets import Cell


class FieldDefinition(NamedTuple):
    attribute: str
    label: str
    parse: Callable[[Cell], object]


FIELD_DEFINITIONS: dict[ColumnField, FieldDefinition] = {
    "modelNo": FieldDefinition("model_no", "Model number", values.parse_code),
    "name": FieldDefinition("name", "Name", values.parse_text),
    "brand": FieldDefinition("brand", "Brand", values.parse_text),
    "type": FieldDefinition("type", "Type", values.parse_text),
    "price": FieldDefinition("price", "Price", values.parse_price),
    "gstRate": FieldDefinition("gst_rate", "GST rate", values.parse_gst_rate),
    "hsnCode": FieldDefinition("hsn_code", "HSN code", values.parse_hsn_code),
    "wattage": FieldDefinition("wattage", "Wattage", values.parse_wattage),
    "cct": FieldDefinition("cct", "CCT", partial(values.parse_with_unit, "{}K")),
    "dimensions": FieldDefinition("dimensions", "Dimensions", values.parse_text),
    "cutOut": FieldDefinition("cut_out", "Cut-out", values.parse_text),
    "beamAngle": FieldDefinition(
        "beam_angle", "Beam angle", partial(values.parse_with_unit, "{}°")
    ),
    "ipRating": FieldDefinition("ip_rating", "IP rating", partial(values.parse_with_unit, "IP{}")),
    "extraSpec": FieldDefinition("extra_specs", "Extra specs", values.parse_text),
}

LABELS_BY_ATTRIBUTE = {field.attribute: field.label for field in FIELD_DEFINITIONS.values()}
