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
    """Group in order of first appearance. Items without a room come last."""
    items_by_room: dict[str | None, list[QuoteItem]] = {}
    for item in items:
        items_by_room.setdefault(item.room or None, []).append(item)
    groups = [
        RoomGroup(room, room_items, sum(map(calculate_line_total, room_items), ZERO))
        for room, room_items in items_by_room.items()
    ]
    return sorted(groups, key=lambda group: group.room is None)
