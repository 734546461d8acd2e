"""Comparison of parsed rows with the catalog. The preview and the import share this plan."""

from collections import Counter
from dataclasses import dataclass, field
from typing import Any

from pydantic import ValidationError
from pydantic.alias_generators import to_snake
from sqlalchemy import select

from candela.catalog.models import Product
from candela.catalog.schemas import ProductContent
from candela.database import session
from candela.price_list.fields import LABELS_BY_ATTRIBUTE
from candela.price_list.rows import ParsedRow
from candela.price_list.schemas import ImportCounts, ImportSettings, RowStatus
from candela.price_list.values import remove_gst

ProductValues = dict[str, Any]
"""Column values by product attribute."""


@dataclass(slots=True)
class PlannedRow:
    number: int
    status: RowStatus
    values: ProductValues = field(default_factory=dict)
    """The product after the import. An invalid row has only the values that could be read."""
    stored: ProductValues | None = None
    reason: str | None = None


def plan_import(rows: list[ParsedRow], settings: ImportSettings) -> list[PlannedRow]:
    stored_by_model = _load_products()
    return [
        _plan_row(row, stored_by_model.get(row.values.get("model_no", "").lower()), settings)
        for row in rows
    ]


def count_rows(plan: list[PlannedRow]) -> ImportCounts:
    counts = Counter(row.status for row in plan)
    return ImportCounts(
        new_count=counts["new"],
        changed_count=counts["changed"],
        unchanged_count=counts["unchanged"],
        invalid_count=counts["invalid"],
        skipped_count=counts["skipped"],
    )


def _load_products() -> dict[str, ProductValues]:
    attributes = ["id", "version", *LABELS_BY_ATTRIBUTE]
    query = select(*(getattr(Product, name) for name in attributes)).where(~Product.deleted)
    products = (dict(zip(attributes, row, strict=True)) for row in session.execute(query))
    # Cells have their whitespace collapsed, so a model number typed with two spaces must match.
    return {" ".join(product["model_no"].lower().split()): product for product in products}


def _plan_row(row: ParsedRow, stored: ProductValues | None, settings: ImportSettings) -> PlannedRow:
    if row.skip_reason:
        return PlannedRow(row.number, "skipped", reason=row.skip_reason)
    errors = row.errors or (_find_missing_values(row, settings) if stored is None else [])
    if errors:
        return PlannedRow(row.number, "invalid", row.values, reason=" ".join(errors))

    values = _merge_values(row.values, stored or _get_defaults(row, settings), settings)
    if values == stored:
        return PlannedRow(row.number, "unchanged", values, stored)
    try:
        ProductContent.model_validate(values)
    except ValidationError as error:
        label = LABELS_BY_ATTRIBUTE[to_snake(str(error.errors()[0]["loc"][0]))]
        return PlannedRow(row.number, "invalid", row.values, reason=f"{label}: too long or large.")
    return PlannedRow(row.number, "changed" if stored else "new", values, stored)


def _find_missing_values(row: ParsedRow, settings: ImportSettings) -> list[str]:
    errors = []
    if "price" not in row.values:
        errors.append("A new product needs a price.")
    if "name" not in row.values and "name" in settings.fields:
        errors.append("A new product needs a name.")
    return errors


def _get_defaults(row: ParsedRow, settings: ImportSettings) -> ProductValues:
    return dict.fromkeys(LABELS_BY_ATTRIBUTE, "") | {
        "model_no": row.values["model_no"],
        "name": row.values["model_no"],
        "brand": settings.default_brand.strip(),
        "type": settings.default_type.strip(),
        "gst_rate": settings.default_gst_rate,
        "wattage": None,
        "hsn_code": None,
        "extra_specs": {},
    }


def _merge_values(
    imported: ProductValues, base: ProductValues, settings: ImportSettings
) -> ProductValues:
    # The catalog keeps its own capitalization of a model number.
    values = base | imported | {"model_no": base["model_no"]}
    if "extra_specs" in imported:
        values["extra_specs"] = base["extra_specs"] | imported["extra_specs"]
    if "price" in imported and settings.prices_include_gst:
        values["price"] = remove_gst(imported["price"], values["gst_rate"])
    return values
