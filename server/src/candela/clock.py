from datetime import UTC, datetime


def normalize_timestamp(timestamp: datetime) -> datetime:
    """Convert to UTC at millisecond precision, so the value survives a JavaScript Date."""
    return timestamp.astimezone(UTC).replace(microsecond=timestamp.microsecond // 1000 * 1000)


def get_current_time() -> datetime:
    return normalize_timestamp(datetime.now(UTC))
