import re
from collections.abc import Iterable
from functools import lru_cache

from candela.catalog.models import Product

Spec = tuple[str, str]

PRICE_LABEL = re.compile(
    r"\b(prices?|m\.?r\.?p|costs?|discount|margin|amount|inr|rs)\b|₹"
    r"|^((net|unit|dealer|list|basic|sale|purchase) )?rate\b",
    re.IGNORECASE,
)
# "RS485" is a control protocol, and "+5/-5" is a tolerance.
PRICE_VALUE = re.compile(r"₹|\b(rs|inr)\b\.?\s*\d|\d\s*/-(?!\d)", re.IGNORECASE)


@lru_cache(maxsize=4096)
def _is_client_spec(spec: Spec) -> bool:
    label, value = spec
    return bool(value.strip()) and not (PRICE_LABEL.search(label) or PRICE_VALUE.search(value))


def select_client_specs(specs: Iterable[Spec]) -> list[Spec]:
    """Drop empty specs, and prices that an imported price list left among the extra specs."""
    return list(filter(_is_client_spec, specs))


def list_product_specs(product: Product) -> list[Spec]:
    return select_client_specs(
        [
            ("Model", product.model_no),
            ("Wattage", f"{product.wattage:g} W" if product.wattage else ""),
            ("Colour temperature", product.cct),
            ("Dimensions", product.dimensions),
            ("Cut-out", product.cut_out),
            ("Beam angle", product.beam_angle),
            ("IP rating", product.ip_rating),
            *product.extra_specs.items(),
        ]
    )
