import re
import string

ALPHABET = string.digits + string.ascii_uppercase
GSTIN_PATTERN = re.compile(r"[0-9]{2}[A-Z]{5}[0-9]{4}[A-Z][1-9A-Z]Z[0-9A-Z]")


def is_valid_gstin(gstin: str) -> bool:
    """Check the format and the Luhn mod 36 check character."""
    if not GSTIN_PATTERN.fullmatch(gstin):
        return False
    products = (ALPHABET.index(char) * (1 + index % 2) for index, char in enumerate(gstin))
    return sum(sum(divmod(product, 36)) for product in products) % 36 == 0
