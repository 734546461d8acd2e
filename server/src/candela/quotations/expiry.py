from datetime import date, datetime
from zoneinfo import ZoneInfo


def is_expired(valid_until: date, time_zone: str, now: datetime) -> bool:
    """A quotation is valid through the end of `valid_until` in the company's time zone."""
    return now.astimezone(ZoneInfo(time_zone)).date() > valid_until
