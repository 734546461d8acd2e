"""The products that members quote most and that clients look at longest."""

from datetime import datetime
from typing import Any

from sqlalchemy import Select, func, select

from candela.catalog.models import Product
from candela.database import session
from candela.engagement.models import ItemView, Visit
from candela.quotations.models import Quotation, QuoteItem
from candela.stats.schemas import RankedProduct

RANKED_PRODUCT_COUNT = 5


def list_most_quoted(start: datetime) -> list[RankedProduct]:
    """Rank by the quotations, other than drafts, that were created since `start`."""
    pairs = (
        select(QuoteItem.product_id, QuoteItem.quotation_id)
        .distinct()
        .join(Quotation, Quotation.id == QuoteItem.quotation_id)
        .where(Quotation.created_at >= start, Quotation.state != "draft")
        .subquery()
    )
    return rank_products(
        select(pairs.c.product_id, func.count().label("value")).group_by(pairs.c.product_id)
    )


def list_most_viewed(start: datetime) -> list[RankedProduct]:
    """Rank by viewing time, on links of every kind, in visits that began since `start`."""
    return rank_products(
        select(ItemView.product_id, func.sum(ItemView.seconds).label("value"))
        .join(Visit, Visit.id == ItemView.visit_id)
        .where(Visit.opened_at >= start, ItemView.seconds > 0)
        .group_by(ItemView.product_id)
    )


def rank_products(values: Select[*tuple[Any, ...]]) -> list[RankedProduct]:
    """Return the top catalog products by the `product_id` and `value` columns of `values`."""
    totals = values.subquery()
    rows = session.execute(
        select(
            Product.id,
            Product.name,
            Product.model_no,
            func.coalesce(Product.render_image_urls[1], Product.catalog_image_urls[1]).label(
                "image_url"
            ),
            totals.c.value,
        )
        .join(totals, totals.c.product_id == Product.id)
        .where(~Product.deleted)
        .order_by(totals.c.value.desc(), Product.name)
        .limit(RANKED_PRODUCT_COUNT)
    )
    return [RankedProduct.model_validate(row) for row in rows]
