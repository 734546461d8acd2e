"""Builds the SQL with which PostgreSQL serializes rows in the shape of a reply schema.

Loading a page as ORM objects and validating them again takes several times as long, and holds the
GIL meanwhile. The keys and their order come from the schema, so a new field needs no change here.
"""

from typing import Any

from sqlalchemy import ColumnElement, DateTime, case, func, literal_column, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from candela.quotations import schemas
from candela.quotations.models import Quotation, QuoteItem
from candela.schemas import Schema

Expression = ColumnElement[Any]

EMPTY_ARRAY: Expression = literal_column("'[]'::json")


def build_document_json(model: Any, schema: type[Schema]) -> Expression:
    """Return the JSON object of one row of `model`."""
    nested_values = _build_quotation_values() if model is Quotation else {}
    return _build_object(schema, {**model.__table__.columns, **nested_values})


def _build_quotation_values() -> dict[str, Expression]:
    item = build_document_json(QuoteItem, schemas.QuoteItem)
    items = select(
        func.coalesce(func.json_agg(aggregate_order_by(item, QuoteItem.position)), EMPTY_ARRAY)
    ).where(QuoteItem.quotation_id == Quotation.id)
    response_columns = {
        name: getattr(Quotation, f"response_{name}") for name in schemas.ClientResponse.model_fields
    }
    response = _build_object(
        schemas.ClientResponse,
        {**response_columns, "note": func.coalesce(Quotation.response_note, "")},
    )
    return {
        "items": items.scalar_subquery(),
        "response": case((Quotation.response_kind.is_not(None), response)),
    }


def _build_object(schema: type[Schema], values: dict[str, Expression]) -> Expression:
    arguments: list[Expression] = []
    for name, field in schema.model_fields.items():
        value = values[name]
        arguments.append(literal_column(f"'{field.alias}'"))
        arguments.append(_format_timestamp(value) if isinstance(value.type, DateTime) else value)
    return func.json_build_object(*arguments)


def _format_timestamp(timestamp: Expression) -> Expression:
    """Match Pydantic, which omits a fraction of zero. The connection's time zone is UTC."""
    return func.replace(func.to_char(timestamp, 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'), ".000000", "")
