"""The products that members quote most and that clients look at longest.

A ranking reads every item of its period. For a period with many quotations the worker therefore
stores it in advance, and a request calculates it only when no recent one is stored.
"""

from datetime import datetime, timedelta
from typing import Any, Literal

from sqlalchemy import Select, delete, func, select, true

from candela.catalog.models import Product
from candela.database import session
from candela.engagement.models import ItemView, Visit
from candela.quotations.models import Quotation, QuoteItem
from candela.stats.models import StoredRanking
from candela.stats.periods import PeriodName
from candela.stats.schemas import RankedProduct

RankingKind = Literal["quoted", "viewed"]
# Has the columns `product_id` and `value`.
ProductValues = Select[*tuple[Any, ...]]

RANKED_PRODUCT_COUNT = 5
MIN_STORED_QUOTATION_COUNT = 1000
MAX_STORED_AGE = timedelta(minutes=5)


def select_quotation_counts(start: datetime) -> ProductValues:
    """Count the quotations, other than drafts, that were created since `start`."""
    products = (
        select(QuoteItem.product_id).distinct().where(QuoteItem.quotation_id == Quotation.id)
    ).lateral()
    return (
        select(products.c.product_id, func.count().label("value"))
        .select_from(Quotation)
        .join(products, true())
        .where(Quotation.created_at >= start, Quotation.state != "draft")
        .group_by(products.c.product_id)
    )


def select_viewing_seconds(start: datetime) -> ProductValues:
    """Sum the viewing time, on links of every kind, of visits that began since `start`."""
    return (
        select(ItemView.product_id, func.sum(ItemView.seconds).label("value"))
        .join(Visit, Visit.id == ItemView.visit_id)
        .where(Visit.opened_at >= start, ItemView.seconds > 0)
        .group_by(ItemView.product_id)
    )


SELECTORS = {"quoted": select_quotation_counts, "viewed": select_viewing_seconds}


def get_ranking(
    kind: RankingKind, period_name: PeriodName, start: datetime, now: datetime
) -> list[RankedProduct]:
    stored_values = select(StoredRanking.product_id, StoredRanking.value).where(
        StoredRanking.period == period_name,
        StoredRanking.kind == kind,
        StoredRanking.calculated_at >= now - MAX_STORED_AGE,
    )
    return rank_products(stored_values) or rank_products(SELECTORS[kind](start))


def store_rankings(period_name: PeriodName, start: datetime, now: datetime) -> None:
    """Replace the period's stored rankings. A period with few quotations stores none."""
    quotation_count = session.scalar(select(func.count()).where(Quotation.created_at >= start))
    session.execute(delete(StoredRanking).where(StoredRanking.period == period_name))
    if (quotation_count or 0) < MIN_STORED_QUOTATION_COUNT:
        return
    session.add_all(
        [
            StoredRanking(
                period=period_name,
                kind=kind,
                product_id=product.id,
                value=product.value,
                calculated_at=now,
            )
            for kind, select_values in SELECTORS.items()
            for product in rank_products(select_values(start))
        ]
    )


def rank_products(values: ProductValues) -> list[RankedProduct]:
    """Return the catalog products with the highest `values`."""
    totals = values.subquery()
    image_url = func.coalesce(Product.render_image_urls[1], Product.catalog_image_urls[1])
    rows = session.execute(
        select(
            Product.id, Product.name, Product.model_no, image_url.label("image_url"), totals.c.value
        )
        .join(totals, totals.c.product_id == Product.id)
        .where(~Product.deleted)
        .order_by(totals.c.value.desc(), Product.name)
        .limit(RANKED_PRODUCT_COUNT)
    )
    return [RankedProduct.model_validate(row) for row in rows]
