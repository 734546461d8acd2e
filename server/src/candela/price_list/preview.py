"""The plan of an import, in words for the admin."""

from collections import Counter
from typing import Any

from candela.price_list.fields import LABELS_BY_ATTRIBUTE
from candela.price_list.plan import PlannedRow, ProductValues, count_rows
from candela.price_list.schemas import FieldChange, ImportPreview, PreviewRow
from candela.rupees import format_rupees_short

MAX_PREVIEW_ROW_COUNT = 1000
"""For each status."""
MAX_NAME_LENGTH = 300


def build_preview(plan: list[PlannedRow]) -> ImportPreview:
    listed_counts: Counter[str] = Counter()
    rows = []
    for row in plan:
        if row.status != "unchanged" and listed_counts[row.status] < MAX_PREVIEW_ROW_COUNT:
            listed_counts[row.status] += 1
            rows.append(describe_row(row))
    return ImportPreview(counts=count_rows(plan), rows=rows)


def describe_row(row: PlannedRow) -> PreviewRow:
    return PreviewRow(
        row_number=row.number,
        status=row.status,
        model_no=row.values.get("model_no", "")[:MAX_NAME_LENGTH],
        name=row.values.get("name", "")[:MAX_NAME_LENGTH],
        price=None if row.status == "invalid" else row.values.get("price"),
        changes=_list_changes(row.stored, row.values) if row.stored else [],
        reason=row.reason,
    )


def _list_changes(before: ProductValues, after: ProductValues) -> list[FieldChange]:
    changes = [
        FieldChange(
            label=label,
            before=format_value(attribute, before[attribute]),
            after=format_value(attribute, after[attribute]),
        )
        for attribute, label in LABELS_BY_ATTRIBUTE.items()
        if attribute != "extra_specs" and before[attribute] != after[attribute]
    ]
    return changes + [
        FieldChange(label=label, before=before["extra_specs"].get(label, ""), after=value)
        for label, value in after["extra_specs"].items()
        if before["extra_specs"].get(label) != value
    ]


def format_value(attribute: str, value: Any) -> str:
    if value is None:
        return ""
    match attribute:
        case "price":
            return format_rupees_short(value)
        case "gst_rate":
            return f"{value}%"
        case "wattage":
            return f"{value:g}W"
        case "extra_specs":
            return ", ".join(f"{label} {text}" for label, text in value.items())
    return str(value)
