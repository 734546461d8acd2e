"""The statements behind a page. They are built once, because a page has a tight time budget."""

from sqlalchemy import any_, bindparam, func, select, true
from sqlalchemy.orm import joinedload

from candela.catalog.models import Product
from candela.company.models import Company
from candela.company.service import get_company
from candela.database import session
from candela.quotations.models import Quotation, QuoteItem
from candela.sharing.links import is_well_formed
from candela.sharing.models import LookbookItem, ShareLink

_LINK_WITH_COMPANY = (
    select(ShareLink, Company)
    .join(Company, true())
    .where(ShareLink.token == bindparam("token"))
    .options(
        joinedload(ShareLink.owner),
        joinedload(ShareLink.quotation).options(
            joinedload(Quotation.customer), joinedload(Quotation.owner)
        ),
    )
)

_ITEMS_WITH_PHOTO_FLAG = (
    select(
        QuoteItem,
        func.coalesce(QuoteItem.image_urls[1] == any_(Product.catalog_image_urls), False),
    )
    .outerjoin(Product, Product.id == QuoteItem.product_id)
    .where(QuoteItem.quotation_id == bindparam("quotation_id"))
    .order_by(QuoteItem.position)
)

_LOOKBOOK_PRODUCTS = (
    select(Product)
    .join(LookbookItem)
    .where(LookbookItem.link_id == bindparam("link_id"), ~Product.deleted)
    .order_by(LookbookItem.position)
)


def load_link_and_company(token: str) -> tuple[ShareLink | None, Company]:
    """Return the active or revoked link, with its quotation, customer and owner loaded."""
    if is_well_formed(token):
        for link, company in session.execute(_LINK_WITH_COMPANY, {"token": token}).all():
            return link, company
    return None, get_company()


def load_items(quotation: Quotation) -> list[tuple[QuoteItem, bool]]:
    """Return each item, and whether its first picture is a catalog photo instead of a render."""
    rows = session.execute(_ITEMS_WITH_PHOTO_FLAG, {"quotation_id": quotation.id})
    return [(item, is_catalog_photo) for item, is_catalog_photo in rows]


def load_products(link: ShareLink) -> list[Product]:
    """Return the link's products that are still in the catalog."""
    return list(session.scalars(_LOOKBOOK_PRODUCTS, {"link_id": link.id}))
