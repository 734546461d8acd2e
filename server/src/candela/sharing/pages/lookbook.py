"""What a look-book or product page shows. These views hold no price for a template to leak."""

from dataclasses import dataclass
from uuid import UUID

from candela.catalog.models import Product
from candela.company.models import Company
from candela.sharing.models import ShareLink
from candela.sharing.pages.card import Card, build_card
from candela.sharing.pages.queries import load_products
from candela.sharing.pages.specs import Spec, list_product_specs

COUNT_WORDS = ("One", "Two", "Three", "Four", "Five", "Six", "Seven", "Eight", "Nine", "Ten")


@dataclass(frozen=True, slots=True)
class ProductView:
    id: UUID
    name: str
    summary: str
    image_urls: list[str]
    specs: list[Spec]
    whatsapp_message: str


@dataclass(frozen=True, slots=True)
class LookbookPage:
    template_name: str
    title: str
    card: Card
    count_text: str
    products: list[ProductView]
    whatsapp_message: str


def build_lookbook_page(link: ShareLink, company: Company) -> LookbookPage | None:
    """Return None if every product has since been deleted from the catalog."""
    products = [_build_product_view(product) for product in load_products(link)]
    if not products:
        return None

    count_text = _format_light_count(len(products))
    if len(products) == 1:
        template_name, heading = "product.html", products[0].name
        description = products[0].summary
    else:
        template_name, heading = "lookbook.html", f"{count_text}, chosen for you"
        description = " · ".join(product.name for product in products[:3])
    image_urls = [product.image_urls[0] for product in products if product.image_urls]
    card = build_card(link.token, heading, description, image_urls)
    return LookbookPage(
        template_name=template_name,
        title=" · ".join(filter(None, [heading, company.name])),
        card=card,
        count_text=count_text,
        products=products,
        whatsapp_message=f"Hello, I have a question about these lights: {card.page_url}",
    )


def _build_product_view(product: Product) -> ProductView:
    return ProductView(
        id=product.id,
        name=product.name,
        summary=" · ".join(filter(None, [product.brand, product.dimensions, product.cct])),
        image_urls=product.render_image_urls or product.catalog_image_urls,
        specs=list_product_specs(product),
        whatsapp_message=f"Hello, I am interested in the {product.name} ({product.model_no}).",
    )


def _format_light_count(count: int) -> str:
    number = COUNT_WORDS[count - 1] if count <= len(COUNT_WORDS) else str(count)
    return f"{number} lights"
