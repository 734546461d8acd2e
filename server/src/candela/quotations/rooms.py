from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from candela.quotations.models import QuoteItem
from candela.quotations.totals import ZERO, calculate_line_total


@dataclass(frozen=True)
class RoomGroup:
    room: str | None
    items: list[QuoteItem]
    subtotal: Decimal


def group_by_room(items: Sequence[QuoteItem]) -> list[RoomGroup]:
    """Group in order of first appearance, ignoring case. Items without a room come last."""
    items_by_key: dict[str, list[QuoteItem]] = {}
    for item in items:
        items_by_key.setdefault((item.room or "").strip().lower(), []).append(item)
    groups = [
        RoomGroup(
            room=(room_items[0].room or "").strip() or None,
            items=room_items,
            subtotal=sum(map(calculate_line_total, room_items), ZERO),
        )
        for room_items in items_by_key.values()
    ]
    return sorted(groups, key=lambda group: group.room is None)
