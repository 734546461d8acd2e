"""The calendar ranges behind the Dashboard's filters."""

from dataclasses import dataclass
from datetime import date, timedelta
from typing import Literal

PeriodName = Literal["30d", "90d", "year"]
BucketUnit = Literal["week", "month"]

DAY_COUNTS = {"30d": 30, "90d": 90}


@dataclass(frozen=True)
class Period:
    start: date
    # Exclusive: the day after today.
    end: date
    bucket_unit: BucketUnit
    # The first bucket begins at `start`; the others on a Monday or on the first of a month.
    bucket_starts: list[date]

    @property
    def previous_start(self) -> date:
        """The start of the equally long range that ends where this one starts."""
        return self.start - (self.end - self.start)


def get_period(name: PeriodName, today: date) -> Period:
    """Return the last 30 or 90 days, or the last 12 calendar months, up to and including today."""
    end = today + timedelta(days=1)
    if name == "year":
        month_starts = [get_month_start(today, offset) for offset in range(-11, 1)]
        return Period(month_starts[0], end, "month", month_starts)
    days = [end - timedelta(days=offset) for offset in range(DAY_COUNTS[name], 0, -1)]
    mondays = [day for day in days[1:] if day.weekday() == 0]
    return Period(days[0], end, "week", [days[0], *mondays])


def get_month_start(day: date, month_offset: int) -> date:
    year, month_index = divmod(day.year * 12 + day.month - 1 + month_offset, 12)
    return date(year, month_index + 1, 1)
