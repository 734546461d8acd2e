"""Merges the cumulative times that a page reports into the times stored for its visit."""

from collections.abc import Mapping
from datetime import timedelta
from uuid import UUID

# A page counts time for two seconds before it sends `open`; the third covers the request itself.
OPEN_DELAY_SECONDS = 3


def merge_visit_seconds(stored_seconds: int, reported_seconds: int, visit_age: timedelta) -> int:
    """Return the larger of both times, with `reported_seconds` capped by `visit_age`."""
    max_seconds = int(visit_age.total_seconds()) + OPEN_DELAY_SECONDS
    return max(stored_seconds, min(reported_seconds, max_seconds))


def merge_item_seconds(
    stored: Mapping[UUID, int], reported: Mapping[UUID, int], visit_seconds: int
) -> dict[UUID, int]:
    """Return the new time of each item in `reported`.

    No time decreases. If the increases would make all items exceed `visit_seconds`, they share
    the remaining seconds in proportion.
    """
    increases = {
        item_id: max(0, seconds - stored.get(item_id, 0)) for item_id, seconds in reported.items()
    }
    total_increase = sum(increases.values())
    available_seconds = min(total_increase, visit_seconds - sum(stored.values()))

    merged = {}
    running_increase = allocated_seconds = 0
    for item_id, increase in increases.items():
        # Rounding the running total allocates every available second, so a repeat adds nothing.
        running_increase += increase
        share = available_seconds * running_increase // (total_increase or 1) - allocated_seconds
        allocated_seconds += share
        merged[item_id] = stored.get(item_id, 0) + share
    return merged
