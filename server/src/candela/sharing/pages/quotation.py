"""What a quotation page shows."""

import hashlib
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID
from zoneinfo import ZoneInfo

from candela.clock import get_current_time
from candela.company.models import Company
from candela.quotations.expiry import is_expired
from candela.quotations.models import Quotation, QuoteItem
from candela.quotations.rooms import group_by_room
from candela.quotations.totals import Totals, calculate_totals
from candela.sharing.pages.card import Card, build_card
from candela.sharing.pages.queries import load_items
from candela.sharing.pages.specs import Spec, select_client_specs

PageStatus = Literal["open", "accepted", "expired", "won", "lost"]

SUMMARY_SPEC_LABELS = {"Wattage", "CCT"}


@dataclass(frozen=True, slots=True)
class ItemView:
    id: UUID
    name: str
    summary: str
    note: str | None
    image_urls: list[str]
    specs: list[Spec]
    qty: int
    unit_price: Decimal
    discount_pct: Decimal
    line_total: Decimal


@dataclass(frozen=True, slots=True)
class RoomView:
    name: str | None
    subtotal: Decimal
    items: list[ItemView]


@dataclass(frozen=True, slots=True)
class ResponseView:
    is_accepted: bool
    is_current: bool
    note: str | None
    grand_total: Decimal | None
    sent_on: str


@dataclass(frozen=True, slots=True)
class QuotationPage:
    template_name: str
    title: str
    card: Card
    fingerprint: str
    version: int
    status: PageStatus
    is_expired: bool
    number: str
    customer_name: str
    customer_details: str
    hero_image_url: str | None
    valid_until: str
    updated_on: str
    rooms: list[RoomView]
    discount_pct: Decimal
    totals: Totals
    terms: str
    response: ResponseView | None
    whatsapp_message: str


def build_quotation_page(token: str, quotation: Quotation, company: Company) -> QuotationPage:
    customer = quotation.customer
    customer_name = customer.name if customer else "you"
    customer_lines = (
        [customer.address, customer.gstin and f"GSTIN {customer.gstin}"] if customer else []
    )
    valid_until = _format_date(quotation.valid_until)
    rows = load_items(quotation)
    items = [item for item, _ in rows]
    # Renders before catalog photos, and the costliest light first: it is the showpiece.
    pictures = sorted(
        (is_catalog_photo, -item.unit_price, item.image_urls[0])
        for item, is_catalog_photo in rows
        if item.image_urls
    )
    image_urls = [url for _, _, url in pictures]
    render_urls = (url for is_catalog_photo, _, url in pictures if not is_catalog_photo)
    # A card shows in chat lists and notifications, so it has no amount.
    card_description = " · ".join(
        filter(None, [company.name, quotation.number, f"Valid until {valid_until}"])
    )
    return QuotationPage(
        template_name="quotation.html",
        title=f"Quotation {quotation.number} for {customer_name}",
        card=build_card(
            token, f"Lighting quotation for {customer_name}", card_description, image_urls
        ),
        fingerprint=compute_fingerprint(quotation, company),
        version=quotation.version,
        status=_get_status(quotation, company),
        is_expired=_has_expired(quotation, company),
        number=quotation.number,
        customer_name=customer_name,
        customer_details="\n".join(filter(None, customer_lines)),
        hero_image_url=next(render_urls, None),
        valid_until=valid_until,
        updated_on=_format_day(quotation.updated_at, company),
        rooms=_build_room_views(items),
        discount_pct=quotation.quote_discount_pct,
        totals=calculate_totals(items, quotation.quote_discount_pct),
        terms=quotation.terms,
        response=_build_response_view(quotation, company),
        whatsapp_message=f"Hello, I have a question about quotation {quotation.number}.",
    )


def compute_fingerprint(quotation: Quotation, company: Company) -> str:
    """Return a value that changes when an open page is out of date. Opens do not change it."""
    customer_version = quotation.customer.version if quotation.customer else None
    parts = (quotation.version, customer_version, _get_status(quotation, company))
    return hashlib.sha256(repr(parts).encode()).hexdigest()[:16]


def _has_expired(quotation: Quotation, company: Company) -> bool:
    return is_expired(quotation.valid_until, company.time_zone, get_current_time())


def _get_status(quotation: Quotation, company: Company) -> PageStatus:
    if quotation.state == "won":
        return "won"
    if quotation.state == "lost":
        return "lost"
    if quotation.response_kind == "accepted" and quotation.response_version == quotation.version:
        return "accepted"
    return "expired" if _has_expired(quotation, company) else "open"


def _build_room_views(items: list[QuoteItem]) -> list[RoomView]:
    groups = group_by_room(items)
    has_rooms = any(group.room for group in groups)
    return [
        RoomView(
            name=group.room or ("Other items" if has_rooms else None),
            subtotal=group.subtotal,
            items=[_build_item_view(item) for item in group.items],
        )
        for group in groups
    ]


def _build_item_view(item: QuoteItem) -> ItemView:
    specs = select_client_specs((spec["label"], spec["value"]) for spec in item.specs)
    summary_values = [value for label, value in specs if label in SUMMARY_SPEC_LABELS]
    if item.brand:
        specs.insert(0, ("Brand", item.brand))
    tax_details = [("HSN", item.hsn_code)] if item.hsn_code else []
    tax_details.append(("GST", f"{item.gst_rate}%"))
    if item.image_urls or specs:
        specs += tax_details
    else:
        # A custom item has nothing to expand to, so its summary carries the tax details.
        summary_values = [f"{label} {value}" for label, value in tax_details]
    return ItemView(
        id=item.id,
        name=item.name_snapshot,
        summary=" · ".join(filter(None, [item.model_no_snapshot, *summary_values])),
        note=item.note,
        image_urls=item.image_urls,
        specs=specs,
        qty=item.qty,
        unit_price=item.unit_price,
        discount_pct=item.discount_pct,
        line_total=item.line_total,
    )


def _build_response_view(quotation: Quotation, company: Company) -> ResponseView | None:
    if quotation.response_at is None:
        return None
    return ResponseView(
        is_accepted=quotation.response_kind == "accepted",
        is_current=quotation.response_version == quotation.version,
        note=quotation.response_note,
        grand_total=quotation.response_grand_total,
        sent_on=_format_day(quotation.response_at, company),
    )


def _format_date(day: date) -> str:
    return f"{day.day} {day:%b %Y}"


def _format_day(moment: datetime, company: Company) -> str:
    return _format_date(moment.astimezone(ZoneInfo(company.time_zone)).date())
