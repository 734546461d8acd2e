import re
from decimal import ROUND_HALF_UP, Decimal

PAISA = Decimal("0.01")


def round_to_paisa(amount: Decimal) -> Decimal:
    return amount.quantize(PAISA, rounding=ROUND_HALF_UP)


def format_rupees(amount: Decimal) -> str:
    """Format with Indian digit grouping and two decimals: ₹12,34,567.50."""
    rounded = round_to_paisa(amount)
    grouped = re.sub(r"(\d)(?=(\d\d)*\d{3}\.)", r"\1,", f"{abs(rounded):f}")
    return f"-₹{grouped}" if rounded < 0 else f"₹{grouped}"


def format_rupees_short(amount: Decimal) -> str:
    """Format like `format_rupees`, without the decimals of a whole amount."""
    return format_rupees(amount).removesuffix(".00")
